import { View } from 'react-native';
import { getFieldTypeIcon } from '../../components/fields/getFieldIcon';
import { Icon, RadioCard, Text } from '../../components/ui';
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
          <RadioCard
            key={type}
            isChecked={isSelected}
            onPress={() => onChange(type)}
            style={styles.option}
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
          </RadioCard>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  option: {
    flexBasis: '45%',
    flexGrow: 1,
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  label: { flexShrink: 1 },
}));
