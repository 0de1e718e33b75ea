import clamp from 'lodash/clamp';

const WINDOW_MARGIN = 12;
const ANCHOR_GAP = 4;
/** A popover opens downwards when it has this much room, even with more room above. */
const PREFERRED_HEIGHT = 360;

export interface Size {
  width: number;
  height: number;
}

export interface Rectangle extends Size {
  x: number;
  y: number;
}

export interface PopoverPosition {
  left: number;
  top?: number;
  bottom?: number;
  maxHeight: number;
}

/** Places a popover of `width` next to `anchor` and inside `container`. */
export function getPopoverPosition(
  anchor: Rectangle,
  width: number,
  container: Size,
  topInset = 0,
): PopoverPosition {
  const isInLeftHalf = anchor.x + anchor.width / 2 < container.width / 2;
  const alignedLeft =
    isInLeftHalf && anchor.width <= width
      ? anchor.x
      : anchor.x + anchor.width - width;
  const left = clamp(
    alignedLeft,
    WINDOW_MARGIN,
    container.width - width - WINDOW_MARGIN,
  );

  const top = anchor.y + anchor.height + ANCHOR_GAP;
  // The keyboard can cover the anchor, which then lies below the container.
  const bottom = Math.max(
    container.height - anchor.y + ANCHOR_GAP,
    WINDOW_MARGIN,
  );
  const heightBelow = container.height - top - WINDOW_MARGIN;
  const heightAbove = container.height - bottom - topInset - WINDOW_MARGIN;
  return heightBelow >= Math.min(PREFERRED_HEIGHT, heightAbove)
    ? { left, top, maxHeight: heightBelow }
    : { left, bottom, maxHeight: heightAbove };
}
