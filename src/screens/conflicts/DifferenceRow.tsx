import sumBy from 'lodash/sumBy';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { ContactAvatar } from '../../components/contacts/ContactAvatar';
import { Button, Text } from '../../components/ui';
import type { ComparableConflict } from '../../domain/conflicts/conflict';
import type { Difference } from '../../domain/conflicts/differences';
import {
  compareTexts,
  TextSegment,
} from '../../domain/conflicts/textDifferences';
import type { ContactPayload } from '../../domain/contact';
import { createThemedStyles } from '../../theme';
import { FormatContext, formatConflictValues } from './formatConflictValues';
import { MarkedText } from './MarkedText';
import { VersionColumns } from './VersionColumns';

const COLLAPSED_LINE_COUNT = 10;
const LONG_TEXT_LENGTH = 400;

function isLongText(segments: TextSegment[]): boolean {
  return sumBy(segments, ({ text }) => text.length) > LONG_TEXT_LENGTH;
}

interface DifferenceRowProps {
  conflict: ComparableConflict;
  difference: Difference;
  context: FormatContext;
  /** Unset when the card's own button restores this difference. */
  onRestore?: () => void;
}

/** One field's two values, side by side. */
export function DifferenceRow({
  conflict,
  difference,
  context,
  onRestore,
}: DifferenceRowProps) {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const { key, label, isRestorable } = difference;
  const [currentText, overwrittenText] = formatConflictValues(
    conflict,
    difference,
    context,
  );
  const [current, overwritten] = useMemo(
    () => compareTexts(currentText, overwrittenText),
    [currentText, overwrittenText],
  );
  const isLong = isLongText(current) || isLongText(overwritten);

  function renderValue(version: 'current' | 'overwritten') {
    const contact = conflict[version].payload as ContactPayload | null;
    return key === 'photoRef' && contact?.photoRef ? (
      <ContactAvatar contact={contact} size={72} />
    ) : (
      <MarkedText
        version={version}
        segments={version === 'current' ? current : overwritten}
        numberOfLines={isLong && !isExpanded ? COLLAPSED_LINE_COUNT : undefined}
      />
    );
  }

  return (
    <View role="group" aria-label={label}>
      <View style={styles.heading}>
        <Text
          variant="bodySmall"
          weight="medium"
          color="secondary"
          style={styles.label}
        >
          {label}
        </Text>
        {onRestore && isRestorable && (
          <Button
            variant="plain"
            size="small"
            label="Take back"
            aria-label={`Take back ${label}`}
            onPress={onRestore}
          />
        )}
      </View>
      <VersionColumns
        current={renderValue('current')}
        overwritten={renderValue('overwritten')}
      />
      {!isRestorable && (
        <Text variant="caption" color="muted" style={styles.note}>
          {difference.customField
            ? 'This value no longer fits the field. You can copy it.'
            : 'This field was deleted. You can copy the value.'}
        </Text>
      )}
      {isLong && (
        <Button
          variant="plain"
          size="small"
          label={isExpanded ? 'Show less' : 'Show more'}
          trailingIcon={isExpanded ? 'chevron-up' : 'chevron-down'}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ sizes, spacing }) => ({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: sizes.rowPadding,
    paddingRight: 2,
  },
  label: { flex: 1, paddingVertical: spacing.sm },
  note: { paddingHorizontal: sizes.rowPadding, paddingTop: spacing.xs },
}));
