import {
  Icon,
  IconName,
  Text,
  Touchable,
  TouchableProps,
} from '../../components/ui';
import { ColorName, createThemedStyles } from '../../theme';

interface DropdownButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconName;
  color?: ColorName;
}

/** The current choice as text with a caret, for the trigger of a Menu. */
export function DropdownButton({
  label,
  icon,
  color = 'text',
  style,
  ...touchableProps
}: DropdownButtonProps) {
  const styles = useStyles();
  const iconColor = color === 'text' ? 'muted' : color;
  return (
    <Touchable style={[styles.button, style]} {...touchableProps}>
      {icon && <Icon name={icon} color={iconColor} style={styles.icon} />}
      <Text
        color={color}
        weight="medium"
        numberOfLines={2}
        style={styles.label}
      >
        {label}
      </Text>
      <Icon name="menu-down" color={iconColor} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ spacing, sizes, radii }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.sm,
    paddingRight: spacing.xs,
    borderRadius: radii.md,
  },
  icon: { marginRight: spacing.sm },
  label: { flexShrink: 1 },
}));
