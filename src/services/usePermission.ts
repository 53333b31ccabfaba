import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import type { Permission, PermissionStatus } from './Services';
import { useAsyncValue } from './useAsyncValue';

interface PermissionState {
  /** Undefined until it has been read. It follows changes made in the Settings app. */
  status: PermissionStatus | undefined;
  requestPermission: () => Promise<PermissionStatus>;
}

export function usePermission(permission: Permission): PermissionState {
  const { value: status, reloadValue } = useAsyncValue(
    useCallback(() => permission.getPermission(), [permission]),
  );
  // Another screen can have shown the prompt.
  useFocusEffect(reloadValue);
  const requestPermission = useCallback(
    () => permission.requestPermission().finally(reloadValue),
    [permission, reloadValue],
  );
  return { status, requestPermission };
}
