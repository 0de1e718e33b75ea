import { ReactNode, useEffect, useState } from 'react';
import { UiProvider } from './components/ui';
import { AppProviders, AppRuntime } from './context/AppProviders';
import { RootNavigator } from './navigation/RootNavigator';
import type { PlatformAdapters } from './platform/PlatformAdapters';
import { ShortcutHandler } from './screens/shortcuts/ShortcutHandler';
import { StartupScreen } from './screens/startup/StartupScreen';
import { openServices } from './services/Services';
import { openStore } from './store/openStore';
import { removeExportFiles } from './usecases/export/exportFiles';

interface KithbookAppProps {
  adapters: PlatformAdapters;
  /** Rendered above the screens, inside every provider. */
  children?: ReactNode;
}

async function openRuntime(adapters: PlatformAdapters): Promise<AppRuntime> {
  const services = await openServices(adapters);
  // After a failure, the next export removes the files.
  removeExportFiles(adapters.files).catch(() => undefined);
  return { services, store: await openStore(services.database) };
}

export function KithbookApp({ adapters, children }: KithbookAppProps) {
  const [runtime, setRuntime] = useState<AppRuntime>();
  const [error, setError] = useState<unknown>(null);

  useEffect(() => {
    if (error === null) {
      openRuntime(adapters).then(setRuntime, setError);
    }
  }, [adapters, error]);

  if (!runtime) {
    return (
      <UiProvider appearance="system">
        <StartupScreen
          adapters={adapters}
          error={error}
          onRetry={() => setError(null)}
        />
      </UiProvider>
    );
  }
  return (
    <AppProviders runtime={runtime}>
      <RootNavigator>
        <ShortcutHandler />
        {children}
      </RootNavigator>
    </AppProviders>
  );
}
