import { useNavigation } from '@react-navigation/native';
import { ReactNode, useCallback } from 'react';
import { View } from 'react-native';
import { Header } from '../../components/ui';
import { useLocale } from '../../context/ServicesContext';
import type { ListSchema } from '../../domain/list';
import { formatCount, formatNumber } from '../../domain/locale';
import type { ListCounts } from '../../hooks/useListCounts';
import { useWidthClass } from '../../hooks/useWidthClass';
import type { ScreenProps } from '../../navigation/routes';
import { createThemedStyles } from '../../theme';
import { FilterChips } from './FilterChips';
import { QuickSearchField } from './QuickSearchField';
import { SidebarDrawer } from './SidebarDrawer';
import { useIsLowWindow } from './useIsLowWindow';

interface TableToolbarProps {
  listId: string;
  schema: ListSchema | undefined;
  counts: ListCounts | undefined;
  showingCount: number | undefined;
  shouldFocusSearch: boolean;
  /** The buttons at the end of the top line. */
  actions: ReactNode;
}

/** Everything above the table: the title, the search field and the filters. */
export function TableToolbar({
  listId,
  schema,
  counts,
  showingCount,
  shouldFocusSearch,
  actions,
}: TableToolbarProps) {
  const styles = useStyles();
  const navigation = useNavigation<ScreenProps<'Table'>['navigation']>();
  const locale = useLocale();
  const widthClass = useWidthClass();
  const isDesktop = widthClass === 'desktop';
  const isLow = useIsLowWindow();
  const clearFocusRequest = useCallback(
    () => navigation.setParams({ shouldFocusSearch: undefined }),
    [navigation],
  );

  let countText = '';
  if (counts && showingCount !== undefined) {
    countText = formatCount(counts.contactCount, locale, 'contact');
    if (showingCount < counts.contactCount) {
      countText = `${formatNumber(showingCount, locale)} of ${countText}`;
    }
  }

  return (
    <View style={styles.toolbar}>
      {!isDesktop && (
        <Header
          title={schema?.list.name}
          subtitle={countText || ' '}
          onBack={() => navigation.popTo('Lists')}
          leading={
            widthClass === 'tablet' && schema ? (
              <SidebarDrawer schema={schema} counts={counts} />
            ) : undefined
          }
          actions={actions}
        />
      )}
      <View style={isLow ? styles.sharedLine : styles.stackedLines}>
        <View
          style={[
            styles.searchLine,
            isDesktop && styles.topLine,
            isLow && styles.halfLine,
          ]}
        >
          <QuickSearchField
            listId={listId}
            fields={schema?.fields ?? []}
            shouldFocus={shouldFocusSearch}
            onFocusHandled={clearFocusRequest}
          />
          {isDesktop && <View style={styles.actions}>{actions}</View>}
        </View>
        <FilterChips
          listId={listId}
          schema={schema}
          counts={counts}
          trailingText={isDesktop ? countText : undefined}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, sizes, spacing }) => ({
  toolbar: {
    paddingBottom: spacing.xs,
    borderBottomWidth: sizes.hairline,
    borderBottomColor: colors.border,
  },
  stackedLines: { gap: spacing.xs },
  sharedLine: { flexDirection: 'row', alignItems: 'center' },
  searchLine: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  topLine: { paddingTop: spacing.md, paddingBottom: spacing.xs },
  halfLine: { flex: 1, minWidth: '42%', paddingRight: 0 },
  actions: { flexDirection: 'row', alignItems: 'center' },
}));
