import { View } from 'react-native';
import { Icon, Text } from '../../components/ui';
import { useLocale } from '../../context/ServicesContext';
import { formatCount, formatNumber } from '../../domain/locale';
import { createThemedStyles } from '../../theme';

interface SummaryTotalsProps {
  addedCount: number;
  recordCount: number;
  isStopped?: boolean;
  sourceName: string;
}

/** The outcome of an import, and the three numbers that account for every record. */
export function SummaryTotals({
  addedCount,
  recordCount,
  isStopped = false,
  sourceName,
}: SummaryTotalsProps) {
  const styles = useStyles();
  const locale = useLocale();

  const isSuccess = !isStopped && addedCount > 0;
  const addedText =
    addedCount === 0
      ? 'No contacts added'
      : `${formatCount(addedCount, locale, 'contact')} added`;
  const totals = [
    { label: 'Added', count: addedCount },
    { label: 'Skipped', count: recordCount - addedCount },
    { label: 'Total', count: recordCount },
  ];
  return (
    <>
      <View style={styles.outcome}>
        <View
          style={[styles.circle, isSuccess ? styles.success : styles.neutral]}
        >
          <Icon
            name={
              isSuccess ? 'check' : isStopped ? 'pause' : 'account-off-outline'
            }
            size={36}
            color={isSuccess ? 'success' : 'accent'}
          />
        </View>
        <Text role="heading" variant="title" align="center" aria-live="polite">
          {isStopped ? 'Import stopped' : addedText}
        </Text>
        <Text
          color="muted"
          align="center"
          numberOfLines={2}
        >{`From ${sourceName}`}</Text>
      </View>
      <View style={styles.totals}>
        {totals.map(({ label, count }) => (
          <View
            key={label}
            accessible
            role="group"
            aria-label={`${label}: ${formatNumber(count, locale)}`}
            style={styles.total}
          >
            <Text variant="heading" isTabular>
              {formatNumber(count, locale)}
            </Text>
            <Text variant="caption" color="muted">
              {label}
            </Text>
          </View>
        ))}
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  outcome: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
  },
  circle: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
    borderRadius: radii.full,
  },
  success: { backgroundColor: colors.successTint },
  neutral: { backgroundColor: colors.accentFill },
  totals: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  total: {
    minWidth: '30%',
    flexGrow: 1,
    alignItems: 'center',
    padding: spacing.md,
    borderRadius: radii.lg,
    backgroundColor: colors.card,
  },
}));
