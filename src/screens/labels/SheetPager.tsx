import { View } from 'react-native';
import { IconButton, Text } from '../../components/ui';
import { useLocale } from '../../context/ServicesContext';
import { formatNumber } from '../../domain/locale';
import { createThemedStyles } from '../../theme';

interface SheetPagerProps {
  sheetIndex: number;
  sheetCount: number;
  onChange(sheetIndex: number): void;
}

export function SheetPager({
  sheetIndex,
  sheetCount,
  onChange,
}: SheetPagerProps) {
  const styles = useStyles();
  const locale = useLocale();
  const sheetNumber = formatNumber(sheetIndex + 1, locale);
  return (
    <View style={styles.pager}>
      <IconButton
        icon="chevron-left"
        label="Previous sheet"
        isDisabled={sheetIndex === 0}
        onPress={() => onChange(sheetIndex - 1)}
      />
      <Text
        variant="bodySmall"
        weight="medium"
        color="secondary"
        align="center"
        isTabular
        aria-live="polite"
        style={styles.label}
      >
        {`Sheet ${sheetNumber} of ${formatNumber(sheetCount, locale)}`}
      </Text>
      <IconButton
        icon="chevron-right"
        label="Next sheet"
        isDisabled={sheetIndex >= sheetCount - 1}
        onPress={() => onChange(sheetIndex + 1)}
      />
    </View>
  );
}

const useStyles = createThemedStyles(() => ({
  pager: { flexDirection: 'row', alignItems: 'center', flexShrink: 1 },
  label: { flexShrink: 1 },
}));
