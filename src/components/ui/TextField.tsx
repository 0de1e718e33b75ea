import { useState, type ReactNode } from 'react';
import {
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { createThemedStyles, useTheme } from '../../theme';
import { FieldError } from './FieldError';
import { Input, type InputProps } from './Input';
import { Text } from './Text';

const VERTICAL_PADDING = 8;

export interface TextFieldProps extends Omit<InputProps, 'style'> {
  label: string;
  error?: string | null;
  /** 'row' (default) belongs in a Section; 'outlined' stands alone. */
  variant?: 'row' | 'outlined';
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A text input with its label inside the frame and its error below. */
export function TextField({
  label,
  error,
  variant = 'row',
  trailing,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const styles = useStyles();
  const { typography } = useTheme();
  const { fontScale } = useWindowDimensions();
  const [isFocused, setIsFocused] = useState(false);
  // A single-line input extends under the label, so the whole frame is its touch target.
  const labelHeight =
    VERTICAL_PADDING + 2 + typography.caption.lineHeight * fontScale;
  const isOutlined = variant === 'outlined';
  return (
    <View style={style}>
      <View
        style={[
          styles.frame,
          isOutlined && styles.outlined,
          isOutlined && isFocused && styles.focused,
          !!error && styles.invalid,
        ]}
      >
        <Text
          aria-hidden
          variant="caption"
          color={isFocused && !error ? 'accent' : 'muted'}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </Text>
        <Input
          aria-label={label}
          accessibilityHint={error ?? undefined}
          {...inputProps}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            inputProps.multiline
              ? [styles.multiline, { marginTop: labelHeight }]
              : { paddingTop: labelHeight },
          ]}
        />
        {trailing}
      </View>
      <FieldError message={error} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes }) => ({
  frame: { flexDirection: 'row', alignItems: 'center', borderRadius: radii.lg },
  outlined: {
    backgroundColor: colors.card,
    outlineStyle: 'solid',
    outlineWidth: 1,
    outlineOffset: -1,
    outlineColor: colors.track,
  },
  focused: { outlineWidth: 2, outlineOffset: -2, outlineColor: colors.accent },
  invalid: {
    outlineStyle: 'solid',
    outlineWidth: 2,
    outlineOffset: -2,
    outlineColor: colors.danger,
  },
  label: {
    position: 'absolute',
    top: VERTICAL_PADDING,
    left: sizes.rowPadding,
    right: sizes.rowPadding,
    pointerEvents: 'none',
  },
  input: {
    flex: 1,
    minHeight: 53,
    paddingHorizontal: sizes.rowPadding,
    paddingBottom: VERTICAL_PADDING,
  },
  multiline: { minHeight: 80, textAlignVertical: 'top' },
}));
