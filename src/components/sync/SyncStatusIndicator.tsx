import { useNavigation } from '@react-navigation/native';
import type { StyleProp, ViewStyle } from 'react-native';
import { useLocale } from '../../context/ServicesContext';
import { useSync } from '../../context/SyncContext';
import { createThemedStyles } from '../../theme';
import { Icon, Text, Touchable } from '../ui';
import { describeConflicts, describeSyncStatus } from './describeSyncStatus';

interface SyncStatusIndicatorProps {
  /** 'bar' (default) suits a bottom bar; 'sidebar' matches the sidebar's rows. */
  variant?: 'bar' | 'sidebar';
  style?: StyleProp<ViewStyle>;
}

/** The sync status as an icon and a few words. It opens Settings, or the overwritten edits that it tells of. */
export function SyncStatusIndicator({
  variant = 'bar',
  style,
}: SyncStatusIndicatorProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const locale = useLocale();
  const { status, state } = useSync();
  // A wide window rarely shows the list picker and its banner.
  const showsConflicts = state === 'upToDate' && status.conflictCount > 0;
  const { icon, iconColor, label } = showsConflicts
    ? describeConflicts(status.conflictCount, locale)
    : describeSyncStatus(status, locale);
  const isSidebar = variant === 'sidebar';
  if (!status.isLoaded) {
    return null;
  }
  return (
    <Touchable
      aria-label={`Sync status: ${label}`}
      onPress={() =>
        showsConflicts
          ? navigation.navigate('Conflicts', {})
          : navigation.navigate('Settings')
      }
      style={[styles.indicator, style]}
    >
      <Icon name={icon} color={iconColor} />
      <Text
        variant={isSidebar ? 'bodySmall' : 'caption'}
        color={isSidebar ? 'secondary' : 'muted'}
        numberOfLines={1}
        isTabular
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ radii, sizes, spacing }) => ({
  indicator: {
    minHeight: sizes.touchTarget,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.md,
  },
  label: { flexShrink: 1 },
}));
