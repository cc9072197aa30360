import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";
import { join } from "node:path";
import { test } from "node:test";
import {
  countCompanyRows,
  createSampleRecords,
} from "../../apps/backend/testing/operations-fixtures.ts";
import { connectTestSocket } from "../../apps/backend/testing/test-socket.ts";
import { waitUntil } from "../../apps/backend/testing/wait-until.ts";
import {
  createCompany,
  createMigratedCluster,
  ServerProcess,
  spawnEntryPoint,
} from "./support/deployment.ts";
import { createTemporaryDirectory } from "./support/processes.ts";

const cluster = await createMigratedCluster();
const server = await ServerProcess.create(cluster.ownerUrl);
const acmeAdmin = await server.signIn(await createCompany(cluster, "acme"));
await createSampleRecords(acmeAdmin);

function spawnOperator(commandLine: string, input?: string) {
  return spawnEntryPoint(
    "operator",
    { DATABASE_URL: cluster.ownerUrl },
    commandLine.split(" "),
    input,
  );
}

test("create-company applies its options and adds the default stages", async () => {
  const password = `${randomUUID()} ü`;
  await spawnOperator(
    "create-company --code Nord --name Nordbau --admin Greta --currency EUR --time-zone Europe/Berlin",
    password,
  ).readOutput();
  const admin = await server.signIn({ companyCode: "nord", account: "greta", password });
  const { user, company } = await admin.get("/auth/session");
  assert.deepEqual(
    [user.role, company.name, company.currency, company.timeZone],
    ["admin", "Nordbau", "EUR", "Europe/Berlin"],
  );
  assert.equal((await admin.get("/stages")).items.length, 6);
});

for (const [commandLine, input, expectedMessage] of [
  ["create-company --code ACME --name N --admin a", randomUUID(), /already in use/],
  ["create-company --code c --name N --admin a", "short", /at least 10 characters/],
  ["create-company --code c --name N --admin a --time-zone Mars/Base", randomUUID(), /time zone/i],
  ["create-company --code c --name N", "", /Missing --admin/],
  ["set-subscription --code acme --status paused", "", /must be one of active, suspended, expired/],
  ["set-subscription --code unknown --status active", "", /No company has the code "unknown"/],
] as const) {
  test(`"${commandLine}" fails in one line`, async () => {
    const { exitCode, stderr } = await spawnOperator(commandLine, input).result;
    assert.equal(exitCode, 1);
    assert.match(stderr, /^.+\n$/);
    assert.match(stderr, expectedMessage);
  });
}

test("set-subscription applies to a running server's requests and sockets", async (context) => {
  const { socket } = await connectTestSocket(context, acmeAdmin);
  await spawnOperator("set-subscription --code acme --status suspended").readOutput();
  assert.equal((await acmeAdmin.send("GET", "/users")).body.code, "subscription_inactive");
  await waitUntil(() => socket.disconnected);

  await spawnOperator("set-subscription --code acme --status active").readOutput();
  assert.equal((await acmeAdmin.send("GET", "/users")).status, 200);
});

test("list-companies prints a tab-separated row for each company", async () => {
  assert.match(
    await spawnOperator("list-companies").readOutput(),
    /^acme\tactive\t1\t1\tadmin\t[\w-]{36}\tTest Supply$/m,
  );
});

test("reset-admin lets a throttled administrator in with a temporary password", async () => {
  const login = { ...(await createCompany(cluster, "locked")), password: randomUUID() };
  await waitUntil(
    async () => (await server.anonymous.send("POST", "/auth/login", login)).status === 429,
  );
  await spawnOperator(
    "reset-admin --code locked --admin admin",
    `${login.password}\r\n`,
  ).readOutput();
  const { user } = await server.anonymous.post("/auth/login", login);
  assert.equal(user.mustChangePassword, true);
});

test("export-company writes only that company's rows", async () => {
  await createSampleRecords(await server.signIn(await createCompany(cluster, "exported")));
  const outputDirectory = join(createTemporaryDirectory(), "export");
  await spawnOperator(`export-company --code exported --output ${outputDirectory}`).readOutput();
  const readOnlyRow = (fileName: string) =>
    JSON.parse(readFileSync(join(outputDirectory, fileName), "utf8"));
  assert.equal(readOnlyRow("customer.jsonl").company_id, readOnlyRow("company.jsonl").id);
});

test("erase-company changes nothing without its confirmation", async () => {
  const { stderr } = await spawnOperator("erase-company --code acme", "yes\n").result;
  assert.match(stderr, /Nothing was erased/);
  assert.equal((await acmeAdmin.get("/customers")).items.length, 1);
});

test("erase-company deletes every row of one company", async () => {
  const admin = await server.signIn(await createCompany(cluster, "erased"));
  await createSampleRecords(admin);
  const { user } = await admin.get("/auth/session");
  await spawnOperator("erase-company --code erased", "erased\n").readOutput();
  assert.deepEqual(await countCompanyRows(cluster.getUrl("postgres"), user.companyId), {});
  assert.equal((await acmeAdmin.get("/customers")).items.length, 1);
});
