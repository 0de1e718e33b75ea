import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { describeSyncStatus } from '../../components/sync/describeSyncStatus';
import {
  Button,
  Icon,
  ProgressBar,
  Row,
  Section,
  Text,
} from '../../components/ui';
import { useLocale } from '../../context/ServicesContext';
import { useSync } from '../../context/SyncContext';
import { formatDateTime, formatNumber } from '../../domain/locale';
import { ColorName, createThemedStyles, useTheme } from '../../theme';

const FILLS_BY_ICON_COLOR: Partial<Record<ColorName, ColorName>> = {
  accent: 'accentFill',
  success: 'successTint',
  warning: 'warningTint',
};

/** The sync status with its main action, and the links to what needs review. */
export function SyncSection() {
  const styles = useStyles();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const locale = useLocale();
  const { status, state, syncNow } = useSync();
  const { conflictCount, rejectedCount, lastSyncedAt } = status;
  const { icon, iconColor, label, detail, fraction } = describeSyncStatus(
    status,
    locale,
  );
  const backgroundColor = colors[FILLS_BY_ICON_COLOR[iconColor] ?? 'input'];
  return (
    <Section>
      <View style={styles.summary}>
        <View style={styles.status}>
          <View style={[styles.circle, { backgroundColor }]}>
            <Icon name={icon} size={28} color={iconColor} />
          </View>
          <View style={styles.texts}>
            <Text role="heading" aria-live="polite" variant="heading" isTabular>
              {label}
            </Text>
            <Text variant="bodySmall" color="muted">
              {detail}
            </Text>
          </View>
        </View>
        {status.progress && (
          <ProgressBar label="Sync progress" progress={fraction} />
        )}
        {state === 'signedOut' ? (
          <Button
            label="Sign in to sync"
            onPress={() => navigation.navigate('SignIn')}
          />
        ) : (
          <Button
            variant="tinted"
            icon="sync"
            label="Sync now"
            isLoading={state === 'syncing'}
            onPress={() => syncNow()}
          />
        )}
      </View>
      {(state !== 'signedOut' || lastSyncedAt !== null) && (
        <Row
          icon="clock-outline"
          title="Last sync"
          value={
            lastSyncedAt === null
              ? 'Not yet'
              : formatDateTime(lastSyncedAt, locale)
          }
        />
      )}
      {(state !== 'signedOut' || conflictCount > 0) && (
        <Row
          icon="source-merge"
          iconColor={conflictCount > 0 ? 'warning' : 'muted'}
          title="Overwritten edits"
          value={
            conflictCount > 0 ? formatNumber(conflictCount, locale) : 'None'
          }
          hasChevron
          onPress={() => navigation.navigate('Conflicts', {})}
        />
      )}
      {rejectedCount > 0 && (
        <Row
          icon="cloud-alert-outline"
          iconColor="warning"
          title="Refused changes"
          value={formatNumber(rejectedCount, locale)}
          hasChevron
          onPress={() => navigation.navigate('RejectedRecords')}
        />
      )}
    </Section>
  );
}

const useStyles = createThemedStyles(({ radii, sizes, spacing }) => ({
  summary: { gap: spacing.lg, padding: sizes.rowPadding },
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  circle: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  texts: { flex: 1, gap: 2 },
}));
