import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles, useTheme } from '../../theme';
import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TONES = {
  neutral: { fill: 'card', color: 'muted', icon: 'information-outline' },
  info: {
    fill: 'accentFill',
    color: 'onAccentTint',
    icon: 'information-outline',
  },
  success: {
    fill: 'successTint',
    color: 'success',
    icon: 'check-circle-outline',
  },
  warning: { fill: 'warningTint', color: 'warning', icon: 'alert-outline' },
  danger: { fill: 'dangerTint', color: 'danger', icon: 'alert-circle-outline' },
} as const;

export interface BannerProps {
  tone?: keyof typeof TONES;
  icon?: IconName;
  title?: string;
  message?: string;
  action?: Action;
  onDismiss?: () => void;
  style?: StyleProp<ViewStyle>;
}

/** An inline notice with an optional action; the danger tone has the alert role. */
export function Banner({
  tone = 'info',
  icon,
  title,
  message,
  action,
  onDismiss,
  style,
}: BannerProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { fill, color, icon: defaultIcon } = TONES[tone];
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      aria-live="polite"
      style={[styles.banner, { backgroundColor: colors[fill] }, style]}
    >
      <Icon name={icon ?? defaultIcon} size={22} color={color} />
      <View style={styles.texts}>
        {title ? <Text weight="medium">{title}</Text> : null}
        {message ? (
          <Text
            variant="bodySmall"
            color={tone === 'neutral' ? 'muted' : 'secondary'}
          >
            {message}
          </Text>
        ) : null}
      </View>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <Text
            weight="semibold"
            align="center"
            color={tone === 'neutral' ? 'accent' : color}
          >
            {action.label}
          </Text>
        </Touchable>
      )}
      {onDismiss && (
        <IconButton
          icon="close"
          iconSize={20}
          label="Dismiss"
          onPress={onDismiss}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ radii, sizes, spacing }) => ({
  banner: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: sizes.rowPadding,
    paddingRight: spacing.xs,
    borderRadius: radii.lg,
  },
  texts: {
    flex: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  action: {
    minHeight: sizes.touchTarget,
    maxWidth: '40%',
    justifyContent: 'center',
    paddingHorizontal: 10,
    borderRadius: radii.md,
  },
}));
