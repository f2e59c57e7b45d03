import { setTimeout as sleep } from 'node:timers/promises';
import type { Locator } from 'playwright-core';

const stepCount = 12;
const frameMs = 16;

/** Drags a finger from the center of `locator`. A mouse drag does not reach touch responders. */
export async function swipeElement(
  locator: Locator,
  offset: { x?: number; y?: number },
): Promise<void> {
  await locator.scrollIntoViewIfNeeded();
  const box = await locator.boundingBox();
  if (!box) throw new Error(`Cannot swipe ${locator}: it is not visible.`);

  const session = await locator.page().context().newCDPSession(locator.page());
  for (let stepIndex = 0; stepIndex <= stepCount; stepIndex += 1) {
    const progress = stepIndex / stepCount;
    const x = box.x + box.width / 2 + (offset.x ?? 0) * progress;
    const y = box.y + box.height / 2 + (offset.y ?? 0) * progress;
    const type = stepIndex === 0 ? 'touchStart' : 'touchMove';
    await session.send('Input.dispatchTouchEvent', { type, touchPoints: [{ x, y }] });
    await sleep(frameMs);
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}
