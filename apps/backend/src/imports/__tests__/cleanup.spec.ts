import assert from "node:assert/strict";
import { test } from "node:test";
import { buildImportForm, runImport } from "../../../testing/import-fixtures.ts";
import { startTestServer } from "../../../testing/test-server.ts";
import { ImportCleanupService } from "../import-cleanup.service.ts";

const server = await startTestServer();

/** The HTTP status of an upload, a preview and an import after a clean-up at `cleanupTime`. */
async function getStatusesAfterCleanup(cleanupTime: string) {
  server.clock.setTime("2025-03-10T09:00:00Z");
  const { manager } = await server.createCompany();
  const file = "Name\nAcme";
  const { id: uploadId } = await manager.post(
    "/imports/uploads",
    buildImportForm("customers", file),
  );
  const preview = await runImport(manager, "customers", file, { dryRun: true });
  const job = await runImport(manager, "customers", file);

  server.clock.setTime(cleanupTime);
  await server.app.get(ImportCleanupService).deleteExpiredData();
  const inspection = await manager.send("POST", "/imports/inspection", {
    kind: "customers",
    uploadId,
  });
  return {
    upload: inspection.status,
    preview: (await manager.send("GET", `/imports/${preview.id}`)).status,
    import: (await manager.send("GET", `/imports/${job.id}`)).status,
  };
}

test("the clean-up keeps uploads and previews for a day", async () => {
  assert.deepEqual(await getStatusesAfterCleanup("2025-03-11T08:00:00Z"), {
    upload: 200,
    preview: 200,
    import: 200,
  });
});

test("the clean-up deletes older uploads and previews, but no import", async () => {
  assert.deepEqual(await getStatusesAfterCleanup("2025-03-11T10:00:00Z"), {
    upload: 400,
    preview: 404,
    import: 200,
  });
});
