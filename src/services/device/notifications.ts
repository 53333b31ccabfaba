import {
  addNotificationResponseReceivedListener,
  clearLastNotificationResponse,
  getLastNotificationResponse,
  getPermissionsAsync,
  requestPermissionsAsync,
  setNotificationHandler,
  type Notification,
  type NotificationBehavior,
  type NotificationResponse,
} from 'expo-notifications';
import type { Notifications, NotificationTarget } from '../Services';

/** Reads the `userInfo` that UserNotificationNotifier.swift sets. It omits an id that is nil. */
function getTarget(response: NotificationResponse): NotificationTarget {
  const userInfo: Partial<NotificationTarget> = response.notification.request.content.data ?? {};
  return { eventId: userInfo.eventId ?? null, buttonId: userInfo.buttonId ?? null };
}

/** The engine posts a text update, or a silent "Press delivered", at the `passive` level. */
function getForegroundBehavior({ request: { content } }: Notification): NotificationBehavior {
  const isPassive = 'interruptionLevel' in content && content.interruptionLevel === 'passive';
  return {
    shouldShowList: true,
    shouldShowBanner: !isPassive,
    shouldPlaySound: !isPassive,
    shouldSetBadge: false,
  };
}

// The default handler shows a banner in the foreground, whatever the `interruptionLevel`.
setNotificationHandler({
  handleNotification: (notification) => Promise.resolve(getForegroundBehavior(notification)),
});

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
