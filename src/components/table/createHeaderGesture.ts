import { Gesture, PointerType } from 'react-native-gesture-handler';
import { clamp, withDecay } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { ColumnDrag } from './useColumnDrag';
import type { HorizontalScroll } from './useHorizontalScroll';

const LONG_PRESS_MS = 300;
/** Below Android's touch slop of 8, at which the ScrollView would take a mouse drag. */
const SWIPE_DISTANCE = 7;

interface HeaderGestureOptions {
  label: string;
  index: number;
  isPinned: boolean;
  drag: ColumnDrag;
  scroll: HorizontalScroll;
  /** Called when a drag or a swipe starts, after which the release is not a press. */
  onActivate(): void;
  onDrop(toIndex: number): void;
}

/** A long press, or any mouse drag, lifts the header. A finger that moves at once scrolls the table. */
export function createHeaderGesture({
  label,
  index,
  isPinned,
  drag: { fromIndex, toIndex, start, translation, spans, setLiftedIndex },
  scroll: { offset, requestedOffset, maxOffset },
  onActivate,
  onDrop,
}: HeaderGestureOptions) {
  const { left } = spans[index];

  function liftHeader(grabX: number) {
    'worklet';
    const headerX = isPinned ? left : left - offset.get();
    start.set({ headerX, pointerX: headerX + grabX });
    translation.set(0);
    fromIndex.set(index);
    scheduleOnRN(setLiftedIndex, index);
    scheduleOnRN(onActivate);
  }

  function dropHeader(isCompleted: boolean) {
    'worklet';
    scheduleOnRN(onDrop, isCompleted ? toIndex.get() : index);
  }

  const longPressDrag = Gesture.Pan()
    .withTestId(`move-column-${label}`)
    .activateAfterLongPress(LONG_PRESS_MS)
    .onBegin(() => requestedOffset.set(offset.get()))
    .onStart(event => liftHeader(event.x))
    .onUpdate(event => translation.set(event.translationX))
    .onEnd((_event, isCompleted) => dropHeader(isCompleted));

  const swipe = Gesture.Pan()
    .activeOffsetX([-SWIPE_DISTANCE, SWIPE_DISTANCE])
    .onStart(event => {
      if (event.pointerType === PointerType.MOUSE) {
        liftHeader(event.x);
      } else {
        scheduleOnRN(onActivate);
      }
    })
    .onChange(event => {
      if (fromIndex.get() === index) {
        translation.set(event.translationX);
      } else {
        const nextOffset = requestedOffset.get() - event.changeX;
        requestedOffset.set(clamp(nextOffset, 0, maxOffset));
      }
    })
    .onEnd((event, isCompleted) => {
      if (fromIndex.get() === index) {
        dropHeader(isCompleted);
      } else if (maxOffset > 0) {
        requestedOffset.set(
          withDecay({ velocity: -event.velocityX, clamp: [0, maxOffset] }),
        );
      }
    });

  return Gesture.Race(longPressDrag, swipe);
}
