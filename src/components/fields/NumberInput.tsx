import { useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import { validateCustomValue } from '../../domain/contactValidation';
import type { CustomValue } from '../../domain/customField';
import { formatNumber, Locale, parseNumber } from '../../domain/locale';
import { isBlank } from '../../domain/text';
import { IconButton, TextField } from '../ui';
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
  const { locale } = useServices().adapters;
  const [typedText, setTypedText] = useState('');
  const [isFocused, setIsFocused] = useState(false);
  // "1." and "1.50" stay as typed for as long as they stand for `value`.
  const text =
    parseEntry(typedText, locale) === value
      ? typedText
      : formatEntry(value, locale);

  function changeText(newText: string) {
    setTypedText(newText);
    onChange(parseEntry(newText, locale));
  }

  return (
    <TextField
      label={field.name}
      value={text}
      inputMode="decimal"
      error={
        error ?? (isFocused ? null : validateCustomValue(field, value, locale))
      }
      onChangeText={changeText}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      trailing={
        // The decimal keypad of iOS has no minus key.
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
      }
    />
  );
}
