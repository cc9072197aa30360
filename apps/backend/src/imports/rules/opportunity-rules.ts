import { OPPORTUNITY_RULES } from "@roundbook/domain/opportunities";
import { foldText } from "@roundbook/domain/search";
import type { OpportunityRecord } from "../records/records.ts";
import { refuseRow } from "../values/row-error.ts";
import type { KindRules } from "./kind-rules.ts";
import { readClosedAt, readExpectedClose } from "./opportunity-dates.ts";
import {
  DEFAULT_AMOUNT,
  findAmount,
  readAmount,
  readClosedRate,
  readCurrency,
} from "./opportunity-money.ts";

const MISSING_LOST_REASON = "Not recorded";

export const OPPORTUNITY_IMPORT_RULES: KindRules<OpportunityRecord> = {
  noun: "opportunity",
  belongsToCustomer: true,
  signatures: {
    readRow: (row, { stages }) => ({
      key: foldText(row.getText("title") ?? ""),
      details: [
        (row.getDate("expectedClose") ?? row.getDate("closedAt"))?.date,
        findAmount(row) ?? DEFAULT_AMOUNT,
        stages.findRowStage(row)?.kind ?? "open",
      ],
    }),
    // Last year's "Renewal" must not be overwritten by the import of this year's.
    readRecord: ({ title, expectedClose, amount, stageId, closedAt }, { stages }) => ({
      key: foldText(title),
      details: [expectedClose, amount, stages.getStage(stageId)?.kind],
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
      expectedClose: readExpectedClose(row, stored, isClosed, caller),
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
