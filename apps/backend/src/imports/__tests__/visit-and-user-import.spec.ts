import assert from "node:assert/strict";
import { test } from "node:test";
import { listFields, runImport, sendImport, undoImport } from "../../../testing/import-fixtures.ts";
import {
  createLoggingScenario,
  getHoursAgo,
  getRelativeDate,
} from "../../../testing/logging-scenario.ts";
import { TEST_PASSWORD } from "../../../testing/test-company.ts";
import { startTestServer } from "../../../testing/test-server.ts";
import { createWorkLog } from "../../../testing/visit-fixtures.ts";

const server = await startTestServer();

test("visits keep their authors and set the customer's last visit", async () => {
  const { manager } = await server.createCompany({ timeZone: "Europe/Berlin" });
  const file =
    "Customer,Date,Summary,Author\nAcme,2024-03-05 09:00,Demo,Olivia Owner\nAcme,2023-01-02,Intro,";
  await runImport(manager, "visits", file);
  const [{ id, lastVisitAt }] = await manager.getAllItems("/customers");
  assert.equal(lastVisitAt, "2024-03-05T08:00:00.000Z");
  assert.deepEqual(await listFields(manager, `/customers/${id}/visits`, "summary", "authorName"), [
    ["Demo", "Olivia Owner"],
    ["Intro", "Mia Manager"],
  ]);
  assert.equal((await runImport(manager, "visits", file)).unchanged, 2);
});

async function importVisitAfterFollowUp() {
  const { manager, owner, customer, event } = await createLoggingScenario(server);
  await createWorkLog(owner, event, { nextStep: "Send samples", nextStepAt: getRelativeDate(-1) });
  const job = await runImport(
    manager,
    "visits",
    `Customer,Date,Summary,Author\n${customer.name},${getHoursAgo(1)},Demo,Olivia Owner`,
  );
  return { manager, owner, job };
}

test("an imported visit completes its author's due follow-up", async () => {
  const { owner } = await importVisitAfterFollowUp();
  assert.deepEqual(await owner.getAllItems("/follow-ups?view=overdue"), []);
});

test("undoing a visit reopens the follow-up that it completed", async () => {
  const { manager, owner, job } = await importVisitAfterFollowUp();
  await undoImport(manager, job);
  assert.equal((await owner.getAllItems("/follow-ups?view=overdue")).length, 1);
});

test("a visit in the future is refused", async () => {
  const { manager } = await server.createCompany();
  const { problems } = await runImport(
    manager,
    "visits",
    "Customer,Date,Summary\nAcme,2099-01-01,Demo",
  );
  assert.deepEqual(problems, [{ row: 2, message: "A visit cannot be in the future" }]);
});

test("someone else's visit cannot be rewritten", async () => {
  const { manager } = await server.createCompany();
  const header = "ID,Customer,Date,Summary,Author\n";
  await runImport(manager, "visits", `${header}1,Acme,2024-03-05,Demo,Olivia Owner`);
  const { problems } = await runImport(manager, "visits", `${header}1,Acme,2024-03-05,Edited,`);
  assert.deepEqual(problems, [{ row: 2, message: "You may not change this visit" }]);
});

test("only an administrator imports users", async () => {
  const { manager } = await server.createCompany();
  assert.equal((await sendImport(manager, "users", "Account,Name\njo,Jo")).status, 403);
});

test("a user's manager may come later in the file", async () => {
  const { admin } = await server.createCompany();
  await runImport(admin, "users", "Account,Name,Role,Manager\nJo,Jo Berg,,li\nli,Li Wen,Manager,");
  const users = await admin.getAllItems("/users");
  const [jo, li] = ["jo", "li"].map((account) => users.find((user) => user.account === account));
  assert.deepEqual([jo.role, li.role, jo.managerId], ["sales", "manager", li.id]);
});

test("cycles and the importer's own demotion are refused", async () => {
  const { admin } = await server.createCompany();
  const result = await runImport(
    admin,
    "users",
    "Account,Name,Role,Manager\na,A,,b\nb,B,,a\nmia.manager,,,olivia.owner\nada.admin,,Manager,",
  );
  assert.deepEqual(
    result.problems.map(({ row }) => row),
    [2, 3, 4, 5],
  );
});

test("an imported user signs in only after a password reset", async () => {
  const { admin, code } = await server.createCompany();
  await runImport(admin, "users", `Account,Name,Password\njo,Jo Berg,${TEST_PASSWORD}`);
  const credentials = { companyCode: code, account: "jo", password: TEST_PASSWORD };
  assert.equal(
    (await server.anonymous.send("POST", "/auth/login", credentials)).body.code,
    "wrong_credentials",
  );
  const { id, updatedAt } = (await admin.getAllItems("/users")).find(
    ({ account }) => account === "jo",
  );
  await admin.patch(`/users/${id}`, { updatedAt, password: TEST_PASSWORD });
  assert.equal((await server.anonymous.post("/auth/login", credentials)).user.id, id);
});

test("an owner's source ID finds the imported user", async () => {
  const { admin } = await server.createCompany();
  await runImport(admin, "users", "Id,Username,Name\n005A00000000001,jo,Jo Berg");
  await runImport(admin, "customers", "Id,Name,OwnerId\n001A00000000001,Acme,005A00000000001");
  assert.deepEqual(await listFields(admin, "/customers", "ownerName"), [["Jo Berg"]]);
});
