import type { Settings } from '../../../modules/relay';
import { useAppStore } from '../../store/AppStoreProvider';
import { saveFailureTitle, useErrorAlert } from '../../ui/useAction';

type GetChanges = (current: Settings) => Partial<Settings>;

/** Returns a function that saves a change to the settings, and shows an alert if that fails. */
export function useUpdateSettings(): (getChanges: GetChanges) => Promise<void> {
  const appStore = useAppStore();
  const showError = useErrorAlert(saveFailureTitle);
  return (getChanges) =>
    appStore
      .updateConfiguration((current) => ({
        ...current,
        settings: { ...current.settings, ...getChanges(current.settings) },
      }))
      .catch(showError);
}
