import assert from "node:assert/strict";
import { test } from "node:test";
import { findDeletableTables } from "../deletion-order.ts";

function findDeletableNames(parentsByTable: Record<string, string[]>) {
  const tables = Object.entries(parentsByTable).map(([name, parentNames]) => ({
    name,
    parentNames,
  }));
  return findDeletableTables(tables).map(({ name }) => name);
}

test("children are deleted before their parents", () => {
  assert.deepEqual(
    findDeletableNames({ company: [], customer: ["company"], contact: ["customer"] }),
    ["contact"],
  );
});

test("the tables of a foreign key cycle are deleted together", () => {
  assert.deepEqual(findDeletableNames({ company: [], event: ["company", "log"], log: ["event"] }), [
    "event",
    "log",
  ]);
});

test("a cycle waits for a table that refers to one of its members", () => {
  assert.deepEqual(findDeletableNames({ event: ["log"], log: ["event"], visit: ["log"] }), [
    "visit",
  ]);
});
