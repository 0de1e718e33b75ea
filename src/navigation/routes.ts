import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { WidthClass } from '../domain/layout';

type ListParams = { listId: string };

export type RouteParams = {
  Lists: undefined;
  /** `contactId` opens that contact's card; `shouldFocusSearch` puts the cursor in the search field. */
  Table: ListParams & { contactId?: string; shouldFocusSearch?: boolean };
  ContactCard: ListParams & { contactId: string };
  /** Without `contactId` it creates a contact. */
  ContactEditor: ListParams & { contactId?: string };
  /** Edits the view's advanced search, or the saved search `savedSearchId`. Null starts with no conditions. */
  AdvancedSearch: ListParams & { savedSearchId?: string | null };
  CustomFields: ListParams;
  /** Without `fieldId` it creates a field. */
  FieldEditor: ListParams & { fieldId?: string };
  Groups: ListParams;
  /** Without `listId` it imports into a new list. */
  Import: { listId?: string };
  /** `format` preselects the archive. `widthClass` names the column layout that the table shows. */
  Export: ListParams & { format?: 'archive'; widthClass?: WidthClass };
  Labels: ListParams;
  Duplicates: ListParams;
  Merge: ListParams & { contactIds: [string, string] };
  RecentlyDeleted: ListParams;
  Settings: undefined;
  SignIn: undefined;
  /** With `contactId` it shows only that contact's overwritten edits. */
  Conflicts: { contactId?: string };
  RejectedRecords: undefined;
};

export type ScreenProps<Route extends keyof RouteParams> =
  NativeStackScreenProps<RouteParams, Route>;

declare global {
  namespace ReactNavigation {
    // Types `useNavigation` throughout the app.
    interface RootParamList extends RouteParams {}
  }
}
