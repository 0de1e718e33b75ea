import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { FieldError, IconButton, Input, InputProps } from '../../components/ui';
import type { MethodContent } from '../../domain/method';
import { createThemedStyles } from '../../theme';
import { AddressFields } from './AddressFields';
import { MethodLabelButton } from './MethodLabelButton';

const INPUT_PROPS_BY_KIND = {
  phone: { inputMode: 'tel', placeholder: 'Phone number' },
  email: { inputMode: 'email', placeholder: 'name@example.com' },
  url: { inputMode: 'url', placeholder: 'example.com' },
} satisfies Record<string, InputProps>;

/** The value gets a line of its own in a narrower window, measured in unscaled text, or beside a longer label. */
const MIN_INLINE_WINDOW_WIDTH = 330;
const MAX_INLINE_LABEL_LENGTH = 9;

interface MethodRowProps {
  method: MethodContent;
  /** The accessible name of the row, such as "Phone 2". */
  name: string;
  shouldAutoFocus: boolean;
  error: string | undefined;
  /** Until Save has been refused, `error` is hidden while the user types. */
  wasRefused: boolean;
  onChange: (changes: Partial<MethodContent>) => void;
  onPrefer: () => void;
  onRemove: () => void;
}

export function MethodRow({
  method,
  name,
  shouldAutoFocus,
  error,
  wasRefused,
  onChange,
  onPrefer,
  onRemove,
}: MethodRowProps) {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const [isFocused, setIsFocused] = useState(false);
  const { kind, preferred } = method;
  const visibleError = wasRefused || !isFocused ? error : undefined;
  const isInline =
    width / fontScale >= MIN_INLINE_WINDOW_WIDTH &&
    method.label.length <= MAX_INLINE_LABEL_LENGTH;
  const input = kind !== 'address' && (
    <Input
      {...INPUT_PROPS_BY_KIND[kind]}
      aria-label={name}
      accessibilityHint={visibleError}
      value={method.value}
      autoFocus={shouldAutoFocus}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="off"
      onChangeText={value => onChange({ value })}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      style={isInline ? styles.inlineInput : styles.stackedInput}
    />
  );

  return (
    <>
      <View style={[styles.frame, !!visibleError && styles.invalid]}>
        <View style={styles.line}>
          <MethodLabelButton
            method={method}
            name={name}
            onChange={label => onChange({ label })}
          />
          {(isInline && input) || <View style={styles.spacer} />}
          <IconButton
            role="radio"
            aria-checked={preferred}
            icon={preferred ? 'star' : 'star-outline'}
            color={preferred ? 'warning' : 'muted'}
            label={`Prefer ${name.toLowerCase()}`}
            onPress={onPrefer}
          />
          <IconButton
            icon="close"
            iconSize={20}
            color="muted"
            label={`Remove ${name.toLowerCase()}`}
            onPress={onRemove}
          />
        </View>
        {!isInline && input}
      </View>
      {kind === 'address' && (
        <AddressFields
          address={method}
          shouldAutoFocus={shouldAutoFocus}
          onChange={onChange}
        />
      )}
      <FieldError message={visibleError} />
    </>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes }) => ({
  frame: { borderRadius: radii.lg },
  invalid: {
    outlineStyle: 'solid',
    outlineWidth: 2,
    outlineOffset: -2,
    outlineColor: colors.danger,
  },
  line: { minHeight: sizes.row, flexDirection: 'row', alignItems: 'center' },
  spacer: { flex: 1 },
  inlineInput: { flex: 1 },
  stackedInput: { paddingHorizontal: sizes.rowPadding },
}));
