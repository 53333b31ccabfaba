import type { ReactNode } from 'react';
import { pressTypes, type TestResult } from '../../../modules/relay';
import { useServices } from '../../services/ServicesContext';
import type { ButtonSummary } from '../../store/selectors';
import { ActionButton } from '../../ui/ActionButton';
import { Banner } from '../../ui/Banner';
import { statusIcons } from '../../ui/Icon';
import { OpenSettingsRow } from '../../ui/OpenSettingsRow';
import { TextRow, ValueRow } from '../../ui/rows';
import { useAction } from '../../ui/useAction';
import { getEventMessage } from '../events/deliveryMessages';
import { eventTypeLabels, formatResponse } from '../events/eventLabels';
import { FirstSetupBanner } from './FirstSetupBanner';
import { testFailureTitle, useTestFire } from './useTestFire';

interface TestFireProps {
  button: ButtonSummary;
  /** Whether the screen shows a problem of the button or the phone. */
  hasProblem: boolean;
}

export function TestFire({ button, hasProblem }: TestFireProps): ReactNode {
  const { dialogs } = useServices();
  const { latestTest, isSending, sendTest } = useTestFire(button.id);
  const isTestUndelivered = latestTest !== null && latestTest.result?.event.status !== 'delivered';

  const [chooseType] = useAction(testFailureTitle, async () => {
    const labels = pressTypes.map((type) => eventTypeLabels[type]);
    const index = await dialogs.chooseOption({ title: 'Send a test of', labels });
    const type = index === null ? undefined : pressTypes[index];
    if (type) sendTest(type);
  });

  return (
    <>
      <ActionButton
        label="Test fire"
        symbol="paperplane.fill"
        isPrimary
        isBusy={isSending}
        onPress={chooseType}
      />
      {latestTest?.result && <TestResultBanner result={latestTest.result} button={button} />}
      {!hasProblem && !isTestUndelivered && <FirstSetupBanner button={button} />}
    </>
  );
}

function TestResultBanner({
  result,
  button,
}: {
  result: TestResult;
  button: ButtonSummary;
}): ReactNode {
  const { event, message, responsePreview } = result;
  const isDelivered = event.status === 'delivered';
  // The status card has the same row while the denial is the button's `serverProblem`.
  const needsSettingsRow =
    event.errorCode === 'localNetworkDenied' && button.serverProblem?.errorCode !== event.errorCode;
  return (
    <Banner
      icon={isDelivered ? statusIcons.success : statusIcons.failure}
      title={isDelivered ? 'Test delivered' : 'Test failed'}
      message={isDelivered ? (message ?? undefined) : getEventMessage(event, button)}
    >
      {event.httpStatus !== null && <ValueRow label="Response" value={formatResponse(event)} />}
      {responsePreview ? <TextRow text={responsePreview} isCode /> : null}
      {needsSettingsRow && <OpenSettingsRow />}
    </Banner>
  );
}
