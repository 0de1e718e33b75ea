import { useState } from 'react';
import { View } from 'react-native';
import { useLocale } from '../../context/ServicesContext';
import { validateCustomValue } from '../../domain/contactValidation';
import type { CustomValue } from '../../domain/customField';
import { formatNumber, Locale, parseNumber } from '../../domain/locale';
import { isBlank } from '../../domain/text';
import { createThemedStyles } from '../../theme';
import { FieldError, IconButton, Input, Text } from '../ui';
import type { CustomValueInputProps } from './CustomValueInputProps';

function parseEntry(text: string, locale: Locale): CustomValue | null {
  return isBlank(text) ? null : parseNumber(text, locale) ?? text;
}

/** Formats without grouping separators, which an edit of the digits would misplace. */
function formatEntry(value: CustomValue | null, locale: Locale): string {
  return typeof value === 'number'
    ? formatNumber(value, { ...locale, groupingSeparator: '' })
    : String(value ?? '');
}

export function NumberInput({
  field,
  value,
  onChange,
  error,
}: CustomValueInputProps) {
  const styles = useStyles();
  const locale = useLocale();
  const [typedText, setTypedText] = useState('');
  const [isFocused, setIsFocused] = useState(false);
  // "1." and "1.50" stay as typed for as long as they stand for `value`.
  const text =
    parseEntry(typedText, locale) === value
      ? typedText
      : formatEntry(value, locale);
  const message =
    error ?? (isFocused ? null : validateCustomValue(field, value, locale));

  function changeText(newText: string) {
    setTypedText(newText);
    onChange(parseEntry(newText, locale));
  }

  return (
    <View>
      <View style={styles.row}>
        <Text
          aria-hidden
          color={message ? 'danger' : 'muted'}
          style={styles.name}
        >
          {field.name}
        </Text>
        <Input
          aria-label={field.name}
          accessibilityHint={message ?? undefined}
          value={text}
          placeholder="Add number"
          inputMode="decimal"
          onChangeText={changeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.input}
        />
        {/* The decimal keypad of iOS has no minus key. */}
        <IconButton
          icon="plus-minus-variant"
          iconSize={20}
          color="muted"
          label="Change sign"
          accessibilityHint={field.name}
          onPress={() =>
            changeText(text.startsWith('-') ? text.slice(1) : `-${text}`)
          }
        />
      </View>
      <FieldError message={message} />
    </View>
  );
}

const useStyles = createThemedStyles(({ sizes, spacing, typography }) => ({
  row: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: sizes.rowPadding,
    paddingRight: spacing.xs,
  },
  name: { maxWidth: '50%', paddingVertical: spacing.sm },
  input: { flex: 1, textAlign: 'right', fontSize: typography.body.fontSize },
}));
