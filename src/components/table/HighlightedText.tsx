import { Fragment } from 'react';
import { createThemedStyles } from '../../theme';
import { Text } from '../ui';
import { findMatchRanges } from './matchRanges';

interface HighlightedTextProps {
  text: string;
  /** Folded search words. */
  words: string[];
  isPhone?: boolean;
}

/** `text` with its search matches highlighted, as the content of a Text. */
export function HighlightedText({
  text,
  words,
  isPhone,
}: HighlightedTextProps) {
  const styles = useStyles();
  const ranges = findMatchRanges(text, words, isPhone);
  if (ranges.length === 0) {
    return text;
  }
  return (
    <>
      {text.slice(0, ranges[0].start)}
      {ranges.map(({ start, end }, index) => (
        <Fragment key={index}>
          <Text testID="search-match" color="text" style={styles.match}>
            {text.slice(start, end)}
          </Text>
          {text.slice(end, ranges[index + 1]?.start)}
        </Fragment>
      ))}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  match: { backgroundColor: colors.highlight },
}));
