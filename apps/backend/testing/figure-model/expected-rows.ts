import type { DateRange } from "@roundbook/domain/dates";
import type { FigureName } from "@roundbook/domain/figures";
import Big from "big.js";
import type { Model, ModelOpportunity } from "./model.ts";

export type ExpectedRow = {
  personId: string;
  value: Big;
  opportunityId?: string;
  stageId?: string;
  reason?: string;
};

const DAY_MS = 86_400_000;

export const getModelDate = (model: Model, time: Date) =>
  time.toLocaleDateString("sv-SE", { timeZone: model.timeZone });

function buildRow(
  opportunity: ModelOpportunity,
  value: Big | number,
  stageId = opportunity.stage.id,
): ExpectedRow {
  const reason = opportunity.closing?.lostReason.toLowerCase();
  return {
    personId: opportunity.ownerId,
    opportunityId: opportunity.id,
    stageId,
    reason,
    value: new Big(value),
  };
}

/** Every figure's rows for the whole company, by plain recomputation from the model. */
export function calculateExpectedRows(
  model: Model,
  { from, to }: DateRange,
): Record<FigureName, ExpectedRow[]> {
  const includesDate = (date: string) => from <= date && date <= to;
  const includesTime = (time: Date) => includesDate(getModelDate(model, time));
  const getOpenValue = ({ amount, currency }: ModelOpportunity) =>
    new Big(amount).times(model.ratesByCurrency[currency]);
  const buildWeightedRow = (open: ModelOpportunity) =>
    buildRow(open, getOpenValue(open).times(open.stage.percent).div(100));

  const open = model.opportunities.filter(({ closing }) => !closing);
  const closed = model.opportunities.filter(({ closing }) => closing && includesTime(closing.time));

  const listConversionRows = (opportunity: ModelOpportunity) => {
    const moves = opportunity.moves.filter(({ isStageRemoval }) => !isStageRemoval);
    return model.stages.flatMap(({ id, kind }) => {
      const index = moves.findIndex((move) => move.stageId === id && includesTime(move.time));
      if (kind !== "open" || index < 0) return [];
      const isConverted = moves.slice(index + 1).some((move) => move.passedStageIds.includes(id));
      return [buildRow(opportunity, Number(isConverted), id)];
    });
  };

  const listStayRows = (opportunity: ModelOpportunity) =>
    opportunity.moves.flatMap(({ stageId, time, isStageRemoval }, index) => {
      const exitTime = opportunity.moves[index + 1]?.time;
      if (isStageRemoval || !exitTime || !includesTime(exitTime)) return [];
      return [buildRow(opportunity, (exitTime.getTime() - time.getTime()) / DAY_MS, stageId)];
    });

  const listTargetRows = (field: "wonValue" | "visits") =>
    model.targets.flatMap((target) => {
      const days = Array.from(
        { length: 31 },
        (_value, index) => new Date(Date.parse(target.month) + index * DAY_MS),
      )
        .map((day) => day.toISOString().slice(0, 10))
        .filter((day) => day.startsWith(target.month));
      const coveredCount = days.filter(includesDate).length;
      const value = new Big(target[field]).times(coveredCount).div(days.length);
      return coveredCount === 0 ? [] : [{ personId: target.userId, value }];
    });

  return {
    openOpportunities: open.map((item) => buildRow(item, 1)),
    pipeline: open.map((item) => buildRow(item, getOpenValue(item))),
    weightedPipeline: open.map(buildWeightedRow),
    closingPipeline: open.filter((item) => includesDate(item.expectedClose)).map(buildWeightedRow),
    wonValue: closed
      .filter(({ stage }) => stage.kind === "won")
      .map((item) => buildRow(item, new Big(item.amount).times(item.closing!.rate))),
    winRate: closed.map((item) => buildRow(item, Number(item.stage.kind === "won"))),
    lostOpportunities: closed
      .filter(({ stage }) => stage.kind === "lost")
      .map((item) => buildRow(item, 1)),
    visits: model.visits
      .filter(({ time }) => includesTime(time))
      .map(({ author }) => ({ personId: author.id, value: new Big(1) })),
    overdueFollowUps: model.followUps
      .filter(
        ({ customer, dueOn }) => !customer.isDeleted && dueOn < getModelDate(model, model.now),
      )
      .map(({ owner }) => ({ personId: owner.id, value: new Big(1) })),
    stageConversion: model.opportunities.flatMap(listConversionRows),
    stageDays: model.opportunities.flatMap(listStayRows),
    wonTarget: listTargetRows("wonValue"),
    visitTarget: listTargetRows("visits"),
  };
}
