import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../theme';
import { Overlay, type OverlayProps } from './Overlay';
import { Scrim } from './Scrim';
import { Text } from './Text';

export interface DialogProps extends Omit<OverlayProps, 'label' | 'children'> {
  title: string;
  message?: string;
  /** Buttons, the main one last. */
  actions?: ReactNode;
  /** Pass false where a stray press must not close the dialog. */
  isScrimPressable?: boolean;
  children?: ReactNode;
}

/** A small centred dialog; for a question or one line of text, prefer `useDialogs`. */
export function Dialog({
  title,
  message,
  actions,
  isScrimPressable = true,
  children,
  ...overlayProps
}: DialogProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Overlay label={title} {...overlayProps}>
      <Scrim onPress={isScrimPressable ? overlayProps.onClose : undefined} />
      <View
        style={[
          styles.frame,
          { marginTop: insets.top, marginBottom: insets.bottom },
        ]}
      >
        <View onAccessibilityEscape={overlayProps.onClose} style={styles.panel}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            contentContainerStyle={styles.content}
          >
            <Text role="heading" variant="heading">
              {title}
            </Text>
            {message ? <Text color="secondary">{message}</Text> : null}
            {children}
          </ScrollView>
          {actions ? <View style={styles.actions}>{actions}</View> : null}
        </View>
      </View>
    </Overlay>
  );
}

const useStyles = createThemedStyles(({ colors, radii, shadows, spacing }) => ({
  frame: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xl,
    pointerEvents: 'box-none',
  },
  panel: {
    width: '100%',
    maxWidth: 400,
    maxHeight: '100%',
    paddingBottom: spacing.sm,
    borderRadius: radii.xl,
    backgroundColor: colors.card,
    boxShadow: shadows.overlay,
  },
  content: { gap: spacing.md, padding: spacing.xl, paddingBottom: spacing.lg },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
}));
