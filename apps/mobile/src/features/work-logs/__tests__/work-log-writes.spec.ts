import { toWorkLogValues } from "../work-log-values";
import { buildCreateWorkLogWrite, buildMergeWorkLogWrite } from "../work-log-writes";

// In Bangkok, this event starts on 24 August.
const EVENT = {
  id: "event",
  title: "Site survey",
  customerId: "acme",
  startAt: "2027-08-23T22:00:00.000Z",
};
const CONTEXT = {
  author: { id: "olivia", displayName: "Olivia" },
  timeZone: "Asia/Bangkok",
  followUps: [],
};

function listPreviews(resource, contextOverrides) {
  const input = {
    id: "log",
    event: EVENT,
    values: toWorkLogValues({ summary: "Measured" }),
    writtenAt: "2027-08-24T09:00:00.000Z",
  };
  const { previews } = buildCreateWorkLogWrite(input, { ...CONTEXT, ...contextOverrides });
  return previews.filter((preview) => preview.resource === resource);
}

function getMergedBody(storedFields, addedFields) {
  const storedLog = { id: "log", updatedAt: "stored-version", ...storedFields };
  return buildMergeWorkLogWrite(storedLog, toWorkLogValues(addedFields), CONTEXT).body;
}

test("a queued log advances the customer's last visit to the event's start", () => {
  const [{ fields }] = listPreviews("customer", { lastVisitAt: "2027-08-01T00:00:00.000Z" });
  expect(fields.lastVisitAt).toBe(EVENT.startAt);
});

test("a queued log does not move a later last visit back", () => {
  expect(listPreviews("customer", { lastVisitAt: "2027-08-24T05:00:00.000Z" })).toEqual([]);
});

test("a queued log completes the follow-ups that are due or that scheduled its event", () => {
  const followUps = [
    { id: "due", customerId: "acme", dueOn: "2027-08-24" },
    { id: "upcoming", customerId: "acme", dueOn: "2027-08-25" },
    { id: "other-customer", customerId: "bergmann", dueOn: "2027-08-01" },
    { id: "scheduled", customerId: null, dueOn: "2027-09-01", scheduledEventId: EVENT.id },
  ];
  expect(listPreviews("followUp", { followUps }).map(({ recordId }) => recordId)).toEqual([
    "due",
    "scheduled",
  ]);
});

test("a merge keeps both texts and the earlier date", () => {
  const stored = {
    summary: "Tablet",
    outcome: "Agreed",
    nextStep: "Call",
    nextStepAt: "2027-09-05",
  };
  expect(
    getMergedBody(stored, { summary: "Phone", nextStep: "Quote", nextStepAt: "2027-09-01" }),
  ).toEqual({
    summary: "Tablet\n\nPhone",
    outcome: "Agreed",
    nextStep: "Call; Quote",
    nextStepAt: "2027-09-01",
    updatedAt: "stored-version",
  });
});

test("a merge does not repeat text that the added log continues", () => {
  expect(getMergedBody({ summary: "Met Dana" }, { summary: "Met Dana and Lee" }).summary).toBe(
    "Met Dana and Lee",
  );
});
