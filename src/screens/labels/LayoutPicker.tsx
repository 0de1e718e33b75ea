import { View } from 'react-native';
import { Section, Text, Touchable } from '../../components/ui';
import {
  LABELS_PER_SHEET,
  LabelsPerSheet,
  SHEET_LAYOUTS,
} from '../../formats/labels/sheetLayouts';
import { createThemedStyles } from '../../theme';

interface LayoutPickerProps {
  value: LabelsPerSheet;
  onChange(labelsPerSheet: LabelsPerSheet): void;
}

export function LayoutPicker({ value, onChange }: LayoutPickerProps) {
  const styles = useStyles();
  const { productNumber } = SHEET_LAYOUTS[value];
  return (
    <Section title={`Labels per sheet · fits Avery ${productNumber}`} isPlain>
      <View role="radiogroup" aria-label="Labels per sheet" style={styles.row}>
        {LABELS_PER_SHEET.map(count => {
          const isSelected = count === value;
          const { sizeName } = SHEET_LAYOUTS[count];
          return (
            <Touchable
              key={count}
              role="radio"
              aria-checked={isSelected}
              aria-label={`${count} per sheet, ${sizeName}`}
              feedback="opacity"
              onPress={() => onChange(count)}
              style={[styles.option, isSelected && styles.selectedOption]}
            >
              <Text
                variant="heading"
                color={isSelected ? 'onAccentTint' : 'text'}
              >
                {count}
              </Text>
              <Text
                variant="caption"
                weight="medium"
                align="center"
                color={isSelected ? 'secondary' : 'muted'}
              >
                {sizeName}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </Section>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  row: { flexDirection: 'row', gap: spacing.sm },
  option: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.sm,
    borderRadius: radii.lg,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.card,
  },
  selectedOption: {
    borderColor: colors.accent,
    backgroundColor: colors.accentTint,
  },
}));
