import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import clamp from 'lodash/clamp';
import { Screen, type HeaderProps } from '../../components/ui';
import { createThemedStyles, useTheme } from '../../theme';

const OPTIONS_WIDTH = 372;
/** In one column the paper takes this part of the window's height, which leaves the first rows below it in view. */
const PREVIEW_HEIGHT_FRACTION = 0.46;
/** In a tall window the paper takes all but this height. */
const CONTROLS_HEIGHT = 560;
const MIN_PREVIEW_HEIGHT = 330;
const MAX_PREVIEW_HEIGHT = 720;

interface LabelsFrameProps {
  header: HeaderProps;
  isWide: boolean;
  layoutPicker: ReactNode;
  options: ReactNode;
  mainAction: ReactNode;
  renderPreview(height?: number): ReactNode;
}

/** One scrolling column on a phone or an upright tablet; the options beside a large preview in a wide window. */
export function LabelsFrame({
  header,
  isWide,
  layoutPicker,
  options,
  mainAction,
  renderPreview,
}: LabelsFrameProps) {
  const styles = useStyles();
  const { spacing } = useTheme();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  if (!isWide) {
    const previewHeight = clamp(
      Math.max(height * PREVIEW_HEIGHT_FRACTION, height - CONTROLS_HEIGHT),
      MIN_PREVIEW_HEIGHT,
      MAX_PREVIEW_HEIGHT,
    );
    return (
      <Screen {...header} maxWidth={620} footer={mainAction}>
        {layoutPicker}
        <View style={styles.stackedPreview}>
          {renderPreview(previewHeight)}
        </View>
        {options}
      </Screen>
    );
  }
  return (
    <Screen
      {...header}
      body="plain"
      maxWidth={1280}
      contentStyle={[
        styles.columns,
        { paddingBottom: insets.bottom + spacing.lg },
      ]}
    >
      <ScrollView
        style={styles.options}
        contentContainerStyle={styles.sections}
      >
        {layoutPicker}
        {options}
        {mainAction}
      </ScrollView>
      <View style={styles.preview}>{renderPreview()}</View>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes, spacing }) => ({
  stackedPreview: { marginBottom: -spacing.sm },
  columns: {
    flexDirection: 'row',
    gap: spacing.lg,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.lg,
  },
  options: { flexGrow: 0, width: OPTIONS_WIDTH, maxWidth: '42%' },
  sections: { gap: spacing.md },
  preview: {
    flex: 1,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radii.xl,
    borderWidth: sizes.hairline,
    borderColor: colors.border,
    backgroundColor: colors.bar,
  },
}));
