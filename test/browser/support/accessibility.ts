import assert from "node:assert/strict";
import { join } from "node:path";
import axe from "axe-core";
import type { Page } from "playwright-core";
import { PHONE_VIEWPORT, WIDE_VIEWPORT } from "./browser-suite.ts";

const TRANSITION_DURATION_MS = 400;

const APPEARANCES = [
  { viewport: PHONE_VIEWPORT, colorScheme: "dark" },
  { viewport: WIDE_VIEWPORT, colorScheme: "dark" },
  { viewport: WIDE_VIEWPORT, colorScheme: "light" },
  { viewport: PHONE_VIEWPORT, colorScheme: "light" },
] as const;

async function findSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await page.evaluate<axe.AxeResults>(
    "axe.run({ resultTypes: ['violations'] })",
  );
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`),
    );
}

/**
 * Runs axe on the current screen in both themes and both widths. With SCREENSHOT_DIRECTORY set,
 * it also saves `<screenName>-<width>-<theme>.png` there.
 */
export async function assertAccessible(page: Page, screenName: string): Promise<void> {
  const originalViewport = page.viewportSize() ?? PHONE_VIEWPORT;
  await page.evaluate(axe.source);
  for (const { viewport, colorScheme } of APPEARANCES) {
    await page.setViewportSize(viewport);
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(TRANSITION_DURATION_MS);
    const appearanceName = `${screenName}-${viewport.width}-${colorScheme}`;
    if (process.env.SCREENSHOT_DIRECTORY) {
      await page.screenshot({
        path: join(process.env.SCREENSHOT_DIRECTORY, `${appearanceName}.png`),
      });
    }
    assert.deepEqual(
      { [appearanceName]: await findSeriousViolations(page) },
      { [appearanceName]: [] },
    );
  }
  await page.setViewportSize(originalViewport);
}
