import assert from "node:assert/strict";
import { test } from "node:test";
import { findNextStage, getMoveDirection, validatePercentOrder } from "../stage-order.ts";
import { DEFAULT_STAGES } from "../stages.ts";

const stages = DEFAULT_STAGES.map((stage, sortOrder) => ({ ...stage, sortOrder }));
const [lead, qualified, proposal, negotiation, won, lost] = stages;

for (const [from, to, expected] of [
  [lead, proposal, "forward"],
  [proposal, qualified, "backward"],
  [lead, lost, "forward"],
  [lost, won, "forward"],
  [won, negotiation, "backward"],
] as const) {
  test(`a move from ${from.name} to ${to.name} is ${expected}`, () => {
    assert.equal(getMoveDirection(from, to), expected);
  });
}

test("Advance leads through the open stages to Won, and no further", () => {
  assert.deepEqual(
    stages.map((stage) => findNextStage(stages, stage)),
    [qualified, proposal, negotiation, won, undefined, undefined],
  );
});

test("percentages may repeat but not decrease", () => {
  assert.equal(validatePercentOrder([lead, lead, proposal]), undefined);
  assert.equal(
    validatePercentOrder([lead, proposal, qualified]),
    "Percentages cannot go down: Qualified (20%) comes after Proposal (50%)",
  );
});
