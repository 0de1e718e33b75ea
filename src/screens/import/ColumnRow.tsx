import { View } from 'react-native';
import { Icon, Menu, Text, Touchable, useOverlay } from '../../components/ui';
import type { CustomField } from '../../domain/customField';
import type { ColumnMapping } from '../../formats/csv/ColumnMapping';
import type { CsvColumn } from '../../formats/csv/CsvColumn';
import { createThemedStyles } from '../../theme';
import { describeMapping, listMappingSections } from './mappingOptions';

const MAX_SAMPLE_LENGTH = 60;

interface ColumnRowProps {
  column: CsvColumn;
  mapping: ColumnMapping;
  fields: CustomField[];
  /** A sample that the mapping cannot convert. */
  unconvertedSample: string | undefined;
  onChange(mapping: ColumnMapping): void;
}

function shortenSample(sample: string): string {
  return sample.slice(0, MAX_SAMPLE_LENGTH).replace(/\s+/g, ' ');
}

/** One column with its sample values and its target, which a press changes. */
export function ColumnRow({
  column,
  mapping,
  fields,
  unconvertedSample,
  onChange,
}: ColumnRowProps) {
  const styles = useStyles();
  const menu = useOverlay();
  const target = describeMapping(mapping, fields);
  const isIgnored = mapping.target === 'ignore';
  const targetColor = isIgnored ? 'muted' : 'onAccentTint';
  const sections = listMappingSections(column.header, mapping, fields).map(
    ({ title, options }) => ({
      title,
      items: options.map(option => ({
        label: option.label,
        icon: option.icon,
        isChecked: option.isSelected,
        onPress: () => onChange(option.mapping),
      })),
    }),
  );
  return (
    <>
      <Touchable
        role="button"
        aria-label={`${column.header}: ${target}`}
        onPress={menu.open}
        style={styles.row}
      >
        <View style={styles.columns}>
          <View style={styles.texts}>
            <Text weight="medium" numberOfLines={2}>
              {column.header}
            </Text>
            <Text variant="bodySmall" color="muted" numberOfLines={1}>
              {column.samples.map(shortenSample).join(' · ')}
            </Text>
          </View>
          <View
            ref={menu.triggerProps.ref}
            collapsable={false}
            style={[styles.target, isIgnored && styles.ignoredTarget]}
          >
            <Text
              variant="bodySmall"
              weight="medium"
              color={targetColor}
              numberOfLines={2}
              style={styles.targetText}
            >
              {target}
            </Text>
            <Icon name="menu-down" size={20} color={targetColor} />
          </View>
        </View>
        {unconvertedSample !== undefined && (
          <Text variant="caption" color="warning">
            {`Values like “${shortenSample(
              unconvertedSample,
            )}” don’t fit and will be kept in the notes.`}
          </Text>
        )}
      </Touchable>
      <Menu title={column.header} sections={sections} {...menu.overlayProps} />
    </>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes, spacing }) => ({
  row: {
    gap: spacing.xs,
    paddingHorizontal: sizes.rowPadding,
    paddingVertical: spacing.sm,
  },
  columns: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  target: {
    maxWidth: '55%',
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    paddingVertical: 6,
    borderRadius: radii.md,
    backgroundColor: colors.accentTint,
  },
  ignoredTarget: { backgroundColor: colors.input },
  targetText: { flexShrink: 1 },
}));
