import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import {
  countStatuses,
  getAccessCode,
  sendLogin,
  sendUserPatch,
  signInAgain,
} from "../../../testing/account-fixtures.ts";
import { startTestServer } from "../../../testing/test-server.ts";

const NEW_USER = {
  account: "li.wen",
  displayName: "李文",
  role: "sales",
  password: "a long password",
};

const server = await startTestServer();

test("a created user can sign in and work", async () => {
  const { admin, manager } = await server.createCompany();
  await admin.post("/users", { ...NEW_USER, managerId: manager.id });
  assert.equal(await getAccessCode(await signInAgain(admin, NEW_USER)), "ok");
});

test("a user created with a temporary password must change it", async () => {
  const { admin } = await server.createCompany();
  await admin.post("/users", { ...NEW_USER, mustChangePassword: true });
  assert.equal(await getAccessCode(await signInAgain(admin, NEW_USER)), "password_change_required");
});

test("a response never holds the password or its hash", async () => {
  const { admin } = await server.createCompany();
  assert.doesNotMatch(JSON.stringify(await admin.post("/users", NEW_USER)), /password/i);
});

test("simultaneous creates with one id make one user", async () => {
  const { admin } = await server.createCompany();
  const body = { ...NEW_USER, id: randomUUID() };
  assert.deepEqual(await countStatuses(3, () => admin.send("POST", "/users", body)), { 201: 3 });
  assert.equal((await admin.getAllItems("/users?limit=2")).length, 7);
});

test("a create that names an existing user's id answers 404", async () => {
  const { admin, owner } = await server.createCompany();
  assert.equal((await admin.send("POST", "/users", { ...NEW_USER, id: owner.id })).status, 404);
});

test("an account is unique within its company, whatever its letter case", async () => {
  const { admin, guest } = await server.createCompany();
  const account = " Olivia.OWNER ";
  const expected = { account: "This account is already in use" };
  assert.deepEqual(
    (await admin.send("POST", "/users", { ...NEW_USER, account })).body.fields,
    expected,
  );
  assert.deepEqual((await sendUserPatch(admin, guest, { account })).body.fields, expected);
});

test("a manager can neither create nor edit users", async () => {
  const { manager } = await server.createCompany();
  assert.equal((await manager.send("POST", "/users", NEW_USER)).status, 403);
  assert.equal((await sendUserPatch(manager, manager, { role: "admin" })).status, 403);
});

test("a stale edit answers 409", async () => {
  const { admin, owner } = await server.createCompany();
  const { updatedAt } = await admin.get(`/users/${owner.id}`);
  await sendUserPatch(admin, owner, { displayName: "Olivia Newname" });
  assert.equal((await sendUserPatch(admin, owner, { updatedAt, role: "admin" })).status, 409);
});

test("a new role applies from the next request", async () => {
  const { admin, manager, owner } = await server.createCompany();
  await sendUserPatch(admin, manager, { role: "sales" });
  assert.equal((await manager.get(`/users/${owner.id}`)).inTeam, false);
});

test("a team reaches any depth and keeps its leavers", async () => {
  const { admin, manager, otherManager, guest } = await server.createCompany();
  await sendUserPatch(admin, otherManager, { managerId: manager.id, active: false });
  assert.equal((await manager.get(`/users/${guest.id}`)).inTeam, true);
});

test("a user cannot report to themselves or to anyone below them", async () => {
  const { admin, manager, otherManager, guest } = await server.createCompany();
  await sendUserPatch(admin, otherManager, { managerId: manager.id });
  for (const { id } of [manager, otherManager, guest]) {
    const { body } = await sendUserPatch(admin, manager, { managerId: id });
    assert.match(body.fields.managerId, /own team/);
  }
});

test("simultaneous edits cannot close a cycle", async () => {
  const company = await server.createCompany();
  const managers = await Promise.all(
    [0, 1, 2, 3, 4].map((index) => company.addUser(`Lead ${index}`, "manager")),
  );
  const statusCounts = await countStatuses(5, (index) =>
    sendUserPatch(company.admin, managers[index], { managerId: managers[(index + 1) % 5].id }),
  );
  assert.deepEqual(statusCounts, { 200: 4, 400: 1 });
});

test("a deactivated user or another company's user cannot become a manager", async () => {
  const { admin, owner, otherManager } = await server.createCompany();
  await sendUserPatch(admin, otherManager, { active: false });
  for (const { id } of [otherManager, (await server.createCompany()).manager]) {
    const { body } = await sendUserPatch(admin, owner, { managerId: id });
    assert.deepEqual(body.fields, { managerId: "Choose an active colleague" });
  }
});

for (const changes of [{ role: "manager" }, { active: false }]) {
  test(`the last active administrator refuses ${JSON.stringify(changes)}`, async () => {
    const company = await server.createCompany();
    await sendUserPatch(company.admin, await company.addUser("Former Admin", "admin"), {
      active: false,
    });
    const { body } = await sendUserPatch(company.admin, company.admin, changes);
    assert.match(body.message, /last active administrator/);
  });
}

test("administrators who all step down at once leave one", async () => {
  const company = await server.createCompany();
  const addedAdmins = await Promise.all(
    [1, 2, 3, 4, 5].map((index) => company.addUser(`Admin ${index}`, "admin")),
  );
  const admins = [company.admin, ...addedAdmins];
  const statusCounts = await countStatuses(6, (index) =>
    sendUserPatch(admins[index], admins[index], index % 2 ? { role: "sales" } : { active: false }),
  );
  assert.deepEqual(statusCounts, { 200: 5, 400: 1 });
});

test("deactivation applies from the next request", async () => {
  const { admin, owner } = await server.createCompany();
  await sendUserPatch(admin, owner, { active: false });
  assert.equal(await getAccessCode(owner), "account_disabled");
});

test("reactivation allows a new sign-in but revives no token", async () => {
  const { admin, owner } = await server.createCompany();
  await sendUserPatch(admin, owner, { active: false });
  await sendUserPatch(admin, owner, { active: true });
  assert.equal(await getAccessCode(owner), "signed_out");
  assert.equal((await sendLogin(owner)).status, 200);
});
