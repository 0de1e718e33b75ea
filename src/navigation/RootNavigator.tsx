import { InitialState, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary } from '../components/ui';
import { ContactCardScreen } from '../screens/card/ContactCardScreen';
import { ConflictsScreen } from '../screens/conflicts/ConflictsScreen';
import { RecentlyDeletedScreen } from '../screens/deleted/RecentlyDeletedScreen';
import { DuplicatesScreen } from '../screens/duplicates/DuplicatesScreen';
import { MergeScreen } from '../screens/duplicates/MergeScreen';
import { ContactEditorScreen } from '../screens/editor/ContactEditorScreen';
import { ExportScreen } from '../screens/export/ExportScreen';
import { CustomFieldsScreen } from '../screens/fields/CustomFieldsScreen';
import { FieldEditorScreen } from '../screens/fields/FieldEditorScreen';
import { GroupsScreen } from '../screens/groups/GroupsScreen';
import { ImportScreen } from '../screens/import/ImportScreen';
import { LabelsScreen } from '../screens/labels/LabelsScreen';
import { ListsScreen } from '../screens/lists/ListsScreen';
import { AdvancedSearchScreen } from '../screens/search/AdvancedSearchScreen';
import { RejectedRecordsScreen } from '../screens/settings/RejectedRecordsScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { SignInScreen } from '../screens/signIn/SignInScreen';
import { TableScreen } from '../screens/table/TableScreen';
import { useNavigationTheme } from '../theme';
import type { RouteParams } from './routes';
import { useRouteOptions } from './screenOptions';

const Stack = createNativeStackNavigator<RouteParams>();

interface RootNavigatorProps {
  initialState?: InitialState;
  /** Rendered above the screens, with access to the navigation. */
  children?: ReactNode;
}

interface ScreenLayoutProps {
  navigation: { canGoBack(): boolean; goBack(): void };
  children: ReactElement;
}

function renderScreenLayout({ navigation, children }: ScreenLayoutProps) {
  return (
    <ErrorBoundary
      onBack={navigation.canGoBack() ? navigation.goBack : undefined}
    >
      {children}
    </ErrorBoundary>
  );
}

export function RootNavigator({ initialState, children }: RootNavigatorProps) {
  const options = useRouteOptions();
  return (
    <NavigationContainer
      theme={useNavigationTheme()}
      initialState={initialState}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator screenLayout={renderScreenLayout}>
        <Stack.Group screenOptions={options.page}>
          <Stack.Screen name="Lists" component={ListsScreen} />
          <Stack.Screen name="Table" component={TableScreen} />
          <Stack.Screen name="ContactCard" component={ContactCardScreen} />
        </Stack.Group>
        <Stack.Group screenOptions={options.dialog}>
          <Stack.Screen name="ContactEditor" component={ContactEditorScreen} />
          <Stack.Screen
            name="AdvancedSearch"
            component={AdvancedSearchScreen}
          />
          <Stack.Screen name="CustomFields" component={CustomFieldsScreen} />
          <Stack.Screen name="FieldEditor" component={FieldEditorScreen} />
          <Stack.Screen name="Groups" component={GroupsScreen} />
          <Stack.Screen name="Import" component={ImportScreen} />
          <Stack.Screen name="Export" component={ExportScreen} />
          <Stack.Screen name="Labels" component={LabelsScreen} />
          <Stack.Screen name="Duplicates" component={DuplicatesScreen} />
          <Stack.Screen name="Merge" component={MergeScreen} />
          <Stack.Screen
            name="RecentlyDeleted"
            component={RecentlyDeletedScreen}
          />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="Conflicts" component={ConflictsScreen} />
          <Stack.Screen
            name="RejectedRecords"
            component={RejectedRecordsScreen}
          />
        </Stack.Group>
      </Stack.Navigator>
      {children}
    </NavigationContainer>
  );
}
