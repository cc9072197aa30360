import { getZonedDate } from "@roundbook/domain/dates";
import { foldText } from "@roundbook/domain/search";
import { VISIT_RULES } from "@roundbook/domain/work-logs";
import type { VisitRecord } from "../records/records.ts";
import { convertToInstant } from "../values/dates.ts";
import { refuseRow } from "../values/row-error.ts";
import { foldKeyword } from "../values/texts.ts";
import type { KindRules } from "./kind-rules.ts";
import { getCompanyDate, isFuture, resolvePastTime } from "./past-time.ts";

// CRMs export planned and cancelled activities together with those that took place.
const NOT_DONE_STATUS =
  /^(0|no|false|to do|not done|not started|planned|(re)?scheduled|cancell?ed|no[ _]show)$/;

export const VISIT_IMPORT_RULES: KindRules<VisitRecord> = {
  noun: "visit",
  belongsToCustomer: true,
  signatures: {
    readRow(row, { caller }) {
      const date = row.getDate("visitedAt");
      return {
        key: `${date && getCompanyDate(date, caller)} ${foldText(row.getText("summary") ?? "")}`,
        details: [date && convertToInstant(date, caller.timeZone).toISOString()],
        requiresFirstDetail: date?.time !== undefined,
      };
    },
    readRecord: ({ visitedAt, summary }, { caller }) => ({
      key: `${getZonedDate(new Date(visitedAt), caller.timeZone)} ${foldText(summary)}`,
      details: [visitedAt],
    }),
  },
  getLabel: ({ summary }) => summary,
  buildValues(row, { stored }, { caller, owners }) {
    const status = row.getChoice("status") ?? "";
    if (NOT_DONE_STATUS.test(foldKeyword(status)))
      refuseRow(`This visit did not take place: it is marked “${status}”`);
    const date = row.getDate("visitedAt");
    if (date && isFuture(date, caller)) refuseRow("A visit cannot be in the future");
    const visitedAt = date ? resolvePastTime(date, stored?.visitedAt, caller) : stored?.visitedAt;
    return {
      visitedAt: visitedAt ?? refuseRow("Date is required"),
      summary:
        row.getText("summary", VISIT_RULES.summary) ??
        stored?.summary ??
        refuseRow("Summary is required"),
      authorId: owners.choosePerson(row, { storedId: stored?.authorId, isHistory: true }),
    };
  },
};
