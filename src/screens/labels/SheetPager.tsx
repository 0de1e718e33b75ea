import { View } from 'react-native';
import { IconButton, Text, Touchable, useDialogs } from '../../components/ui';
import { useLocale } from '../../context/ServicesContext';
import { formatNumber, parseNumber } from '../../domain/locale';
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
  const { promptText } = useDialogs();
  const sheetNumber = formatNumber(sheetIndex + 1, locale);
  const lastNumber = formatNumber(sheetCount, locale);

  function parseSheetIndex(text: string): number | null {
    const value = parseNumber(text, locale) ?? 0;
    return Number.isInteger(value) && value >= 1 && value <= sheetCount
      ? value - 1
      : null;
  }

  function promptForSheet() {
    promptText({
      title: 'Go to sheet',
      label: 'Sheet number',
      confirmLabel: 'Go',
      inputProps: { inputMode: 'numeric' },
      validate: text =>
        parseSheetIndex(text) === null
          ? `Enter a number from 1 to ${lastNumber}.`
          : null,
      onSubmit: text => onChange(parseSheetIndex(text) ?? sheetIndex),
    });
  }

  return (
    <View style={styles.pager}>
      <IconButton
        icon="chevron-left"
        label="Previous sheet"
        isDisabled={sheetIndex === 0}
        onPress={() => onChange(sheetIndex - 1)}
      />
      <Touchable
        accessibilityHint="Goes to another sheet"
        onPress={promptForSheet}
        style={styles.label}
      >
        <Text
          variant="bodySmall"
          weight="medium"
          color="secondary"
          align="center"
          isTabular
          aria-live="polite"
        >
          {`Sheet ${sheetNumber} of ${lastNumber}`}
        </Text>
      </Touchable>
      <IconButton
        icon="chevron-right"
        label="Next sheet"
        isDisabled={sheetIndex >= sheetCount - 1}
        onPress={() => onChange(sheetIndex + 1)}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ radii, sizes, spacing }) => ({
  pager: { flexDirection: 'row', alignItems: 'center', flexShrink: 1 },
  label: {
    flexShrink: 1,
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.lg,
  },
}));
