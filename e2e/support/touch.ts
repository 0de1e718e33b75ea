import type { Locator, Page } from '@playwright/test';

export interface Point {
  x: number;
  y: number;
}

export interface DragOptions {
  /** How long the finger rests before it moves, for a gesture that starts with a long press. */
  holdMs?: number;
  stepCount?: number;
  /** Runs at the end of the movement, while the finger is still down. */
  beforeRelease?: () => Promise<unknown>;
}

/** Resolves after the page has rendered its pending changes. */
export async function waitForFrame(page: Page): Promise<void> {
  await page.evaluate(
    () =>
      new Promise(resolve =>
        requestAnimationFrame(() => requestAnimationFrame(resolve)),
      ),
  );
}

export async function getCenter(locator: Locator): Promise<Point> {
  const box = await locator.boundingBox();
  if (!box) {
    throw new Error(`${locator} has no bounding box`);
  }
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Drags one finger from `start` to `end` with real touch events. */
export async function dragTouch(
  page: Page,
  start: Point,
  end: Point,
  { holdMs = 0, stepCount = 12, beforeRelease }: DragOptions = {},
): Promise<void> {
  const session = await page.context().newCDPSession(page);
  // Without a hold, the first move is queued at once, so a loaded machine cannot turn a swipe into a long press.
  const touchStart = session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: [start],
  });
  if (holdMs > 0) {
    await touchStart;
    // The timer runs in the page, so it fires after the page's own long-press timer.
    await page.evaluate(
      delayMs => new Promise(resolve => setTimeout(resolve, delayMs)),
      holdMs,
    );
  }
  for (let step = 1; step <= stepCount; step += 1) {
    const x = start.x + ((end.x - start.x) * step) / stepCount;
    const y = start.y + ((end.y - start.y) * step) / stepCount;
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: [{ x, y }],
    });
    await waitForFrame(page);
  }
  await touchStart;
  await beforeRelease?.();
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
  await session.detach();
}

/** Drags one finger from the center of `locator` by `offset`. */
export async function dragTouchBy(
  locator: Locator,
  offset: Partial<Point>,
  options?: DragOptions,
): Promise<void> {
  const start = await getCenter(locator);
  const end = { x: start.x + (offset.x ?? 0), y: start.y + (offset.y ?? 0) };
  await dragTouch(locator.page(), start, end, options);
}

export function pressLong(locator: Locator): Promise<void> {
  return dragTouchBy(locator, {}, { holdMs: 700, stepCount: 0 });
}
