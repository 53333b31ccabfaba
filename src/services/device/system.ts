import NetInfo from '@react-native-community/netinfo';
import { uuid } from 'expo';
import { getStringAsync } from 'expo-clipboard';
import Constants from 'expo-constants';
import { File, Paths } from 'expo-file-system';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { authenticateAsync } from 'expo-local-authentication';
import { AppState, Linking, Share } from 'react-native';
import type { SystemServices } from '../Services';

const feedbackTypes = {
  success: NotificationFeedbackType.Success,
  error: NotificationFeedbackType.Error,
};

// NetInfo otherwise sends a request to a Google host every 60 s.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const system: SystemServices = {
  appVersion: Constants.expoConfig?.version ?? 'unknown',
  createUuid: () => uuid.v4(),
  openSettings: () => Linking.openSettings(),
  readClipboard: () => getStringAsync(),
  playHaptic: (feedback) => void notificationAsync(feedbackTypes[feedback]),

  async authenticateUser(reason) {
    const result = await authenticateAsync({ promptMessage: reason });
    if (result.success) return 'authenticated';
    return result.error === 'passcode_not_set' ? 'noPasscode' : 'rejected';
  },

  async shareFile({ name, text }) {
    const file = new File(Paths.cache, name);
    await file.write(text);
    try {
      await Share.share({ url: file.uri });
    } finally {
      file.delete();
    }
  },

  // `isConnected` is null while the state is unknown, which is no reason to show a banner.
  subscribeToNetwork: (listener) =>
    NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),

  subscribeToAppState(listener) {
    const subscription = AppState.addEventListener('change', (status) =>
      listener(status === 'active' || status === 'background' ? status : 'inactive'),
    );
    return () => subscription.remove();
  },
};
