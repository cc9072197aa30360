import type { Locator, Page } from "playwright-core";
import { waitUntil } from "../../../apps/backend/testing/wait-until.ts";
import { fillFields, findButton, pressButton, waitForNoText, waitForText } from "./actions.ts";

export const OFFLINE_BANNER_TEXT = /^Offline( ·|$)/;

export async function goOffline(page: Page): Promise<void> {
  await page.context().setOffline(true);
  await waitForText(page, OFFLINE_BANNER_TEXT);
}

export async function goOnline(page: Page): Promise<void> {
  await page.context().setOffline(false);
  await waitForNoText(page, OFFLINE_BANNER_TEXT);
}

export async function waitForStoredText(page: Page, text: string): Promise<void> {
  await waitUntil(async () =>
    (await page.evaluate(() => JSON.stringify(localStorage))).includes(text),
  );
}

/** Reconnects, and follows the banner that reports a refusal. */
export async function openRefusals(page: Page): Promise<void> {
  await goOnline(page);
  await page.getByRole("link", { name: /could not be sent/ }).click();
  await waitForText(page, "Needs attention");
}

export function findCard(page: Page, title: string): Locator {
  return page.getByRole("group", { name: title, exact: true });
}

/** Starts and ends on the event's screen. */
export async function saveWorkLog(
  page: Page,
  valuesByLabel: Record<string, string>,
): Promise<void> {
  await pressButton(page, /^(Write|Edit) work log$/);
  await fillFields(page, valuesByLabel);
  await pressButton(page, "Save");
  if ("Next-step date" in valuesByLabel) await pressButton(page, "Create event");
  await findButton(page, "Edit work log").waitFor();
}

/** Starts and ends on the customer's screen. */
export async function logVisit(page: Page, summary: string): Promise<void> {
  await pressButton(page, "Log visit");
  await fillFields(page, { Summary: summary });
  await pressButton(page, "Save");
  await findButton(page, "Save").waitFor({ state: "hidden" });
}

/** Starts on the customer list and ends on the new event's screen. */
export async function addCustomerWithEvent(
  page: Page,
  fillCustomer = async () => {},
): Promise<void> {
  await pressButton(page, "New customer");
  await fillFields(page, { Name: "Grün Straßenbau" });
  await fillCustomer();
  await pressButton(page, "Save");
  await pressButton(page, "Open");
  await pressButton(page, "Plan");
  await fillFields(page, { Title: "First call" });
  await pressButton(page, "Save");
  await pressButton(page, "Open");
}
