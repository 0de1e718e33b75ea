import { memo, useMemo } from 'react';
import { View } from 'react-native';
import { Touchable } from '../../components/ui';
import type { LabelPlan } from '../../formats/labels/LabelPlanner';
import {
  LABEL_CORNER_RADIUS,
  layOutSheet,
  PAGE_HEIGHT,
  PAGE_WIDTH,
} from '../../formats/labels/sheetLayouts';
import { TextOutliner } from '../../formats/labels/TextOutliner';
import { createThemedStyles, LIGHT_THEME } from '../../theme';
import { LabelArtwork } from './LabelArtwork';

interface SheetPreviewProps {
  plan: LabelPlan;
  startPosition: number;
  sheetIndex: number;
  /** Screen points per point of paper. */
  scale: number;
  onSelectStart(position: number): void;
}

/** One sheet as it prints. The first sheet is also the start-position grid. */
export const SheetPreview = memo(function SheetPreviewView({
  plan: { font, layout, labels },
  startPosition,
  sheetIndex,
  scale,
  onSelectStart,
}: SheetPreviewProps) {
  const styles = useStyles();
  const outliner = useMemo(() => new TextOutliner(font), [font]);
  const isFirstSheet = sheetIndex === 0;
  const slots = layOutSheet(layout, labels, startPosition, sheetIndex);
  const borderRadius = LABEL_CORNER_RADIUS * scale;
  return (
    <View
      role={isFirstSheet ? 'radiogroup' : 'list'}
      aria-label={isFirstSheet ? 'Start position' : `Sheet ${sheetIndex + 1}`}
      style={[
        styles.paper,
        { width: PAGE_WIDTH * scale, height: PAGE_HEIGHT * scale },
      ]}
    >
      {slots.map(({ position, x, y, label }) => {
        const isUsed = isFirstSheet && position < startPosition;
        const isStart = isFirstSheet && position === startPosition;
        const text = label?.lines.join(', ') ?? (isUsed ? 'used' : 'blank');
        const slotProps = {
          'aria-label': `Position ${position}: ${text}`,
          style: [
            styles.slot,
            isUsed && styles.usedSlot,
            label?.hasProblem && styles.problemSlot,
            isStart && styles.startSlot,
            {
              left: x * scale,
              top: y * scale,
              width: layout.width * scale,
              height: layout.height * scale,
              borderRadius,
            },
          ],
        };
        const content = (
          <>
            {label && (
              <LabelArtwork label={label} layout={layout} outliner={outliner} />
            )}
            <View
              style={[
                styles.outline,
                isStart && styles.startOutline,
                { borderRadius },
              ]}
            />
          </>
        );
        return isFirstSheet ? (
          <Touchable
            key={position}
            role="radio"
            aria-checked={isStart}
            feedback="opacity"
            onPress={() => onSelectStart(position)}
            {...slotProps}
          >
            {content}
          </Touchable>
        ) : (
          <View key={position} accessible role="listitem" {...slotProps}>
            {content}
          </View>
        );
      })}
    </View>
  );
});

// The paper is white in both themes, so its marks take the light theme's colors.
const useStyles = createThemedStyles(({ colors, shadows, sizes }) => ({
  paper: { backgroundColor: colors.paper, boxShadow: shadows.raised },
  slot: { position: 'absolute' },
  usedSlot: { backgroundColor: colors.paperShade },
  problemSlot: { backgroundColor: LIGHT_THEME.colors.warningTint },
  startSlot: { zIndex: 1 },
  // The outline is a separate layer, because a border would move the text.
  outline: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    bottom: -sizes.hairline,
    borderWidth: sizes.hairline,
    borderColor: colors.paperBorder,
    pointerEvents: 'none',
  },
  startOutline: { borderWidth: 2, borderColor: LIGHT_THEME.colors.accent },
}));
