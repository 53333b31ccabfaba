import { useFocusEffect } from 'expo-router';
import { useCallback, useState, type ReactNode } from 'react';
import { useServices } from '../../services/ServicesContext';
import { useAppState } from '../../services/useAppState';
import { AppText } from '../../ui/AppText';
import { ValueRow } from '../../ui/rows';
import { useAction } from '../../ui/useAction';
import { maskSecret } from './masking';

type Visibility = 'hidden' | 'authenticating' | 'revealed';

/** Reveals `secret` after device authentication, until the screen or the app is left. */
export function SecretRow({ label, secret }: { label: string; secret: string }): ReactNode {
  const { system, dialogs } = useServices();
  const [visibility, setVisibility] = useState<Visibility>('hidden');
  const isRevealed = visibility === 'revealed';
  const secretName = label.toLowerCase();

  useFocusEffect(useCallback(() => () => setVisibility('hidden'), []));
  useAppState((appState) => {
    // The Face ID prompt itself makes the app inactive, which must not cancel the reveal.
    if (appState === 'background' || (appState === 'inactive' && isRevealed))
      setVisibility('hidden');
  });

  const [revealSecret] = useAction(`Couldn't show the ${secretName}`, async () => {
    setVisibility('authenticating');
    const result = await system.authenticateUser(`Show the ${secretName}`);
    setVisibility((current) =>
      current === 'authenticating' && result === 'authenticated' ? 'revealed' : 'hidden',
    );
    if (result === 'noPasscode') {
      await dialogs.showAlert({
        title: 'Set a passcode first',
        message: `The ${secretName} is shown only on an iPhone with a passcode. You can set one in the Settings app.`,
      });
    }
  });

  return (
    <ValueRow
      label={label}
      value={isRevealed ? secret : maskSecret(secret)}
      isCode
      accessibilityHint={`${isRevealed ? 'Hides' : 'Shows'} the whole ${secretName}`}
      accessory={<AppText color="accent">{isRevealed ? 'Hide' : 'Show'}</AppText>}
      onPress={isRevealed ? () => setVisibility('hidden') : revealSecret}
    />
  );
}
