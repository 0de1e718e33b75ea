import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles } from '../../theme';
import { Divider } from './Divider';
import { FieldError } from './FieldError';
import { Text } from './Text';

export interface SectionProps {
  title?: string;
  footer?: string;
  error?: string | null;
  /** Lays the children out without the card, as for a ReorderableList or SegmentedControl. */
  isPlain?: boolean;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A titled card with a hairline between its direct children. */
export function Section({
  title,
  footer,
  error,
  isPlain,
  children,
  style,
}: SectionProps) {
  const styles = useStyles();
  return (
    <View style={style}>
      {title ? (
        <Text
          role="heading"
          variant="caption"
          weight="medium"
          color="muted"
          style={styles.title}
        >
          {title}
        </Text>
      ) : null}
      {isPlain ? (
        children
      ) : (
        <View style={styles.card}>
          {Children.toArray(children).map((child, index) => (
            <Fragment key={isValidElement(child) ? child.key : index}>
              {index > 0 && <Divider />}
              {child}
            </Fragment>
          ))}
        </View>
      )}
      <FieldError message={error} />
      {footer ? (
        <Text variant="caption" color="muted" style={styles.footer}>
          {footer}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes, spacing }) => ({
  title: {
    paddingHorizontal: sizes.rowPadding,
    paddingTop: 2,
    paddingBottom: 6,
  },
  card: {
    borderRadius: radii.lg,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  footer: {
    paddingHorizontal: sizes.rowPadding,
    paddingTop: 6,
    paddingBottom: spacing.xs,
  },
}));
