import { View } from 'react-native';
import { IconTile } from '../../components/IconTile';
import { Banner, Icon, Row, Section, Text } from '../../components/ui';
import { useLocale } from '../../context/ServicesContext';
import { formatFileSize } from '../../domain/fileSize';
import { formatCount } from '../../domain/locale';
import { createThemedStyles } from '../../theme';
import type { ExportResult } from '../../usecases/export/exportFiles';
import { EXPORT_FORMATS } from './exportFormats';

interface ExportResultViewProps {
  result: ExportResult;
  /** False while the file exists only in the cache directory. */
  isShared: boolean;
}

export function ExportResultView({ result, isShared }: ExportResultViewProps) {
  const styles = useStyles();
  const locale = useLocale();
  const { file, missingPhotoCount } = result;
  const { title, icon, advice } = EXPORT_FORMATS[file.format];
  const contactCount = formatCount(result.contactCount, locale, 'contact');
  return (
    <View style={styles.view}>
      <View style={styles.outcome}>
        <View style={[styles.circle, isShared ? styles.shared : styles.ready]}>
          <Icon
            name={isShared ? 'check' : 'tray-arrow-up'}
            size={44}
            color={isShared ? 'success' : 'accent'}
          />
        </View>
        <Text role="heading" variant="title" align="center" aria-live="polite">
          {isShared ? `${contactCount} exported` : 'Your file is ready'}
        </Text>
        <Text color="muted" align="center" style={styles.message}>
          {isShared
            ? advice
            : 'It isn’t saved anywhere yet. Choose where to send or save it.'}
        </Text>
      </View>
      <Section>
        <Row
          leading={<IconTile icon={icon} />}
          title={file.name}
          subtitle={`${title} · ${formatFileSize(file.size, locale)}`}
        />
      </Section>
      {missingPhotoCount > 0 && (
        <Banner
          tone="warning"
          title={`${formatCount(missingPhotoCount, locale, 'photo')} left out`}
          message="The file has only the photos on this device. Sync, then export again."
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  view: { flexGrow: 1, justifyContent: 'center', gap: spacing.md },
  outcome: { alignItems: 'center', gap: spacing.sm, marginBottom: spacing.md },
  circle: {
    width: 88,
    height: 88,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
    borderRadius: radii.full,
  },
  shared: { backgroundColor: colors.successTint },
  ready: { backgroundColor: colors.accentFill },
  message: { maxWidth: 300 },
}));
