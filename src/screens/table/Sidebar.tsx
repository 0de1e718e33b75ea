import { useNavigation } from '@react-navigation/native';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SyncStatusIndicator } from '../../components/sync/SyncStatusIndicator';
import { IconButton, Text } from '../../components/ui';
import { findAppliedSearch } from '../../domain/conditions';
import type { ListSchema } from '../../domain/list';
import type { ListCounts } from '../../hooks/useListCounts';
import { useViewState } from '../../hooks/useViewState';
import { createThemedStyles } from '../../theme';
import { useApplySavedSearch } from '../search/useApplySavedSearch';
import { ListSwitcher } from './ListSwitcher';
import { SidebarItem, SidebarItemProps } from './SidebarItem';

export interface SidebarProps {
  schema: ListSchema;
  counts: ListCounts | undefined;
  /** Beside a drawer, the bottom bar shows the sync status. */
  isInDrawer?: boolean;
  /** Runs the action of a pressed item; a drawer closes first. */
  runAction?(action: () => void): void;
}

interface SidebarSection {
  title?: string;
  items: SidebarItemProps[];
}

/** The list's groups, saved searches and tools, in a wide window. */
export function Sidebar({
  schema,
  counts,
  isInDrawer,
  runAction = action => action(),
}: SidebarProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const { list, groups, savedSearches } = schema;
  const listId = list.id;
  const [view, changeView] = useViewState(listId);
  const applySearch = useApplySavedSearch(listId);
  const appliedSearch = findAppliedSearch(schema, view);

  const sections: SidebarSection[] = [
    {
      items: [
        {
          label: 'All contacts',
          icon: 'account-box-multiple-outline',
          count: counts?.contactCount,
          isSelected: view.groupId === null,
          onPress: () => changeView({ groupId: null }),
        },
      ],
    },
    {
      title: 'Groups',
      items: groups.map(({ id, name }) => ({
        label: name,
        icon: 'account-multiple-outline',
        count: counts?.memberCountsByGroupId[id],
        isSelected: id === view.groupId,
        onPress: () => changeView({ groupId: id }),
      })),
    },
    {
      title: 'Saved searches',
      items: savedSearches.map(savedSearch => ({
        label: savedSearch.name,
        icon: 'bookmark-outline',
        isSelected: savedSearch === appliedSearch,
        onPress: () =>
          applySearch(savedSearch === appliedSearch ? null : savedSearch),
      })),
    },
    {
      title: 'Tools',
      items: [
        {
          label: 'Custom fields',
          icon: 'form-textbox',
          onPress: () => navigation.navigate('CustomFields', { listId }),
        },
        {
          label: 'Manage groups',
          icon: 'account-edit-outline',
          onPress: () => navigation.navigate('Groups', { listId }),
        },
        {
          label: 'Import',
          icon: 'tray-arrow-down',
          onPress: () => navigation.navigate('Import', { listId }),
        },
        {
          label: 'Find duplicates',
          icon: 'content-duplicate',
          onPress: () => navigation.navigate('Duplicates', { listId }),
        },
        {
          label: 'Recently deleted',
          icon: 'trash-can-outline',
          count: counts?.deletedCount || undefined,
          onPress: () => navigation.navigate('RecentlyDeleted', { listId }),
        },
      ],
    },
  ];

  return (
    <View
      role="navigation"
      aria-label="Sidebar"
      style={[styles.sidebar, { paddingBottom: insets.bottom }]}
    >
      <ListSwitcher list={list} runAction={runAction} />
      <ScrollView contentContainerStyle={styles.sections}>
        {sections.map(({ title, items }, sectionIndex) => (
          <View key={sectionIndex}>
            {title && items.length > 0 && (
              <Text
                variant="caption"
                weight="medium"
                color="muted"
                style={styles.sectionTitle}
              >
                {title}
              </Text>
            )}
            {items.map((item, index) => (
              <SidebarItem
                key={index}
                {...item}
                onPress={() => runAction(item.onPress)}
              />
            ))}
          </View>
        ))}
      </ScrollView>
      <View style={styles.footer}>
        <View style={styles.syncStatus}>
          {!isInDrawer && <SyncStatusIndicator variant="sidebar" />}
        </View>
        <IconButton
          icon="cog-outline"
          label="Settings"
          color="muted"
          onPress={() => runAction(() => navigation.navigate('Settings'))}
        />
      </View>
    </View>
  );
}

/** Holds the sidebar's width while the list loads. */
export function SidebarSkeleton() {
  return <View style={useStyles().sidebar} />;
}

const useStyles = createThemedStyles(({ colors, sizes, spacing }) => ({
  sidebar: {
    width: 248,
    borderRightWidth: sizes.hairline,
    borderRightColor: colors.border,
    backgroundColor: colors.bar,
  },
  sections: { paddingHorizontal: 10, paddingBottom: spacing.sm },
  sectionTitle: {
    paddingHorizontal: 10,
    paddingTop: spacing.lg,
    paddingBottom: spacing.xs,
  },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.sm,
    paddingLeft: spacing.md,
  },
  syncStatus: { flex: 1, flexDirection: 'row' },
}));
