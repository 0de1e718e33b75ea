import { View } from 'react-native';
import { createThemedStyles } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface ChipProps
  extends Omit<TouchableProps, 'children' | 'feedback'> {
  label: string;
  icon?: IconName;
  trailingIcon?: IconName;
  isSelected?: boolean;
}

/** A filter pill, 34 pt high in a 44 pt target. For a toggle, also pass role="checkbox" and aria-checked. */
export function Chip({
  label,
  icon,
  trailingIcon,
  isSelected,
  style,
  ...touchableProps
}: ChipProps) {
  const styles = useStyles();
  const color = isSelected ? 'onAccentTint' : 'secondary';
  return (
    <Touchable
      feedback="opacity"
      accessibilityState={{ selected: isSelected }}
      style={[styles.target, style]}
      {...touchableProps}
    >
      <View style={[styles.pill, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={18} color={color} />}
        <Text
          variant="bodySmall"
          weight="medium"
          color={color}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={18} color={color} />}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes, spacing }) => ({
  target: {
    minHeight: sizes.touchTarget,
    maxWidth: 280,
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  pill: {
    minHeight: 34,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingLeft: 10,
    paddingRight: spacing.md,
    borderRadius: radii.full,
    borderWidth: sizes.hairline,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  selected: {
    backgroundColor: colors.accentFill,
    borderColor: 'transparent',
  },
  label: { flexShrink: 1 },
}));
