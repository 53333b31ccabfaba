import { useState, type ReactNode } from 'react';
import { pressTypes, type PressType, type TestResult } from '../../../modules/relay';
import { useServices } from '../../services/ServicesContext';
import { ActionButton } from '../../ui/ActionButton';
import { Banner } from '../../ui/Banner';
import { statusIcons } from '../../ui/Icon';
import { TextRow, ValueRow } from '../../ui/rows';
import { useAction } from '../../ui/useAction';
import { getEventMessage } from '../events/deliveryMessages';
import { eventTypeLabels, formatResponse } from '../events/eventLabels';

const failureTitle = "Couldn't send the test";

export function TestFire({ buttonId }: { buttonId: string }): ReactNode {
  const { relay, dialogs, system } = useServices();
  const [result, setResult] = useState<TestResult | null>(null);

  const [sendTestEvent, isSending] = useAction(failureTitle, async (type: PressType) => {
    setResult(null);
    const testResult = await relay.sendTestEvent(buttonId, type);
    setResult(testResult);
    system.playHaptic(testResult.event.status === 'delivered' ? 'success' : 'error');
  });

  const [chooseType] = useAction(failureTitle, async () => {
    const labels = pressTypes.map((type) => eventTypeLabels[type]);
    const index = await dialogs.chooseOption({ title: 'Send a test of', labels });
    const type = index === null ? undefined : pressTypes[index];
    if (type) sendTestEvent(type);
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
      {result && <TestResultBanner {...result} />}
    </>
  );
}

function TestResultBanner({ event, responsePreview }: TestResult): ReactNode {
  const isDelivered = event.status === 'delivered';
  return (
    <Banner
      icon={isDelivered ? statusIcons.success : statusIcons.failure}
      title={isDelivered ? 'Test delivered' : 'Test failed'}
      message={isDelivered ? undefined : getEventMessage(event)}
    >
      {event.httpStatus !== null && <ValueRow label="Response" value={formatResponse(event)} />}
      {responsePreview ? <TextRow text={responsePreview} isCode /> : null}
    </Banner>
  );
}
