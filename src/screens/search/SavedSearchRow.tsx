import truncate from 'lodash/truncate';
import { MenuButton, MenuItem, Row } from '../../components/ui';
import { useServices } from '../../context/ServicesContext';
import { findConditionFault } from '../../domain/conditions';
import type { ListSchema } from '../../domain/list';
import type { SavedSearch } from '../../domain/view';
import { describeConditions } from './describeConditions';

const MAX_SUMMARY_LENGTH = 90;

interface SavedSearchRowProps {
  schema: ListSchema;
  search: SavedSearch;
  isApplied: boolean;
  actions: MenuItem[];
  onPress(): void;
}

export function SavedSearchRow({
  schema,
  search,
  isApplied,
  actions,
  onPress,
}: SavedSearchRowProps) {
  const { locale } = useServices().adapters;
  const summary = describeConditions(schema, search, locale);
  const isBroken = search.conditions.some(
    condition => findConditionFault(schema, condition) !== null,
  );
  const bookmarkIcon = isApplied ? 'bookmark-check' : 'bookmark-outline';
  const bookmarkColor = isApplied ? 'accent' : 'muted';
  return (
    <Row
      title={search.name}
      subtitle={truncate(summary, {
        length: MAX_SUMMARY_LENGTH,
        omission: '…',
      })}
      variant={isApplied ? 'action' : 'default'}
      icon={isBroken ? 'alert-outline' : bookmarkIcon}
      iconColor={isBroken ? 'warning' : bookmarkColor}
      aria-label={search.name}
      accessibilityHint={summary}
      accessibilityState={{ selected: isApplied }}
      onPress={onPress}
      trailing={
        <MenuButton
          label={`Actions for ${search.name}`}
          title={search.name}
          items={actions}
        />
      }
    />
  );
}
