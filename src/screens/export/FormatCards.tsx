import { View } from 'react-native';
import { IconTile } from '../../components/IconTile';
import { RadioCard, RadioMark, Text } from '../../components/ui';
import { createThemedStyles } from '../../theme';
import type { ExportFormat } from '../../usecases/export/exportFiles';
import { EXPORT_FORMATS } from './exportFormats';

const FORMATS = Object.keys(EXPORT_FORMATS) as ExportFormat[];

interface FormatCardsProps {
  value: ExportFormat;
  onChange(format: ExportFormat): void;
}

export function FormatCards({ value, onChange }: FormatCardsProps) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Format" style={styles.cards}>
      {FORMATS.map(format => {
        const { title, description, icon } = EXPORT_FORMATS[format];
        const isSelected = format === value;
        return (
          <RadioCard
            key={format}
            isChecked={isSelected}
            onPress={() => onChange(format)}
            style={styles.card}
          >
            <IconTile icon={icon} />
            <View style={styles.texts}>
              <Text
                variant="bodyLarge"
                weight="semibold"
                color={isSelected ? 'onAccentTint' : 'text'}
              >
                {title}
              </Text>
              <Text
                variant="bodySmall"
                color={isSelected ? 'secondary' : 'muted'}
              >
                {description}
              </Text>
            </View>
            <RadioMark isChecked={isSelected} />
          </RadioCard>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  cards: { gap: spacing.sm },
  card: {
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.md,
  },
  texts: { flex: 1 },
}));
