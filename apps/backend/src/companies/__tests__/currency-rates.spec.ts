import assert from "node:assert/strict";
import { test } from "node:test";
import { createCustomer } from "../../../testing/customer-fixtures.ts";
import { startTestServer } from "../../../testing/test-server.ts";

const EURO_RATE_PATH = "/company/rates/EUR";

const server = await startTestServer();

async function createEuroCompany() {
  const { admin, owner } = await server.createCompany();
  await admin.put(EURO_RATE_PATH, { rate: "1.10" });
  const { id: customerId } = await createCustomer(owner);
  const newOpportunity = {
    customerId,
    title: "Tiles",
    amount: "500",
    currency: "EUR",
    expectedClose: "2027-03-01",
  };
  return { admin, owner, newOpportunity, stages: await owner.getAllItems("/stages") };
}

function sendMove(user, { id, updatedAt }, stage) {
  return user.send("POST", `/opportunities/${id}/move`, {
    stageId: stage.id,
    updatedAt,
    reason: "Reopened",
  });
}

test("a rate is stored exactly and shown to everyone", async () => {
  const { admin, owner } = await server.createCompany();
  await admin.put("/company/rates/vnd", { rate: "0.0000393701" });
  const [{ currency, rate }] = (await owner.get("/company")).rates;
  assert.deepEqual([currency, rate], ["VND", "0.0000393701"]);
});

test("a rate outside its range or precision is refused", async () => {
  const { admin } = await server.createCompany();
  for (const rate of ["0", "-1", "1000000000", "0.00000000001", "NaN", "1,1", null]) {
    const { body } = await admin.send("PUT", EURO_RATE_PATH, { rate });
    assert.match(body.fields.rate, /^Rate /);
  }
});

test("the company's own currency and an unknown one take no rate", async () => {
  const { admin } = await server.createCompany();
  for (const currency of ["USD", "ABC", "EURO"]) {
    const { body } = await admin.send("PUT", `/company/rates/${currency}`, { rate: "2" });
    assert.deepEqual(Object.keys(body.fields), ["currency"]);
  }
});

test("a stale rate edit answers 409", async () => {
  const { admin } = await server.createCompany();
  const { updatedAt } = await admin.put(EURO_RATE_PATH, { rate: "1.1" });
  await admin.put(EURO_RATE_PATH, { rate: "1.2", updatedAt });
  assert.equal((await admin.send("PUT", EURO_RATE_PATH, { rate: "1.3", updatedAt })).status, 409);
});

test("a rate in use by an open opportunity cannot be removed", async () => {
  const { admin, owner, newOpportunity } = await createEuroCompany();
  await owner.post("/opportunities", newOpportunity);
  const { body } = await admin.send("DELETE", EURO_RATE_PATH);
  assert.equal(body.message, "1 open opportunity is in EUR, so its rate cannot be removed");
  assert.equal((await admin.get("/company")).rates.length, 1);
});

test("a closed opportunity cannot reopen once its rate is removed", async () => {
  const { admin, owner, newOpportunity, stages } = await createEuroCompany();
  const opportunity = await owner.post("/opportunities", newOpportunity);
  const won = await sendMove(
    owner,
    opportunity,
    stages.find(({ kind }) => kind === "won"),
  );
  await admin.delete(EURO_RATE_PATH);
  assert.match((await sendMove(owner, won.body, stages[0])).body.message, /no rate for EUR/);
});

test("of a removal and a racing new opportunity, exactly one succeeds", async () => {
  const { admin, owner, newOpportunity } = await createEuroCompany();
  for (const currency of ["AUD", "CAD", "CHF", "CNY", "GBP", "JPY", "NOK", "SEK"]) {
    await admin.put(`/company/rates/${currency}`, { rate: "1.5" });
    const responses = await Promise.all([
      owner.send("POST", "/opportunities", { ...newOpportunity, currency }),
      admin.send("DELETE", `/company/rates/${currency}`),
    ]);
    assert.match(responses.map(({ status }) => status).join(), /^(201,400|400,204)$/);
  }
});
