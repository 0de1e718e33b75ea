import { render } from '@testing-library/react-native';
import { AppProviders } from '../../src/context/AppProviders';
import { RootNavigator } from '../../src/navigation/RootNavigator';
import type { RouteParams } from '../../src/navigation/routes';
import type { Services } from '../../src/services/Services';
import { openStore } from '../../src/store/openStore';
import './configureAsyncQueries';

type Route = {
  [Name in keyof RouteParams]: { name: Name; params?: RouteParams[Name] };
}[keyof RouteParams];

/** Renders the whole app with `routes` stacked on the list picker. */
export async function renderApp(services: Services, ...routes: Route[]) {
  const store = await openStore(services.database);
  const result = render(
    <AppProviders runtime={{ services, store }}>
      <RootNavigator
        initialState={{ routes: [{ name: 'Lists' }, ...routes] }}
      />
    </AppProviders>,
  );
  return { store, ...result };
}
