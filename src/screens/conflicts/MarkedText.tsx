import { Text } from '../../components/ui';
import type { TextSegment } from '../../domain/conflicts/textDifferences';
import { createThemedStyles } from '../../theme';

interface MarkedTextProps {
  segments: TextSegment[];
  version: 'current' | 'overwritten';
  numberOfLines?: number;
}

/** One version's text. The words that the other version lacks are tinted and bold. */
export function MarkedText({
  segments,
  version,
  numberOfLines,
}: MarkedTextProps) {
  const styles = useStyles();
  if (segments.length === 0) {
    return (
      <Text color="muted" style={styles.empty}>
        Empty
      </Text>
    );
  }
  return (
    <Text selectable numberOfLines={numberOfLines}>
      {segments.map(({ text, isChanged }, index) =>
        isChanged ? (
          <Text key={index} weight="semibold" style={styles[version]}>
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </Text>
  );
}

const useStyles = createThemedStyles(({ colors, tints }) => ({
  empty: { fontStyle: 'italic' },
  current: { backgroundColor: tints[0].fill },
  overwritten: { backgroundColor: colors.highlight },
}));
