import { View } from 'react-native';
import { RadioCard, Section, Text } from '../../components/ui';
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
            <RadioCard
              key={count}
              isChecked={isSelected}
              aria-label={`${count} per sheet, ${sizeName}`}
              onPress={() => onChange(count)}
              style={styles.option}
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
            </RadioCard>
          );
        })}
      </View>
    </Section>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  row: { flexDirection: 'row', gap: spacing.sm },
  option: {
    flex: 1,
    justifyContent: 'center',
    paddingVertical: spacing.sm,
  },
}));
