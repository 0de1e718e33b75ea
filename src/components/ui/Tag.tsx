import {
  createThemedStyles,
  getTintByIndex,
  getTintByKey,
  NEUTRAL_TINT_INDEX,
  useTheme,
} from '../../theme';
import { Text, type TextProps } from './Text';

export interface TagProps {
  label: TextProps['children'];
  /** Picks the tint by position. Without it and `tintKey`, the tag is grey. */
  tintIndex?: number;
  /** Picks a stable tint from a string such as an id. */
  tintKey?: string;
  style?: TextProps['style'];
}

/** A small tinted label for a choice or a group; place it in a row. */
export function Tag({
  label,
  tintIndex = NEUTRAL_TINT_INDEX,
  tintKey,
  style,
}: TagProps) {
  const styles = useStyles();
  const theme = useTheme();
  const tint =
    tintKey === undefined
      ? getTintByIndex(theme, tintIndex)
      : getTintByKey(theme, tintKey);
  return (
    <Text
      variant="caption"
      weight="semibold"
      numberOfLines={1}
      style={[
        styles.tag,
        { color: tint.text, backgroundColor: tint.fill },
        style,
      ]}
    >
      {label}
    </Text>
  );
}

const useStyles = createThemedStyles(({ radii, spacing }) => ({
  tag: {
    flexShrink: 1,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.sm,
  },
}));
