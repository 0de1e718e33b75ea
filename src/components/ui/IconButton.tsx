import { createThemedStyles, type ColorName } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

export interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  /** The accessible name. */
  label: string;
  color?: ColorName;
  iconSize?: number;
  /** Shows the button tinted, as for an active toggle. */
  isSelected?: boolean;
}

/** An icon in a 44 pt target. */
export function IconButton({
  icon,
  label,
  color,
  iconSize = 22,
  isSelected,
  style,
  ...touchableProps
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      accessibilityState={{ selected: isSelected }}
      feedback={isSelected ? 'opacity' : 'highlight'}
      style={[styles.button, isSelected && styles.selected, style]}
      {...touchableProps}
    >
      <Icon
        name={icon}
        size={iconSize}
        color={isSelected ? 'onAccentTint' : color}
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes }) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.lg,
  },
  selected: { backgroundColor: colors.accentFill },
}));
