import { NavigationContainer } from '@react-navigation/native';
import { render } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';
import { AppProviders } from '../../src/context/AppProviders';
import type { Services } from '../../src/services/Services';
import { openStore } from '../../src/store/openStore';
import './configureAsyncQueries';

/** Returns the device's store, and a `wrapper` for `render` and `renderHook` with every provider. */
export async function createAppWrapper(services: Services) {
  const runtime = { services, store: await openStore(services.database) };
  const wrapper = ({ children }: { children: ReactNode }) => (
    <AppProviders runtime={runtime}>
      <NavigationContainer>{children}</NavigationContainer>
    </AppProviders>
  );
  return { store: runtime.store, wrapper };
}

/** Renders one component inside the app's providers. */
export async function renderWithServices(
  services: Services,
  element: ReactElement,
) {
  const { store, wrapper } = await createAppWrapper(services);
  return { store, ...render(element, { wrapper }) };
}
