import { memo } from 'react';
import Svg, { Path } from 'react-native-svg';
import type { FittedLabel } from '../../formats/labels/fitLabel';
import type { SheetLayout } from '../../formats/labels/sheetLayouts';
import type { TextOutliner } from '../../formats/labels/TextOutliner';
import { useTheme } from '../../theme';

interface LabelArtworkProps {
  label: FittedLabel;
  layout: SheetLayout;
  outliner: TextOutliner;
}

/** Draws the glyphs of `label` where the PDF prints them. It fills its parent. */
export const LabelArtwork = memo(function LabelArtworkView({
  label,
  layout,
  outliner,
}: LabelArtworkProps) {
  const { colors } = useTheme();
  const scale = label.fontSize / outliner.unitsPerEm;
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox={`0 0 ${layout.width} ${layout.height}`}
    >
      {label.lines.map((line, index) => {
        const baseline = label.y + index * label.lineHeight;
        return (
          <Path
            key={index}
            d={outliner.createPath(line)}
            fill={colors.ink}
            transform={`translate(${
              label.x
            } ${baseline}) scale(${scale} ${-scale})`}
          />
        );
      })}
    </Svg>
  );
});
