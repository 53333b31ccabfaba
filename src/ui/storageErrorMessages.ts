import { getStorageErrorCode, type StorageErrorCode } from '../../modules/relay';

export const storageErrorMessages: Record<StorageErrorCode, string> = {
  locked: "This iPhone hasn't been unlocked since it restarted. Unlock it, then try again.",
  diskFull: 'This iPhone is out of storage. Free up some space, then try again.',
  corrupt: 'The saved data is damaged. Delete all data, then set up your buttons again.',
  newerVersion: 'The data was saved by a newer version of Button Relay. Update the app.',
  ioError: "This iPhone's storage isn't responding. Try again, or restart the iPhone.",
};

/** Returns the recovery message for `error`, whose own text is technical and never shown. */
export function getErrorMessage(error: unknown): string {
  const storageError = getStorageErrorCode(error);
  return storageError ? storageErrorMessages[storageError] : 'Try again.';
}
