import times from 'lodash/times';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { FieldError, Input, Text } from '../../components/ui';
import { createThemedStyles } from '../../theme';
import { CODE_LENGTH, parseCodeInput } from './codeText';

interface CodeInputProps {
  code: string;
  error: string | null;
  onChange(code: string): void;
  onSubmit(): void;
}

/** One box per digit, under a single invisible input, so that autofill, paste and screen readers see one field. */
export function CodeInput({ code, error, onChange, onSubmit }: CodeInputProps) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(code.length, CODE_LENGTH - 1) : -1;
  return (
    <View style={styles.container}>
      <View>
        <View aria-hidden style={styles.boxes}>
          {times(CODE_LENGTH, index => (
            <View
              key={index}
              style={[
                styles.box,
                index === activeIndex && styles.activeBox,
                error !== null && styles.invalidBox,
              ]}
            >
              <Text variant="title" isTabular maxFontSizeMultiplier={1.5}>
                {code[index]}
              </Text>
            </View>
          ))}
        </View>
        <Input
          aria-label="Sign-in code"
          accessibilityHint={error ?? undefined}
          value={code}
          inputMode="numeric"
          autoComplete="one-time-code"
          textContentType="oneTimeCode"
          autoFocus
          caretHidden
          submitBehavior="submit"
          onChangeText={text => onChange(parseCodeInput(text, code))}
          onSubmitEditing={onSubmit}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
      <FieldError message={error} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  container: { width: '100%', maxWidth: 360, alignSelf: 'center' },
  boxes: { flexDirection: 'row', gap: spacing.sm },
  box: {
    flex: 1,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.track,
    backgroundColor: colors.card,
  },
  activeBox: { borderWidth: 2, borderColor: colors.accent },
  invalidBox: { borderColor: colors.danger },
  // iOS delivers no touch to a view whose opacity is below 0.01.
  input: { opacity: 0.02, color: colors.card },
}));
