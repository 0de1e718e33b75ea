import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { createThemedStyles, useTheme } from '../../theme';
import {
  ScrollContainerContext,
  useScrollContainer,
} from './useScrollContainer';

/** Keeps a focused input this far above the keyboard, which clears the footer and the field's error. */
const KEYBOARD_CLEARANCE = 96;

interface ScreenScrollBodyProps {
  bottomInset: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The scrolling body of a Screen; it keeps the focused input above the keyboard. */
export function ScreenScrollBody({
  bottomInset,
  style,
  children,
}: ScreenScrollBodyProps) {
  const styles = useStyles();
  const { spacing } = useTheme();
  const scrollContainer = useScrollContainer();
  return (
    <KeyboardAwareScrollView
      ref={scrollContainer.attach}
      onScroll={scrollContainer.trackOffset}
      scrollEventThrottle={16}
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.container}
    >
      <View
        style={[
          styles.content,
          { paddingBottom: bottomInset + spacing.xl },
          style,
        ]}
      >
        <ScrollContainerContext value={scrollContainer}>
          {children}
        </ScrollContainerContext>
      </View>
    </KeyboardAwareScrollView>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  container: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.lg,
  },
}));
