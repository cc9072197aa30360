import assert from "node:assert/strict";
import type { ApiClient } from "./api-client.ts";
import { waitUntil } from "./wait-until.ts";

type FileContent = string | Uint8Array;
type ImportOptions = { mapping?: object; dryRun?: boolean; fileName?: string };

export function buildImportForm(
  kind: string,
  content: FileContent,
  { mapping, dryRun, fileName = `${kind}.csv` }: ImportOptions = {},
): FormData {
  const form = new FormData();
  form.append("kind", kind);
  if (mapping) form.append("mapping", JSON.stringify(mapping));
  if (dryRun) form.append("dryRun", "true");
  form.append("file", new Blob([Buffer.from(content)]), fileName);
  return form;
}

/** Returns the response to POST /imports, whatever its status. */
export function sendImport(
  user: ApiClient,
  kind: string,
  content: FileContent,
  options?: ImportOptions,
) {
  return user.send("POST", "/imports", buildImportForm(kind, content, options));
}

export function waitForImport(user: ApiClient, id: string, timeoutMs = 120_000) {
  return waitUntil(async () => {
    const job = await user.get(`/imports/${id}`);
    return job.status !== "running" && job.undoStatus !== "running" && job;
  }, timeoutMs);
}

/** Imports a file to its end, and returns the result. */
export async function runImport(
  user: ApiClient,
  kind: string,
  content: FileContent,
  options?: ImportOptions,
) {
  const { id } = await user.post("/imports", buildImportForm(kind, content, options));
  const job = await waitForImport(user, id);
  assert.equal(job.status, "done", job.failure);
  return job;
}

export async function undoImport(user: ApiClient, { id }: { id: string }) {
  await user.post(`/imports/${id}/undo`);
  const job = await waitForImport(user, id);
  assert.equal(job.undoStatus, "done", job.failure);
  return job;
}

export function getCounts({ created, updated, skipped }: Record<string, number>) {
  return { created, updated, skipped };
}

export function listNotes({ notes }: { notes: { message: string }[] }) {
  return notes.map(({ message }) => message);
}

/** The named fields of every item of a list, sorted, for one deepEqual. */
export async function listFields(user: ApiClient, path: string, ...fields: string[]) {
  const items = await user.getAllItems(path);
  return items.map((item) => fields.map((field) => item[field])).sort();
}

export async function downloadFile({ baseUrl, token }: ApiClient, path: string): Promise<Buffer> {
  const response = await fetch(baseUrl + path, { headers: { authorization: `Bearer ${token}` } });
  assert.equal(response.status, 200);
  return Buffer.from(await response.arrayBuffer());
}
