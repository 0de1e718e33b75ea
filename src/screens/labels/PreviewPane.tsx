import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { IconButton, ProgressBar, Skeleton, Text } from '../../components/ui';
import {
  countSheets,
  PAGE_HEIGHT,
  PAGE_WIDTH,
} from '../../formats/labels/sheetLayouts';
import { createThemedStyles } from '../../theme';
import { SheetPager } from './SheetPager';
import { SheetPreview } from './SheetPreview';
import type { LabelPlanResult } from './useLabelPlan';

/** Room around the paper for its shadow. */
const PAPER_MARGIN = 6;
/** At this scale 7 pt text is legible and every label is a full-size target. */
const MIN_ZOOMED_SCALE = 1.25;
const ZOOM_FACTOR = 1.6;

interface PreviewPaneProps
  extends Pick<LabelPlanResult, 'plan' | 'draftProgress'> {
  startPosition: number;
  onSelectStart(position: number): void;
  /** The height of the paper's viewport. Without it the pane fills its parent. */
  height?: number;
}

/** The preview with its caption, paging and zoom. */
export function PreviewPane({
  plan,
  draftProgress,
  startPosition,
  onSelectStart,
  height,
}: PreviewPaneProps) {
  const styles = useStyles();
  const [viewport, setViewport] = useState({ width: 0, height: 0 });
  const [requestedIndex, setRequestedIndex] = useState(0);
  const [isZoomed, setIsZoomed] = useState(false);
  const isDraft = draftProgress !== undefined;
  const sheetCount = plan
    ? Math.max(1, countSheets(plan.layout, plan.labels.length, startPosition))
    : 1;
  const sheetIndex = isDraft ? 0 : Math.min(requestedIndex, sheetCount - 1);
  const fitScale = Math.max(
    0,
    Math.min(
      (viewport.width - 2 * PAPER_MARGIN) / PAGE_WIDTH,
      (viewport.height - 2 * PAPER_MARGIN) / PAGE_HEIGHT,
    ),
  );
  const scale = isZoomed
    ? Math.max(MIN_ZOOMED_SCALE, fitScale * ZOOM_FACTOR)
    : fitScale;
  const paper = plan ? (
    <SheetPreview
      plan={plan}
      startPosition={startPosition}
      sheetIndex={sheetIndex}
      scale={scale}
      onSelectStart={onSelectStart}
    />
  ) : (
    <View role="progressbar" aria-label="Loading">
      <Skeleton width={PAGE_WIDTH * scale} height={PAGE_HEIGHT * scale} />
    </View>
  );

  return (
    <View style={height === undefined && styles.fill}>
      <Text variant="caption" weight="medium" color="muted" align="center">
        {sheetIndex === 0
          ? `Tap the first unused label · starting at ${startPosition}`
          : 'This page needs a full sheet of labels'}
      </Text>
      <View
        style={[
          height === undefined ? styles.fill : { height },
          isZoomed ? styles.zoomedViewport : styles.centered,
        ]}
        onLayout={event => setViewport(event.nativeEvent.layout)}
      >
        {isZoomed ? (
          <ScrollView nestedScrollEnabled tabIndex={0}>
            <ScrollView
              horizontal
              tabIndex={0}
              contentContainerStyle={styles.zoomedContent}
            >
              {paper}
            </ScrollView>
          </ScrollView>
        ) : (
          paper
        )}
      </View>
      <View style={[styles.toolbar, { minWidth: PAGE_WIDTH * fitScale }]}>
        <View style={styles.spacer} />
        {isDraft ? (
          <View style={styles.progress}>
            <ProgressBar label="Checking addresses" progress={draftProgress} />
          </View>
        ) : (
          plan && (
            <SheetPager
              sheetIndex={sheetIndex}
              sheetCount={sheetCount}
              onChange={setRequestedIndex}
            />
          )
        )}
        <IconButton
          icon={isZoomed ? 'magnify-minus-outline' : 'magnify-plus-outline'}
          label={isZoomed ? 'Zoom out' : 'Zoom in'}
          isDisabled={!plan}
          onPress={() => setIsZoomed(!isZoomed)}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes, spacing }) => ({
  fill: { flex: 1 },
  centered: { alignItems: 'center', justifyContent: 'center' },
  zoomedViewport: {
    borderRadius: radii.lg,
    backgroundColor: colors.border,
    overflow: 'hidden',
  },
  zoomedContent: { flexGrow: 1, justifyContent: 'center', padding: spacing.sm },
  toolbar: {
    flexDirection: 'row',
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    maxWidth: '100%',
  },
  spacer: { width: sizes.touchTarget },
  progress: { flex: 1 },
}));
