import { ScrollView, View } from 'react-native';
import { createThemedStyles } from '../../theme';
import { Button, type Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  action?: Action;
  /** The look of `action`; tinted by default. */
  actionVariant?: 'tinted' | 'primary';
  secondaryAction?: Action;
  tone?: 'accent' | 'success' | 'danger';
}

/** An icon, a heading, one sentence and the next action, centred in the free space. */
export function EmptyState({
  icon,
  title,
  message,
  action,
  actionVariant = 'tinted',
  secondaryAction,
  tone = 'accent',
}: EmptyStateProps) {
  const styles = useStyles();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      contentContainerStyle={styles.container}
    >
      <View style={[styles.circle, styles[tone]]}>
        <Icon name={icon} size={44} color={tone} />
      </View>
      <Text role="heading" variant="heading" align="center" style={styles.text}>
        {title}
      </Text>
      {message ? (
        <Text color="muted" align="center" style={styles.text}>
          {message}
        </Text>
      ) : null}
      <View style={styles.actions}>
        {action && <Button variant={actionVariant} {...action} />}
        {secondaryAction && <Button variant="plain" {...secondaryAction} />}
      </View>
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
    paddingBottom: spacing.xxxl,
  },
  circle: {
    width: 88,
    height: 88,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
    borderRadius: radii.full,
  },
  accent: { backgroundColor: colors.accentFill },
  success: { backgroundColor: colors.successTint },
  danger: { backgroundColor: colors.dangerTint },
  text: { maxWidth: 300 },
  actions: { gap: spacing.xs, marginTop: spacing.md },
}));
