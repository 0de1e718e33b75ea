import { StyleSheet, View } from 'react-native';
import { IconButton, Text } from '../../components/ui';
import { useLocale } from '../../context/ServicesContext';
import type { Group } from '../../domain/list';
import { formatNumber, Locale } from '../../domain/locale';
import type { CardPaging } from './useCardPaging';

interface CardPagerProps {
  paging: CardPaging;
  groups: Group[] | undefined;
}

function formatPosition(
  { index, contactCount }: CardPaging,
  group: Group | undefined,
  locale: Locale,
): string {
  if (contactCount === undefined) {
    return '';
  }
  if (index === null) {
    return 'Not in this view';
  }
  const [position, total] = [index + 1, contactCount].map(count =>
    formatNumber(count, locale),
  );
  return `${position} of ${total}${group ? ` in ${group.name}` : ''}`;
}

export function CardPager({ paging, groups }: CardPagerProps) {
  const locale = useLocale();
  const group = groups?.find(({ id }) => id === paging.groupId);
  return (
    <View style={styles.pager}>
      <IconButton
        icon="chevron-left"
        label="Previous contact"
        isDisabled={!paging.showPrevious}
        onPress={paging.showPrevious}
      />
      <Text
        aria-live="polite"
        variant="bodySmall"
        color="muted"
        align="center"
        isTabular
        numberOfLines={2}
        style={styles.position}
      >
        {formatPosition(paging, group, locale)}
      </Text>
      <IconButton
        icon="chevron-right"
        label="Next contact"
        isDisabled={!paging.showNext}
        onPress={paging.showNext}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  position: { flex: 1 },
});
