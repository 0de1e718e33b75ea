import type { Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { createThemedStyles, useTheme } from '../../theme';

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A themed TextInput without a frame or visible label; give it an aria-label. */
export function Input({ style, ...inputProps }: InputProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <TextInput
      placeholderTextColor={colors.muted}
      cursorColor={colors.accent}
      {...inputProps}
      style={[styles.input, style]}
    />
  );
}

const useStyles = createThemedStyles(({ colors, sizes, typography }) => ({
  input: {
    minWidth: 0,
    minHeight: sizes.touchTarget,
    padding: 0,
    color: colors.text,
    fontSize: typography.bodyLarge.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
