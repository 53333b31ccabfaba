import { useRef, useState } from 'react';
import { useServices } from '../services/ServicesContext';
import { getErrorMessage } from './storageErrorMessages';

export const saveFailureTitle = "Couldn't save. Nothing was changed.";

/** Returns a function that shows an alert with `title` and the recovery message for an error. */
export function useErrorAlert(title: string): (error: unknown) => void {
  const { dialogs } = useServices();
  return (error) => void dialogs.showAlert({ title, message: getErrorMessage(error) });
}

/**
 * Wraps an asynchronous press handler. `runAction` ignores calls while `action` is running, so a
 * double tap acts once, and shows an alert titled `failureTitle` if `action` rejects.
 */
export function useAction<Arguments extends unknown[]>(
  failureTitle: string,
  action: (...actionArguments: Arguments) => Promise<void>,
): [runAction: (...actionArguments: Arguments) => void, isRunning: boolean] {
  const showError = useErrorAlert(failureTitle);
  const [isRunning, setIsRunning] = useState(false);
  // The second tap can arrive before `isRunning` has been rendered.
  const isRunningRef = useRef(false);

  function runAction(...actionArguments: Arguments): void {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    void action(...actionArguments)
      .catch(showError)
      .finally(() => {
        isRunningRef.current = false;
        setIsRunning(false);
      });
  }

  return [runAction, isRunning];
}
