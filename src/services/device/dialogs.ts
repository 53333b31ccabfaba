import { ActionSheetIOS, Alert } from 'react-native';
import type { Dialogs } from '../Services';

export const dialogs: Dialogs = {
  showAlert: ({ title, message }) =>
    new Promise((resolve) => {
      Alert.alert(title, message, [{ text: 'OK', onPress: () => resolve() }]);
    }),

  confirmAction: ({ title, message, confirmLabel, cancelLabel = 'Cancel', isDestructive }) =>
    new Promise((resolve) => {
      Alert.alert(title, message, [
        { text: cancelLabel, style: 'cancel', onPress: () => resolve(false) },
        {
          text: confirmLabel,
          style: isDestructive ? 'destructive' : 'default',
          onPress: () => resolve(true),
        },
      ]);
    }),

  chooseOption: ({ title, labels }) =>
    new Promise((resolve) => {
      const cancelButtonIndex = labels.length;
      ActionSheetIOS.showActionSheetWithOptions(
        { title, options: [...labels, 'Cancel'], cancelButtonIndex },
        (buttonIndex) => resolve(buttonIndex === cancelButtonIndex ? null : buttonIndex),
      );
    }),
};
