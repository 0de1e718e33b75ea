import { View } from 'react-native';
import { getFieldTypeIcon } from '../../components/fields/getFieldIcon';
import { Icon, Text, Touchable } from '../../components/ui';
import {
  FIELD_TYPE_LABELS,
  FIELD_TYPES,
  FieldType,
} from '../../domain/customField';
import { createThemedStyles } from '../../theme';

interface FieldTypeGridProps {
  value: FieldType;
  onChange(type: FieldType): void;
}

export function FieldTypeGrid({ value, onChange }: FieldTypeGridProps) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Type" style={styles.grid}>
      {FIELD_TYPES.map(type => {
        const isSelected = type === value;
        return (
          <Touchable
            key={type}
            role="radio"
            aria-checked={isSelected}
            feedback="opacity"
            onPress={() => onChange(type)}
            style={[styles.option, isSelected && styles.selectedOption]}
          >
            <Icon
              name={getFieldTypeIcon(type)}
              color={isSelected ? 'onAccentTint' : 'muted'}
            />
            <Text
              weight="medium"
              color={isSelected ? 'onAccentTint' : 'text'}
              style={styles.label}
            >
              {FIELD_TYPE_LABELS[type]}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes, spacing }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  option: {
    flexBasis: '45%',
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.row,
    paddingHorizontal: spacing.md,
    borderRadius: radii.lg,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.card,
  },
  selectedOption: {
    borderColor: colors.accent,
    backgroundColor: colors.accentTint,
  },
  label: { flexShrink: 1 },
}));
