import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface HeaderProps {
  title?: string;
  subtitle?: string;
  /** Shows the "Back" chevron. */
  onBack?: () => void;
  /** Shows "Cancel" and centres the title, as in an editor. */
  onCancel?: () => void;
  /** Replaces the back control. */
  leading?: ReactNode;
  actions?: ReactNode;
  /** Puts a 32 pt title below the bar. */
  hasLargeTitle?: boolean;
}

/** The top bar of a screen or pane; it applies no safe area. */
export function Header({
  title,
  subtitle,
  onBack,
  onCancel,
  leading,
  actions,
  hasLargeTitle,
}: HeaderProps) {
  const styles = useStyles();
  const align = onCancel ? 'center' : undefined;
  const barVariant = onCancel ? 'bodyLarge' : 'heading';
  const titles = (
    <>
      {title ? (
        <Text
          role="heading"
          variant={hasLargeTitle ? 'display' : barVariant}
          weight={onCancel ? 'medium' : 'bold'}
          align={align}
          numberOfLines={1}
          maxFontSizeMultiplier={1.5}
        >
          {title}
        </Text>
      ) : null}
      {subtitle ? (
        <Text variant="caption" color="muted" align={align} numberOfLines={2}>
          {subtitle}
        </Text>
      ) : null}
    </>
  );

  if (onCancel) {
    return (
      <View style={[styles.bar, styles.editorBar]}>
        <View style={styles.side}>
          <Touchable onPress={onCancel} style={styles.cancel}>
            <Text
              variant="bodyLarge"
              color="accent"
              maxFontSizeMultiplier={1.5}
            >
              Cancel
            </Text>
          </Touchable>
        </View>
        <View style={styles.centeredTitles}>{titles}</View>
        <View style={[styles.side, styles.trailingSide]}>{actions}</View>
      </View>
    );
  }

  const startControl =
    leading ??
    (onBack && (
      <IconButton icon="chevron-left" label="Back" onPress={onBack} />
    ));
  return (
    <View>
      <View style={styles.bar}>
        {startControl}
        <View style={[styles.titles, !startControl && styles.insetTitles]}>
          {!hasLargeTitle && titles}
        </View>
        {actions}
      </View>
      {hasLargeTitle && <View style={styles.largeTitle}>{titles}</View>}
    </View>
  );
}

const useStyles = createThemedStyles(({ radii, sizes, spacing }) => ({
  bar: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 6,
    paddingVertical: spacing.xs,
  },
  titles: { flex: 1, paddingRight: spacing.sm },
  insetTitles: { paddingLeft: sizes.rowPadding },
  centeredTitles: { flexShrink: 1, maxWidth: '46%' },
  side: {
    flexGrow: 1,
    flexBasis: 0,
    flexDirection: 'row',
    alignItems: 'center',
  },
  trailingSide: { justifyContent: 'flex-end' },
  editorBar: { paddingHorizontal: spacing.lg },
  cancel: {
    marginLeft: -10,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: 10,
    borderRadius: radii.lg,
  },
  largeTitle: { paddingHorizontal: 20, paddingBottom: spacing.sm },
}));
