import type { ReactNode } from 'react';
import { useServices } from '../../services/ServicesContext';
import { usePermission } from '../../services/usePermission';
import { useSettings } from '../../store/selectors';
import { OpenSettingsRow } from '../../ui/OpenSettingsRow';
import { Section } from '../../ui/Section';
import { SwitchRow } from '../../ui/rows';
import { useUpdateSettings } from './useUpdateSettings';

const toggles = [
  { key: 'notifyOnFailure', label: 'Notify on failure' },
  { key: 'notifyOnDelivery', label: 'Notify on delivery' },
] as const;

export function NotificationsSection(): ReactNode {
  const { notifications } = useServices();
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  const { status, requestPermission } = usePermission(notifications);
  const isDenied = status === 'denied';

  return (
    <Section
      title="Notifications"
      footer={
        isDenied
          ? 'Notifications are turned off for Button Relay. Allow them in Settings to hear about failed presses.'
          : "Notify on failure also tells you when a press has waited for 30 seconds, and when Button Relay can't receive presses."
      }
    >
      {toggles.map(({ key, label }) => (
        <SwitchRow
          key={key}
          label={label}
          value={settings[key] && !isDenied}
          isDisabled={isDenied}
          onChange={(isOn) => {
            if (isOn && status === 'undetermined') void requestPermission();
            return updateSettings(() => ({ [key]: isOn }));
          }}
        />
      ))}
      {isDenied && <OpenSettingsRow />}
    </Section>
  );
}
