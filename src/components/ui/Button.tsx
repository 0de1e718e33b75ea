import { ActivityIndicator, View } from 'react-native';
import { createThemedStyles, useTheme, type ColorName } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANT_COLORS = {
  primary: { fill: 'accent', text: 'onAccent' },
  tinted: { fill: 'accentFill', text: 'onAccentTint' },
  plain: { fill: null, text: 'accent' },
  destructive: { fill: 'danger', text: 'onDanger' },
  plainDestructive: { fill: null, text: 'danger' },
} satisfies Record<string, { fill: ColorName | null; text: ColorName }>;

/** A labelled action that a part shows as a button. */
export interface Action {
  label: string;
  onPress: () => void;
  icon?: IconName;
}

export interface ButtonProps
  extends Omit<TouchableProps, 'children' | 'feedback'> {
  label: string;
  variant?: keyof typeof VARIANT_COLORS;
  /** The visible height: small 36, medium 44 (default), large 50. The target is at least 44. */
  size?: 'small' | 'medium' | 'large';
  icon?: IconName;
  trailingIcon?: IconName;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
}

/** A text button; it stretches in a column and fits its label in a row. */
export function Button({
  label,
  variant = 'primary',
  size = 'medium',
  icon,
  trailingIcon,
  isLoading,
  onPress,
  style,
  ...touchableProps
}: ButtonProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { fill, text } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      feedback={fill ? 'opacity' : 'highlight'}
      onPress={isLoading ? undefined : onPress}
      style={[styles.target, style]}
      {...touchableProps}
    >
      <View
        style={[
          styles.content,
          styles[size],
          fill ? { backgroundColor: colors[fill] } : styles.plain,
        ]}
      >
        {isLoading ? (
          <ActivityIndicator aria-hidden color={colors[text]} />
        ) : (
          icon && <Icon name={icon} color={text} />
        )}
        <Text
          color={text}
          weight="semibold"
          align="center"
          style={styles.label}
        >
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} color={text} />}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ spacing, radii, sizes }) => ({
  target: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
    borderRadius: radii.lg,
  },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.lg,
  },
  small: { minHeight: 36 },
  medium: { minHeight: sizes.touchTarget },
  large: { minHeight: 50 },
  plain: { paddingHorizontal: spacing.md },
  label: { flexShrink: 1 },
}));
