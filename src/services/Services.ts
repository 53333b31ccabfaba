import type { ComponentType } from 'react';
import type { ColorValue, StyleProp, ViewStyle } from 'react-native';
import type { RelayClient, Unsubscribe } from '../../modules/relay';
import type { SymbolName } from './SymbolName';

export type PermissionStatus = 'undetermined' | 'granted' | 'denied';

export interface Permission {
  getPermission: () => Promise<PermissionStatus>;
  /** Shows the system prompt if the status is `undetermined`, and resolves to the new status. */
  requestPermission: () => Promise<PermissionStatus>;
}

export interface Keychain {
  /** Resolves to null if there is no such item, and rejects if the keychain is unreadable. */
  getSecret: (key: string) => Promise<string | null>;
  /** `key` must match `[\w.-]+`. `RelayClient.deleteUnusedSecrets` does the deleting. */
  setSecret: (key: string, value: string) => Promise<void>;
}

export interface CodeScannerProps {
  isActive: boolean;
  /** Called for every camera frame that shows a QR code. */
  onCodeScanned: (text: string) => void;
  /** Called when there is no camera, or it cannot start. */
  onError: () => void;
  style?: StyleProp<ViewStyle>;
}

export interface Camera extends Permission {
  /** The camera preview. Render it only while the permission is granted. */
  CodeScanner: ComponentType<CodeScannerProps>;
  /** Opens the photo picker. Resolves to the text of each QR code found, or null if cancelled. */
  scanPhoto: () => Promise<string[] | null>;
}

/** What a tapped notification is about. Both ids are null for a storage alert. */
export interface NotificationTarget {
  eventId: string | null;
  buttonId: string | null;
}

export interface Notifications extends Permission {
  /** Also reports the tap that launched the app, once. */
  subscribeToTaps: (listener: (target: NotificationTarget) => void) => Unsubscribe;
}

export interface Dialogs {
  showAlert: (options: { title: string; message: string }) => Promise<void>;
  confirmAction: (options: {
    title: string;
    message: string;
    confirmLabel: string;
    /** Defaults to "Cancel". */
    cancelLabel?: string;
    isDestructive?: boolean;
  }) => Promise<boolean>;
  /** An action sheet. Resolves to the index in `labels`, or null if cancelled. */
  chooseOption: (options: { title: string; labels: string[] }) => Promise<number | null>;
}

/** The app is `inactive` under a system prompt (Face ID included) and in the app switcher. */
export type AppState = 'active' | 'inactive' | 'background';

type AuthenticationResult = 'authenticated' | 'rejected' | 'noPasscode';

export interface SystemServices {
  appVersion: string;
  createUuid: () => string;
  /** Face ID, Touch ID or the passcode. */
  authenticateUser: (reason: string) => Promise<AuthenticationResult>;
  /** Opens this app's page in the Settings app. */
  openSettings: () => Promise<void>;
  /** Resolves to an empty string if the clipboard holds no text or pasting is denied. */
  readClipboard: () => Promise<string>;
  /** Opens the share sheet with a temporary file. */
  shareFile: (file: { name: string; text: string }) => Promise<void>;
  playHaptic: (feedback: 'success' | 'error') => void;
  /** Reports the current state, then each change. */
  subscribeToNetwork: (listener: (isOnline: boolean) => void) => Unsubscribe;
  /** Reports changes only. */
  subscribeToAppState: (listener: (appState: AppState) => void) => Unsubscribe;
}

export interface SymbolImageProps {
  name: SymbolName;
  size: number;
  color: ColorValue;
}

/** Everything that the screens need from the phone. An entry point hands it to `registerApp`. */
export interface Services {
  relay: RelayClient;
  keychain: Keychain;
  camera: Camera;
  notifications: Notifications;
  dialogs: Dialogs;
  system: SystemServices;
  /** Draws an SF Symbol. */
  SymbolImage: ComponentType<SymbolImageProps>;
}
