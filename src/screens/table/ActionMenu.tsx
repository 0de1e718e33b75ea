import { useNavigation } from '@react-navigation/native';
import { MenuButton, MenuSection } from '../../components/ui';
import { useLocale } from '../../context/ServicesContext';
import type { WidthClass } from '../../domain/layout';
import { formatCount, formatNumber } from '../../domain/locale';
import type { ListCounts } from '../../hooks/useListCounts';
import type { useBulkActions } from '../bulk/useBulkActions';

interface ActionMenuProps {
  listId: string;
  /** The width class of the table's layout, whose columns an export can use. */
  widthClass: WidthClass | undefined;
  showingCount: number;
  counts: ListCounts | undefined;
  bulkActions: ReturnType<typeof useBulkActions>;
}

/** The "…" menu: what can be done with the showing contacts, and the list's tools. */
export function ActionMenu({
  listId,
  widthClass,
  showingCount,
  counts,
  bulkActions,
}: ActionMenuProps) {
  const navigation = useNavigation();
  const locale = useLocale();
  const isDisabled = showingCount === 0;
  const sections: MenuSection[] = [
    {
      title: `${formatCount(showingCount, locale, 'contact')} showing`,
      items: [
        {
          label: 'Export',
          icon: 'tray-arrow-up',
          onPress: () => navigation.navigate('Export', { listId, widthClass }),
        },
        {
          label: 'Labels',
          icon: 'label-outline',
          isDisabled,
          onPress: () => navigation.navigate('Labels', { listId }),
        },
        {
          label: 'Add to group',
          icon: 'account-multiple-plus-outline',
          isDisabled,
          onPress: bulkActions.addToGroup,
        },
        {
          label: 'Remove from group',
          icon: 'account-multiple-minus-outline',
          isDisabled,
          onPress: bulkActions.removeFromGroup,
        },
        {
          label: 'Set field…',
          icon: 'pencil-outline',
          isDisabled,
          onPress: bulkActions.setField,
        },
        {
          label: 'Mark all showing',
          icon: 'checkbox-multiple-marked-outline',
          isDisabled,
          onPress: bulkActions.markAll,
        },
        {
          label: 'Unmark all',
          icon: 'checkbox-multiple-blank-outline',
          isDisabled: counts?.markedCount === 0,
          onPress: bulkActions.unmarkAll,
        },
        {
          label: 'Delete',
          icon: 'trash-can-outline',
          isDestructive: true,
          isDisabled,
          onPress: bulkActions.deleteAll,
        },
      ],
    },
    {
      title: 'This list',
      items: [
        {
          label: 'Find duplicates',
          icon: 'content-duplicate',
          onPress: () => navigation.navigate('Duplicates', { listId }),
        },
        {
          label: 'Recently deleted',
          icon: 'delete-clock-outline',
          value: counts?.deletedCount
            ? formatNumber(counts.deletedCount, locale)
            : undefined,
          onPress: () => navigation.navigate('RecentlyDeleted', { listId }),
        },
        {
          label: 'Import',
          icon: 'tray-arrow-down',
          onPress: () => navigation.navigate('Import', { listId }),
        },
        {
          label: 'Custom fields',
          icon: 'form-textbox',
          onPress: () => navigation.navigate('CustomFields', { listId }),
        },
        {
          label: 'Groups',
          icon: 'account-multiple-outline',
          onPress: () => navigation.navigate('Groups', { listId }),
        },
      ],
    },
  ];
  return <MenuButton label="Actions" sections={sections} />;
}
