import type { Locator, Page } from "playwright-core";
import { findText } from "./actions.ts";

type Point = { x: number; y: number };

export function findColumn(page: Page, name: string): Locator {
  return page.getByRole("region", { name, exact: true });
}

export function findDropZone(page: Page, name: string): Locator {
  return page.getByRole("group", { name: `Drop on ${name}` });
}

export async function getCenter(locator: Locator): Promise<Point> {
  const { x, y, width, height } = (await locator.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

/** Presses the card with the mouse and holds it until the drag starts. */
export async function startDrag(page: Page, title: string): Promise<void> {
  await findText(page, title).hover();
  await page.mouse.down();
  await findDropZone(page, "Won").waitFor();
}

export async function dragCard(page: Page, title: string, target: Locator): Promise<void> {
  await startDrag(page, title);
  const { x, y } = await getCenter(target);
  await page.mouse.move(x, y, { steps: 10 });
  await page.mouse.up();
}

/**
 * Real touch input, since Playwright's own touchscreen can only tap. The finger moves at once, or
 * after `waitBeforeMoving` resolves.
 */
export async function swipeFrom(
  origin: Locator,
  distance: Point,
  waitBeforeMoving?: () => Promise<void>,
): Promise<void> {
  const page = origin.page();
  await origin.tap({ trial: true });
  const start = await getCenter(origin);
  const session = await page.context().newCDPSession(page);
  const sendTouch = (type: "touchStart" | "touchMove" | "touchEnd", touchPoints: Point[]) =>
    session.send("Input.dispatchTouchEvent", { type, touchPoints });

  // Awaiting this reply before the first move would be a long press on a slow machine.
  const startReply = sendTouch("touchStart", [start]);
  await waitBeforeMoving?.();
  for (const fraction of [0.25, 0.5, 0.75, 0.9, 1]) {
    await sendTouch("touchMove", [
      { x: start.x + distance.x * fraction, y: start.y + distance.y * fraction },
    ]);
  }
  await Promise.all([startReply, sendTouch("touchEnd", [])]);
}
