import type { ReactNode } from 'react';
import { useButton } from '../../store/selectors';
import { ActionButton, ActionStack } from '../../ui/ActionButton';
import { Screen } from '../../ui/Screen';
import { Viewfinder } from './Viewfinder';
import { useScanHandlers } from './useScanHandlers';

/** With `buttonId`, that button is the target of a code that names no serial. */
export function ScanScreen({ buttonId }: { buttonId?: string }): ReactNode {
  const button = useButton(buttonId);
  const { handleCameraCode, choosePhoto, pasteCode, isImporting } = useScanHandlers(buttonId);
  return (
    <Screen>
      <Viewfinder
        instruction={`Point the camera at the setup code${button ? ` for ${button.name}` : ''}.`}
        isPaused={isImporting}
        onCodeScanned={handleCameraCode}
      />
      <ActionStack>
        <ActionButton label="Choose photo" symbol="photo" onPress={choosePhoto} />
        <ActionButton label="Paste code" symbol="doc.on.clipboard" onPress={pasteCode} />
      </ActionStack>
    </Screen>
  );
}
