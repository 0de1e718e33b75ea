import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, IconName, Text } from '../../components/ui';
import { createThemedStyles } from '../../theme';

interface StepIntroProps {
  icon: IconName;
  title: string;
  children: ReactNode;
}

export function StepIntro({ icon, title, children }: StepIntroProps) {
  const styles = useStyles();
  return (
    <View style={styles.intro}>
      <View style={styles.badge}>
        <Icon name={icon} size={32} color="accent" />
      </View>
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      <Text color="muted" align="center" style={styles.message}>
        {children}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  intro: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.sm },
  badge: {
    padding: spacing.lg,
    marginBottom: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.accentFill,
  },
  message: { width: '100%', maxWidth: 320 },
}));
