import { View } from 'react-native';
import { createThemedStyles } from '../../theme';
import { Row, SegmentedControl } from '../ui';
import { ClearButton } from './ClearButton';
import type { CustomValueInputProps } from './CustomValueInputProps';

const OPTIONS = [
  { value: true, label: 'Yes' },
  { value: false, label: 'No' },
];

/** A switch has no empty state, so this is a pair of options of which neither is selected at first. */
export function BooleanInput({
  field,
  value,
  onChange,
}: CustomValueInputProps) {
  const styles = useStyles();
  return (
    <Row
      variant="field"
      title={field.name}
      trailing={
        <View style={[styles.controls, value === null && styles.inset]}>
          <SegmentedControl
            label={field.name}
            options={OPTIONS}
            value={value}
            onChange={onChange}
            style={styles.options}
          />
          {value !== null && (
            <ClearButton
              fieldName={field.name}
              onPress={() => onChange(null)}
            />
          )}
        </View>
      }
    />
  );
}

const useStyles = createThemedStyles(({ sizes, spacing }) => ({
  controls: { flexDirection: 'row', paddingVertical: spacing.xs },
  inset: { paddingRight: sizes.rowPadding - spacing.xs },
  options: { minWidth: 128 },
}));
