import { useNavigation } from '@react-navigation/native';
import { ScrollView } from 'react-native';
import { Chip, Menu, Text, useOverlay } from '../../components/ui';
import { useLocale } from '../../context/ServicesContext';
import { findAppliedSearch } from '../../domain/conditions';
import type { ListSchema } from '../../domain/list';
import { formatNumber } from '../../domain/locale';
import type { ListCounts } from '../../hooks/useListCounts';
import { useViewState } from '../../hooks/useViewState';
import { createThemedStyles } from '../../theme';
import { SavedSearchMenu } from '../search/SavedSearchMenu';

interface FilterChipsProps {
  listId: string;
  schema: ListSchema | undefined;
  counts: ListCounts | undefined;
  /** Shown at the end of the line. */
  trailingText?: string;
}

/** The group selector, Advanced, Marked only and Saved. */
export function FilterChips({
  listId,
  schema,
  counts,
  trailingText,
}: FilterChipsProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const locale = useLocale();
  const [view, changeView] = useViewState(listId);
  const groupMenu = useOverlay();
  const savedSearchMenu = useOverlay();
  const appliedSearch = schema && findAppliedSearch(schema, view);
  const groups = schema?.groups ?? [];
  const group = groups.find(({ id }) => id === view.groupId);
  const groupLabel =
    group?.name ?? (schema && view.groupId !== null ? 'Deleted group' : 'All');
  const conditionCount = view.advancedSearch?.conditions.length ?? 0;
  const formatValue = (count?: number) =>
    count === undefined ? undefined : formatNumber(count, locale);

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.chips}
    >
      <Chip
        icon="account-multiple-outline"
        label={groupLabel}
        aria-label={`Group: ${groupLabel}`}
        isSelected={view.groupId !== null}
        {...groupMenu.triggerProps}
      />
      <Menu
        title="Group"
        items={[
          {
            label: 'All contacts',
            icon: 'account-box-multiple-outline',
            value: formatValue(counts?.contactCount),
            isChecked: view.groupId === null,
            onPress: () => changeView({ groupId: null }),
          },
          ...groups.map(({ id, name }) => ({
            label: name,
            icon: 'account-multiple-outline' as const,
            value: formatValue(counts?.memberCountsByGroupId[id]),
            isChecked: id === view.groupId,
            onPress: () => changeView({ groupId: id }),
          })),
        ]}
        sections={[
          {
            items: [
              {
                label: 'Manage groups',
                icon: 'pencil-outline',
                onPress: () => navigation.navigate('Groups', { listId }),
              },
            ],
          },
        ]}
        {...groupMenu.overlayProps}
      />
      <Chip
        icon="tune-variant"
        label={conditionCount > 0 ? `Advanced · ${conditionCount}` : 'Advanced'}
        isSelected={view.advancedSearch !== null}
        onPress={() => navigation.navigate('AdvancedSearch', { listId })}
      />
      <Chip
        role="checkbox"
        aria-checked={view.markedOnly}
        icon="checkbox-marked-outline"
        label="Marked only"
        isSelected={view.markedOnly}
        onPress={() => changeView({ markedOnly: !view.markedOnly })}
      />
      <Chip
        icon="bookmark-outline"
        label={appliedSearch?.name ?? 'Saved'}
        aria-label={appliedSearch ? `Saved: ${appliedSearch.name}` : 'Saved'}
        isSelected={appliedSearch !== undefined}
        {...savedSearchMenu.triggerProps}
      />
      {schema && (
        <SavedSearchMenu schema={schema} {...savedSearchMenu.overlayProps} />
      )}
      {trailingText ? (
        <Text
          variant="caption"
          color="muted"
          aria-live="polite"
          isTabular
          style={styles.trailingText}
        >
          {trailingText}
        </Text>
      ) : null}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  scroller: { flexGrow: 0 },
  chips: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  trailingText: { marginLeft: 'auto' },
}));
