import assert from "node:assert/strict";
import { after, test } from "node:test";
import { launchChromium } from "../browser/support/chromium.ts";
import { createCompany, createMigratedCluster, ServerProcess } from "../ops/support/deployment.ts";

const cluster = await createMigratedCluster();
const server = await ServerProcess.create(cluster.ownerUrl);
const login = await createCompany(cluster, "acme");
const browser = await launchChromium();
after(() => browser.close());

test("the production web app signs in and opens its socket under the content policy", async () => {
  const page = await browser.newPage();
  const errors: string[] = [];
  page.on("pageerror", (error) => errors.push(error.message));
  page.on("console", (message) => message.type() === "error" && errors.push(message.text()));

  await page.goto(server.url);
  await page.getByLabel("Company code").fill(login.companyCode);
  await page.getByLabel("Account").fill(login.account);
  await page.getByLabel("Password", { exact: true }).fill(login.password);
  await Promise.all([
    page.waitForEvent("websocket").then((socket) => socket.waitForEvent("framereceived")),
    page.getByRole("button", { name: "Sign in" }).click(),
  ]);
  await page.getByText("Customers", { exact: true }).first().click();
  await page.getByText("No customers yet").waitFor();
  assert.deepEqual(errors, []);
});
