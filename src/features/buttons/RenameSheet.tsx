import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useButton } from '../../store/selectors';
import { Screen } from '../../ui/Screen';
import { SurfaceContext } from '../../ui/theme';
import { MissingButtonScreen } from './MissingButtonScreen';
import { NameForm } from './NameForm';

export function RenameSheet({ buttonId }: { buttonId: string }): ReactNode {
  const button = useButton(buttonId);
  return (
    <SurfaceContext value="sheet">
      {button ? (
        <Screen>
          <NameForm
            button={button}
            autoFocus
            primaryAction={{ label: 'Save', onSaved: router.back }}
          />
        </Screen>
      ) : (
        <MissingButtonScreen />
      )}
    </SurfaceContext>
  );
}
