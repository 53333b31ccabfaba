import {
  addNotificationResponseReceivedListener,
  clearLastNotificationResponse,
  getLastNotificationResponse,
  getPermissionsAsync,
  requestPermissionsAsync,
  type NotificationResponse,
} from 'expo-notifications';
import type { Notifications, NotificationTarget } from '../Services';

/** Reads the `userInfo` that UserNotificationNotifier.swift sets. It omits an id that is nil. */
function getTarget(response: NotificationResponse): NotificationTarget {
  const userInfo: Partial<NotificationTarget> = response.notification.request.content.data ?? {};
  return { eventId: userInfo.eventId ?? null, buttonId: userInfo.buttonId ?? null };
}

// No notification handler is set: the default one shows a banner in the foreground.
export const notifications: Notifications = {
  getPermission: async () => (await getPermissionsAsync()).status,

  requestPermission: async () =>
    (await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } })).status,

  subscribeToTaps(listener) {
    function handleResponse(response: NotificationResponse): void {
      // Every tap becomes the last response, which a later subscriber would report again.
      clearLastNotificationResponse();
      listener(getTarget(response));
    }

    const subscription = addNotificationResponseReceivedListener(handleResponse);
    const launchResponse = getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    return () => subscription.remove();
  },
};
