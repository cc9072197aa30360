import assert from "node:assert/strict";
import { test } from "node:test";
import { createSampleRecords } from "../../apps/backend/testing/operations-fixtures.ts";
import { queryDatabase } from "../../apps/backend/testing/postgres-server.ts";
import { createCompany, createMigratedCluster, ServerProcess } from "./support/deployment.ts";

const cluster = await createMigratedCluster();
await queryDatabase(cluster.ownerUrl, "CREATE ROLE roundbook_server LOGIN IN ROLE roundbook_app");

test("the owner that migrated is no superuser and does not bypass row-level security", async () => {
  const roles = await queryDatabase(
    cluster.ownerUrl,
    "SELECT rolsuper, rolbypassrls FROM pg_roles WHERE rolname = current_user",
  );
  assert.deepEqual(roles, [{ rolsuper: false, rolbypassrls: false }]);
});

test("every definer function belongs to roundbook_system, pins search_path and is not public", async () => {
  const functions = await cluster.queryAsSuperuser(`
    SELECT proname, proowner = 'roundbook_system'::regrole
      AND proconfig::text LIKE '%search_path=%'
      AND NOT has_function_privilege('public', oid, 'EXECUTE') AS is_protected
    FROM pg_proc WHERE prosecdef AND pronamespace = 'public'::regnamespace`);
  assert.notEqual(functions.length, 0);
  assert.deepEqual(
    functions.filter((row) => !row.is_protected),
    [],
  );
});

// Each company creates the same records, so a leak would show as an extra result.
for (const roleName of ["postgres", "roundbook", "roundbook_server"]) {
  test(`a server that connects as ${roleName} signs in, writes and searches within one company`, async () => {
    const server = await ServerProcess.create(cluster.getUrl(roleName));
    const admin = await server.signIn(await createCompany(cluster, roleName));
    const customerId = await createSampleRecords(admin);
    for (const query of ["sort=name", "q=grun", "tag=key"]) {
      const customers = await admin.getAllItems(`/customers?${query}`);
      assert.deepEqual(
        customers.map(({ id }) => id),
        [customerId],
        query,
      );
    }
  });
}

test("the server's own role cannot become the role that reads every company", () =>
  assert.rejects(
    queryDatabase(cluster.getUrl("roundbook_server"), "SET ROLE roundbook_system"),
    /permission denied/,
  ));
