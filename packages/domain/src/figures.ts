import Big from "big.js";
import type { Money } from "./money.ts";

export const FIGURE_SCOPES = ["mine", "team"] as const;

export type FigureScope = (typeof FIGURE_SCOPES)[number];

/** How a figure follows from its rows: their number, their sum, or their mean (share and days). */
export type FigureUnit = "count" | "money" | "quantity" | "share" | "days";

export const FIGURES = {
  openOpportunities: {
    label: "Open opportunities",
    unit: "count",
    definition: "Opportunities that are neither won nor lost right now, counted for their owner.",
  },
  pipeline: {
    label: "Pipeline",
    unit: "money",
    definition: "The amounts of the opportunities that are open right now, at today's rates.",
  },
  weightedPipeline: {
    label: "Weighted pipeline",
    unit: "money",
    definition: "Each open opportunity's amount times its stage's percentage, at today's rates.",
  },
  closingPipeline: {
    label: "Weighted pipeline closing",
    unit: "money",
    definition:
      "Amount times stage percentage, for the open opportunities expected to close in the period.",
  },
  wonValue: {
    label: "Won value",
    unit: "money",
    definition: "The amounts of the opportunities won in the period, at their closing day's rates.",
  },
  winRate: {
    label: "Win rate",
    unit: "share",
    definition: "Of the opportunities won or lost in the period, the share that was won.",
  },
  lostOpportunities: {
    label: "Lost opportunities",
    unit: "count",
    definition: "Opportunities lost in the period, by the reason given when they were closed.",
  },
  visits: {
    label: "Visits",
    unit: "count",
    definition: "Visits that took place in the period, counted for the person who logged them.",
  },
  overdueFollowUps: {
    label: "Overdue follow-ups",
    unit: "count",
    definition: "Next steps that were due before today and are not done.",
  },
  stageConversion: {
    label: "Stage conversion",
    unit: "share",
    definition:
      "Of the opportunities that entered the stage in the period, the share that has since reached a later open stage or been won.",
  },
  stageDays: {
    label: "Average days in stage",
    unit: "days",
    definition:
      "The average time from entering the stage to leaving it, for the stays that ended in the period.",
  },
  wonTarget: {
    label: "Won value target",
    unit: "money",
    definition: "The period's monthly targets for won value, with part of a month counted by days.",
  },
  visitTarget: {
    label: "Visit target",
    unit: "quantity",
    definition: "The period's monthly targets for visits, with part of a month counted by days.",
  },
} as const satisfies Record<string, { label: string; unit: FigureUnit; definition: string }>;

export type FigureName = keyof typeof FIGURES;

export const FIGURE_NAMES = Object.keys(FIGURES) as FigureName[];

/** Adds unrounded decimals and rounds once, half up, to two places. */
export function sumAndRound(values: readonly string[]): Money {
  return values.reduce((sum, value) => sum.plus(value), new Big(0)).toFixed(2);
}

/** Null when there are no rows, which screens show as a dash. */
export function calculateMean(total: number, rowCount: number): number | null {
  return rowCount === 0 ? null : total / rowCount;
}
