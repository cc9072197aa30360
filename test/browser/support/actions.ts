import type { Locator, Page } from "playwright-core";
import { TEST_PASSWORD, type TestUser } from "../../../apps/backend/testing/test-company.ts";

// Screens lower in the stack stay in the DOM, so every locator keeps to visible elements.

type Scope = Page | Locator;

export function findText(scope: Scope, text: string | RegExp): Locator {
  return scope.getByText(text, { exact: true }).filter({ visible: true });
}

export function findButton(scope: Scope, name: string | RegExp): Locator {
  return scope.getByRole("button", { name, exact: true });
}

export function findField(scope: Scope, label: string): Locator {
  return scope.getByLabel(label, { exact: true }).filter({ visible: true });
}

export function waitForText(scope: Scope, text: string | RegExp): Promise<void> {
  return findText(scope, text).first().waitFor();
}

export function waitForNoText(scope: Scope, text: string | RegExp): Promise<void> {
  return findText(scope, text).first().waitFor({ state: "hidden" });
}

/** Presses the last match, which is the one in the topmost sheet when several exist. */
export function pressButton(scope: Scope, name: string | RegExp): Promise<void> {
  return findButton(scope, name).last().click();
}

export function selectTab(scope: Scope, name: string): Promise<void> {
  return scope.getByRole("tab", { name, exact: true }).click();
}

export async function fillFields(
  scope: Scope,
  valuesByLabel: Record<string, string>,
): Promise<void> {
  for (const [label, value] of Object.entries(valuesByLabel))
    await findField(scope, label).last().fill(value);
}

/** Opens the Select or FilterChip called `label` and chooses an option. */
export async function selectOption(page: Page, label: string, option: string): Promise<void> {
  await pressButton(page, new RegExp(`^${label}(:|$)`));
  await page.getByRole("radio", { name: option, exact: true }).click();
}

export async function signIn(
  page: Page,
  { session }: TestUser,
  password: string = TEST_PASSWORD,
): Promise<void> {
  await fillFields(page, {
    "Company code": session.company.code,
    Account: session.user.account,
    Password: password,
  });
  await pressButton(page, "Sign in");
}
