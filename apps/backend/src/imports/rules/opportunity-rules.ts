import { OPPORTUNITY_RULES } from "@roundbook/domain/opportunities";
import { foldText } from "@roundbook/domain/search";
import type { Caller } from "../../access/caller.ts";
import type { OpportunityRecord } from "../records/records.ts";
import { refuseRow } from "../values/row-error.ts";
import type { Row } from "../values/row.ts";
import type { KindRules } from "./kind-rules.ts";
import { readAmount, readClosedRate, readCurrency } from "./opportunity-money.ts";
import { isFuture, resolvePastTime } from "./past-time.ts";

const MISSING_LOST_REASON = "Not recorded";

/** Most CRMs keep one date, which is the real closing date once the opportunity is closed. */
function readClosedAt(row: Row, stored: OpportunityRecord | undefined, caller: Caller): string {
  const expectedClose = row.getDate("expectedClose");
  const isAlreadyDated = stored?.closedAt && stored.expectedClose === expectedClose?.date;
  const date = row.getDate("closedAt") ?? (isAlreadyDated ? undefined : expectedClose);
  if (!date)
    return stored?.closedAt ?? refuseRow("A won or lost opportunity needs its closing date");
  if (!isFuture(date, caller)) return resolvePastTime(date, stored?.closedAt, caller);
  row.notes.add("A closing date in the future counts as the day of the import");
  return stored?.closedAt ?? caller.now.toISOString();
}

export const OPPORTUNITY_IMPORT_RULES: KindRules<OpportunityRecord> = {
  noun: "opportunity",
  belongsToCustomer: true,
  signatures: {
    readRow: (row) => ({
      key: foldText(row.getText("title") ?? ""),
      details: [
        (row.getDate("expectedClose") ?? row.getDate("closedAt"))?.date,
        row.getQuantity("amount")?.decimal,
      ],
    }),
    // Last year's "Renewal" must survive the import of this year's.
    readRecord: ({ title, expectedClose, amount, closedAt }) => ({
      key: foldText(title),
      details: [expectedClose, amount],
      requiresFirstDetail: closedAt !== null,
    }),
  },
  getLabel: ({ title }) => title,
  buildValues(row, { stored, customerOwnerId }, lookups) {
    const { caller, stages, owners, users } = lookups;
    const title =
      row.getText("title", OPPORTUNITY_RULES.title) ??
      stored?.title ??
      refuseRow("Title is required");
    const stage = stages.chooseStage(row, stored?.stageId);
    const unmoved = stored?.stageId === stage.id ? stored : undefined;
    const isClosed = stage.kind !== "open";
    const closedAt = isClosed ? readClosedAt(row, unmoved, caller) : null;
    const currency = readCurrency(row, stored, lookups);
    const isReopenedForLeaver =
      !isClosed && stored?.closedAt && !users.getUser(stored.ownerId)?.active;
    const storedOwnerId = isReopenedForLeaver ? undefined : stored?.ownerId;
    return {
      title,
      amount: readAmount(row, stored),
      currency,
      stageId: stage.id,
      stageEnteredAt: closedAt ?? unmoved?.stageEnteredAt ?? caller.now.toISOString(),
      expectedClose:
        row.getDate("expectedClose")?.date ??
        stored?.expectedClose ??
        row.getDate("closedAt")?.date ??
        refuseRow("Expected close is required"),
      closedAt,
      closedRate: isClosed ? readClosedRate(row, currency, unmoved, lookups) : null,
      lostReason:
        stage.kind === "lost"
          ? (row.getText("lostReason", OPPORTUNITY_RULES.lostReason) ??
            stored?.lostReason ??
            MISSING_LOST_REASON)
          : null,
      ownerId: owners.choosePerson(row, {
        storedId: storedOwnerId,
        customerOwnerId,
        isHistory: isClosed,
      }),
    };
  },
};
