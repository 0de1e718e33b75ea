import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** One of the values that a control offers. */
export interface Option<Value> {
  value: Value;
  label: string;
  icon?: IconName;
  detail?: string;
}

export interface SegmentedControlProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

/** Two to four exclusive options side by side, each with the radio role. */
export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  style,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map(option => {
        const isChecked = option.value === value;
        const color = isChecked ? 'text' : 'secondary';
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isChecked}
            feedback="opacity"
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isChecked && styles.checkedSegment]}>
              <View style={styles.labelRow}>
                {option.icon && (
                  <Icon name={option.icon} size={18} color={color} />
                )}
                <Text
                  variant="bodySmall"
                  weight={isChecked ? 'semibold' : 'medium'}
                  color={color}
                  align="center"
                  style={styles.label}
                >
                  {option.label}
                </Text>
              </View>
              {option.detail ? (
                <Text variant="caption" color="secondary" align="center">
                  {option.detail}
                </Text>
              ) : null}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(
  ({ colors, isDark, radii, shadows, sizes, spacing }) => ({
    track: {
      flexDirection: 'row',
      borderRadius: radii.lg,
      backgroundColor: isDark ? colors.input : colors.border,
    },
    target: {
      flex: 1,
      minHeight: sizes.touchTarget,
      padding: 3,
      borderRadius: radii.lg,
    },
    segment: {
      flexGrow: 1,
      justifyContent: 'center',
      paddingHorizontal: spacing.sm,
      paddingVertical: spacing.xs,
      borderRadius: radii.lg - 3,
    },
    checkedSegment: {
      backgroundColor: isDark ? colors.track : colors.card,
      boxShadow: shadows.raised,
    },
    labelRow: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 6,
    },
    label: { flexShrink: 1 },
  }),
);
