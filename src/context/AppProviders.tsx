import type { ReactNode } from 'react';
import { Provider as StoreProvider } from 'react-redux';
import { UiProvider } from '../components/ui';
import { useAppSelector } from '../hooks/useAppStore';
import type { Services } from '../services/Services';
import type { AppStore } from '../store/openStore';
import { ServicesContext } from './ServicesContext';
import { SyncProvider } from './SyncContext';

export interface AppRuntime {
  services: Services;
  store: AppStore;
}

interface AppProvidersProps {
  runtime: AppRuntime;
  children: ReactNode;
}

function PreferredUiProvider({ children }: { children: ReactNode }) {
  const appearance = useAppSelector(state => state.preferences.appearance);
  return <UiProvider appearance={appearance}>{children}</UiProvider>;
}

export function AppProviders({ runtime, children }: AppProvidersProps) {
  return (
    <ServicesContext value={runtime.services}>
      <StoreProvider store={runtime.store}>
        <SyncProvider>
          <PreferredUiProvider>{children}</PreferredUiProvider>
        </SyncProvider>
      </StoreProvider>
    </ServicesContext>
  );
}
