import { useState, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import clamp from 'lodash/clamp';
import { Screen, type HeaderProps } from '../../components/ui';
import { PAGE_HEIGHT, PAGE_WIDTH } from '../../formats/labels/sheetLayouts';
import { createThemedStyles, useTheme } from '../../theme';

const OPTIONS_WIDTH = 372;
/** On a phone the paper takes this part of the window's height, which leaves the first rows below it in view. */
const PREVIEW_HEIGHT_FRACTION = 0.46;
const MIN_PREVIEW_HEIGHT = 330;
const MAX_PREVIEW_HEIGHT = 480;
/** The caption and the pager, less the height that the pane's side padding takes from the paper. */
const PREVIEW_CONTROLS_HEIGHT = 44;

interface LabelsFrameProps {
  header: HeaderProps;
  isWide: boolean;
  layoutPicker: ReactNode;
  options: ReactNode;
  mainAction: ReactNode;
  renderPreview(height?: number): ReactNode;
}

/** One scrolling column on a phone; the options beside a large preview in a wide window. */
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
  const [paneWidth, setPaneWidth] = useState<number>();
  if (!isWide) {
    const previewHeight = clamp(
      height * PREVIEW_HEIGHT_FRACTION,
      MIN_PREVIEW_HEIGHT,
      MAX_PREVIEW_HEIGHT,
    );
    return (
      <Screen {...header} footer={mainAction}>
        {layoutPicker}
        <View style={styles.phonePreview}>{renderPreview(previewHeight)}</View>
        {options}
      </Screen>
    );
  }
  // In a tall window the pane ends below the paper.
  const maxHeight =
    paneWidth &&
    (paneWidth * PAGE_HEIGHT) / PAGE_WIDTH + PREVIEW_CONTROLS_HEIGHT;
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
      <View
        style={[styles.preview, { maxHeight }]}
        onLayout={event => setPaneWidth(event.nativeEvent.layout.width)}
      >
        {renderPreview()}
      </View>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes, spacing }) => ({
  phonePreview: { marginBottom: -spacing.sm },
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
