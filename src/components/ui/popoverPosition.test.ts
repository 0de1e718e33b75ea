import { getPopoverPosition } from './popoverPosition';

const WINDOW = { width: 1000, height: 800 };

function getPosition(x: number, y: number, container = WINDOW) {
  return getPopoverPosition({ x, y, width: 44, height: 44 }, 280, container);
}

test('a popover opens below an anchor at the top', () => {
  expect(getPosition(100, 20)).toEqual({ left: 100, top: 68, maxHeight: 720 });
});

test('a popover opens above an anchor at the bottom', () => {
  expect(getPosition(100, 740)).toEqual({
    left: 100,
    bottom: 64,
    maxHeight: 724,
  });
});

test('a popover stays inside the right edge', () => {
  expect(getPosition(956, 20).left).toBe(708);
});

test('a popover stays above a keyboard that covers its anchor', () => {
  expect(getPosition(100, 740, { ...WINDOW, height: 400 }).bottom).toBe(12);
});
