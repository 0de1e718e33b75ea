import { createContext, useContext } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';
import {
  useTheme,
  type ColorName,
  type FontWeight,
  type TextVariant,
} from '../../theme';

const IsNestedContext = createContext(false);
const TABULAR_STYLE: TextStyle = { fontVariant: ['tabular-nums'] };

export interface TextProps extends NativeTextProps {
  /** display 32, title 24, heading 20, bodyLarge 16, body 15 (default), bodySmall 14, caption 12. */
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  align?: 'left' | 'center' | 'right';
  /** Gives all digits the same width. */
  isTabular?: boolean;
}

/** Themed text; a nested Text inherits the variant and colour that it does not set. */
export function Text({
  variant,
  color,
  weight,
  align,
  isTabular,
  style,
  ...textProps
}: TextProps) {
  const { typography, colors, fontWeights } = useTheme();
  const isNested = useContext(IsNestedContext);
  const variantName = variant ?? (isNested ? undefined : 'body');
  const colorName = color ?? (isNested ? undefined : 'text');
  const element = (
    <NativeText
      {...textProps}
      style={[
        variantName && typography[variantName],
        colorName && { color: colors[colorName] },
        weight && { fontWeight: fontWeights[weight] },
        align && { textAlign: align },
        isTabular && TABULAR_STYLE,
        style,
      ]}
    />
  );
  return <IsNestedContext value>{element}</IsNestedContext>;
}
