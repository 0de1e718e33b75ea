import { useNavigation } from '@react-navigation/native';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useLocale } from '../../context/ServicesContext';
import { useSync } from '../../context/SyncContext';
import { countWaitingChanges } from '../../sync/syncStatus';
import { createThemedStyles } from '../../theme';
import { Banner, type BannerProps } from '../ui';
import {
  describeConflicts,
  describeSavedChanges,
  describeSyncStatus,
} from './describeSyncStatus';

/** Returns the notice for a status that is worth the user's attention, or null. */
function useStatusNotice(): BannerProps | null {
  const navigation = useNavigation();
  const locale = useLocale();
  const { status, state, signOut } = useSync();
  const { icon, label, detail } = describeSyncStatus(status, locale);
  const notice = { icon, title: label, message: detail };
  if (status.isSessionExpired) {
    const onPress = () => navigation.navigate('SignIn');
    // The notice returns at the next start when the dismissal cannot be saved.
    const onDismiss = () => signOut().catch(() => undefined);
    return { ...notice, action: { label: 'Sign in', onPress }, onDismiss };
  }
  if (status.failure === 'offline') {
    return {
      icon: 'cloud-off-outline',
      title: 'You’re offline',
      message: describeSavedChanges(countWaitingChanges(status), locale),
    };
  }
  if (state === 'error') {
    const onPress = () =>
      navigation.navigate(status.failure ? 'Settings' : 'RejectedRecords');
    return { ...notice, action: { label: 'Details', onPress } };
  }
  return status.progress && notice;
}

interface SyncStatusBannerProps {
  style?: StyleProp<ViewStyle>;
}

/** Tells of a long sync, a failure and overwritten edits. It renders nothing when all is well. */
export function SyncStatusBanner({ style }: SyncStatusBannerProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const locale = useLocale();
  const { conflictCount } = useSync().status;
  const conflicts = describeConflicts(conflictCount, locale);
  const notice = useStatusNotice();
  if (!notice && conflictCount === 0) {
    return null;
  }
  return (
    <View style={[styles.banners, style]}>
      {conflictCount > 0 && (
        <Banner
          tone="warning"
          icon={conflicts.icon}
          title={conflicts.label}
          message={conflicts.detail}
          action={{
            label: 'Review',
            onPress: () => navigation.navigate('Conflicts', {}),
          }}
        />
      )}
      {notice && <Banner tone="neutral" {...notice} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  banners: { gap: spacing.md },
}));
