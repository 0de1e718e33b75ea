import mapValues from 'lodash/mapValues';
import { createContext, useContext } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';
import {
  createThemedStyles,
  type ColorName,
  type FontWeight,
  type TextVariant,
} from '../../theme';

const IsNestedContext = createContext(false);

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
  const styles = useStyles();
  const colorStyles = useColorStyles();
  const isNested = useContext(IsNestedContext);
  const variantName = variant ?? (isNested ? undefined : 'body');
  const colorName = color ?? (isNested ? undefined : 'text');
  const element = (
    <NativeText
      {...textProps}
      style={[
        variantName && styles[variantName],
        colorName && colorStyles[colorName],
        weight && styles[weight],
        align && { textAlign: align },
        isTabular && styles.tabular,
        style,
      ]}
    />
  );
  return <IsNestedContext value>{element}</IsNestedContext>;
}

const useStyles = createThemedStyles(({ typography, fontWeights }) => ({
  ...typography,
  ...mapValues(fontWeights, fontWeight => ({ fontWeight })),
  tabular: { fontVariant: ['tabular-nums'] },
}));

const useColorStyles = createThemedStyles(({ colors }) =>
  mapValues(colors, color => ({ color })),
);
