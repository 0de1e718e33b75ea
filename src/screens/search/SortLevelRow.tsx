import { View } from 'react-native';
import { FieldMenu } from '../../components/fields/FieldMenu';
import { getFieldIcon } from '../../components/fields/getFieldIcon';
import { Chip, IconButton, useOverlay } from '../../components/ui';
import type { Field } from '../../domain/field';
import type { SortLevel } from '../../domain/view';
import { createThemedStyles } from '../../theme';
import { describeSortDirection } from './describeSortDirection';
import { DropdownButton } from './DropdownButton';

interface SortLevelRowProps {
  field: Field;
  direction: SortLevel['direction'];
  isPrimary: boolean;
  /** The fields that the level can change to, `field` included. */
  availableFields: Field[];
  onChange(level: SortLevel): void;
  /** Absent for the only level. */
  onRemove?(): void;
}

export function SortLevelRow({
  field,
  direction,
  isPrimary,
  availableFields,
  onChange,
  onRemove,
}: SortLevelRowProps) {
  const styles = useStyles();
  const fieldMenu = useOverlay();
  const title = isPrimary ? 'Sort by' : 'Then by';
  const directionLabel = describeSortDirection(field.type, direction);
  return (
    <View style={[styles.row, !onRemove && styles.withoutRemove]}>
      <View style={styles.controls}>
        <DropdownButton
          label={field.label}
          icon={getFieldIcon(field)}
          aria-label={`${title} ${field.label}`}
          {...fieldMenu.triggerProps}
        />
        <Chip
          label={directionLabel}
          icon={direction === 'asc' ? 'arrow-up' : 'arrow-down'}
          aria-label={`${field.label}: ${directionLabel}`}
          accessibilityHint="Reverses the order"
          onPress={() =>
            onChange({
              fieldKey: field.key,
              direction: direction === 'asc' ? 'desc' : 'asc',
            })
          }
        />
      </View>
      {onRemove && (
        <IconButton
          icon="close"
          iconSize={20}
          color="muted"
          label={`Remove ${field.label}`}
          onPress={onRemove}
        />
      )}
      <FieldMenu
        title={title}
        fields={availableFields}
        selectedKey={field.key}
        onSelect={({ key }) => onChange({ fieldKey: key, direction })}
        {...fieldMenu.overlayProps}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.xs,
  },
  withoutRemove: { paddingRight: spacing.md },
  controls: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
}));
