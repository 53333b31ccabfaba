import { useEffect } from 'react';
import { useServices } from '../../services/ServicesContext';
import { openFromHome, returnToHome } from '../../ui/navigation';

/** Opens the event or the button that a tapped notification is about. */
export function useNotificationTaps(): void {
  const { notifications } = useServices();
  useEffect(
    () =>
      notifications.subscribeToTaps(({ eventId, buttonId }) => {
        if (eventId) openFromHome(`/events/${eventId}`);
        else if (buttonId) openFromHome(`/buttons/${buttonId}`);
        else returnToHome();
      }),
    [notifications],
  );
}
