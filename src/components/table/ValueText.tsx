import { StyleSheet } from 'react-native';
import type { Field } from '../../domain/field';
import { Text, TextProps } from '../ui';
import { HighlightedText } from './HighlightedText';
import { createExcerpt } from './matchRanges';

interface ValueTextProps extends Pick<TextProps, 'role' | 'style'> {
  field: Field;
  value: string;
  /** Folded search words. */
  words: string[];
}

/** One value of `field` on one line, with its search matches highlighted. */
export function ValueText({
  field: { type },
  value,
  words,
  role,
  style,
}: ValueTextProps) {
  const hasExcerpt = type === 'notes' || type === 'multiline';
  return (
    <Text
      role={role}
      accessible={value === '' ? false : undefined}
      variant="bodySmall"
      color="secondary"
      numberOfLines={1}
      isTabular={type === 'number'}
      style={[type === 'number' ? styles.number : styles.text, style]}
    >
      <HighlightedText
        text={hasExcerpt ? createExcerpt(value, words) : value}
        words={words}
        isPhone={type === 'phone'}
      />
    </Text>
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  number: { flexGrow: 1, flexShrink: 1, textAlign: 'right' },
});
