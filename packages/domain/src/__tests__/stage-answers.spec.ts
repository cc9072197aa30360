import assert from "node:assert/strict";
import { test } from "node:test";
import { collectAnswers, validateAnswer, validateAnswers } from "../stage-answers.ts";

const buildQuestion = (type, required = true) => ({
  id: type,
  label: "Q",
  type,
  options: ["Yes", "No"],
  required,
});
const NUMBER_ERROR = "Q must be a number with at most 15 digits and 6 decimals";

for (const [type, value, expected] of [
  ["text", " \n", "Q is required"],
  ["text", 5, "Q must be text"],
  ["number", 0, undefined],
  ["number", "-12.5", undefined],
  ["number", "", "Q is required"],
  ["number", "twelve", NUMBER_ERROR],
  ["number", [1], NUMBER_ERROR],
  ["date", "2027-02-30", "Q is not a valid date"],
  ["choice", "Yes", undefined],
  ["choice", "Maybe", "Q must be one of its choices"],
  ["checkbox", true, undefined],
  ["checkbox", false, "Q must be ticked"],
]) {
  test(`a required ${type} answer of ${JSON.stringify(value)} is ${expected ? "refused" : "accepted"}`, () => {
    assert.equal(validateAnswer(buildQuestion(type), value), expected);
  });
}

test("an answer to an unknown field is refused", () => {
  assert.deepEqual(Object.keys(validateAnswers([], { removedId: "Typed text" })), ["answers"]);
});

test("collected answers keep 0 and false, and omit blanks", () => {
  const questions = ["text", "number", "checkbox"].map((type) => buildQuestion(type, false));
  assert.deepEqual(collectAnswers(questions, { text: " ", number: 0, checkbox: false }), {
    number: 0,
    checkbox: false,
  });
});
