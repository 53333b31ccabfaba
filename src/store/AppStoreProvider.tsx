import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { useServices } from '../services/ServicesContext';
import { AppStore } from './AppStore';
import { Provider } from './schema';

const AppStoreContext = createContext<AppStore | null>(null);

export function AppStoreProvider({ children }: { children: ReactNode }): ReactNode {
  const { relay, system } = useServices();
  const [appStore] = useState(() => new AppStore(relay));
  useEffect(() => appStore.startSync(system), [appStore, system]);

  return (
    <AppStoreContext value={appStore}>
      <Provider store={appStore.store}>{children}</Provider>
    </AppStoreContext>
  );
}

export function useAppStore(): AppStore {
  const appStore = use(AppStoreContext);
  if (!appStore) throw new Error('useAppStore was called outside AppStoreProvider');
  return appStore;
}
