import assert from "node:assert/strict";
import { test } from "node:test";
import {
  createStageField,
  createStageTool,
  getStage,
} from "../../../testing/opportunity-fixtures.ts";
import { startTestServer } from "../../../testing/test-server.ts";

const server = await startTestServer();

test("fields are listed in the order that a manager sets", async () => {
  const { manager, owner } = await server.createCompany();
  const first = await createStageField(manager, "Lead", { label: "First" });
  const second = await createStageField(manager, "Lead", { label: "Second" });
  await manager.put(`/stages/${first.stageId}/fields/order`, { fieldIds: [second.id, first.id] });
  await createStageField(manager, "Lead", { label: "Third" });
  const { fields } = await getStage(owner, "Lead");
  assert.deepEqual(
    fields.map(({ label }) => label),
    ["Second", "First", "Third"],
  );
});

test("a choice field needs distinct choices", async () => {
  const { manager } = await server.createCompany();
  await assert.rejects(createStageField(manager, "Lead", { type: "choice" }), /add at least one/);
  await assert.rejects(
    createStageField(manager, "Lead", { type: "choice", options: ["Yes", " Yes"] }),
    /listed twice/,
  );
});

test("a field patch changes only what it names", async () => {
  const { manager } = await server.createCompany();
  const field = await createStageField(manager, "Lead", { type: "choice", options: ["Yes"] });
  const stored = await manager.patch(`/stages/${field.stageId}/fields/${field.id}`, {
    updatedAt: field.updatedAt,
    required: true,
  });
  assert.deepEqual(stored, { ...field, required: true, updatedAt: stored.updatedAt });
});

test("a repeated create does not revive a removed field", async () => {
  const { manager } = await server.createCompany();
  const { id, stageId } = await createStageField(manager, "Lead");
  await manager.delete(`/stages/${stageId}/fields/${id}`);
  await createStageField(manager, "Lead", { id });
  assert.deepEqual((await getStage(manager, "Lead")).fields, []);
});

test("a link tool takes only an http or https URL", async () => {
  const { manager } = await server.createCompany();
  for (const url of ["javascript:alert(1)", "ftp://example.com/a", "example.com", "https://", ""]) {
    await assert.rejects(createStageTool(manager, "Lead", { kind: "link", url }), /Web address/);
  }
  const url = "https://example.com/quote?id=1";
  assert.equal((await createStageTool(manager, "Lead", { kind: "link", url })).url, url);
});

test("a checklist that becomes a document loses its items", async () => {
  const { manager } = await server.createCompany();
  const { id, stageId, updatedAt } = await createStageTool(manager, "Lead");
  const stored = await manager.patch(`/stages/${stageId}/tools/${id}`, {
    updatedAt,
    kind: "document",
    url: "https://example.com/a.pdf",
  });
  assert.deepEqual(stored.checklistItems, []);
});
