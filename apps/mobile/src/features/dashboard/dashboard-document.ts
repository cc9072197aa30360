import type { SessionDto } from "@roundbook/backend/auth/dto/session.dto";
import type { DashboardDto, TeamTableDto } from "@roundbook/backend/figures/dto/dashboard.dto";
import { FIGURES } from "@roundbook/domain/figures";
import { formatFullDate } from "@/lib/format/dates";
import { formatMoney, formatNumber } from "@/lib/format/numbers";
import { joinDetails } from "@/lib/format/text";
import { buildFigureRow, buildPrintDocument } from "@/lib/print/document";
import { type Html, html } from "@/lib/print/html";
import { getTrendTitle } from "../figures/chart-points";
import {
  countOtherLosses,
  formatConversionCounts,
  formatDays,
  formatLostReason,
  formatPeriod,
  formatPersonName,
  formatShare,
} from "../figures/figure-format";
import { formatTeamCell, TEAM_COLUMNS } from "./team-columns";
import type { DashboardCardProps } from "./use-dashboard-filters";

type Section = { title: string; definition: string; headings: string[]; rows: string[][] };

function buildSection({ title, definition, headings, rows }: Section): Html {
  const getCellClass = (index: number): string => (index > 0 ? "number" : "");
  const headingCells = headings.map(
    (text, index) => html`<th class="${getCellClass(index)}">${text}</th>`,
  );
  const bodyRows = rows.map(
    (row) =>
      html`<tr>
        ${row.map((text, index) => html`<td class="${getCellClass(index)}">${text}</td>`)}
      </tr>`,
  );
  return html`<section>
    <h2>${title}</h2>
    <p class="muted">${definition}</p>
    <table>
      <thead>
        <tr>
          ${headingCells}
        </tr>
      </thead>
      <tbody>
        ${bodyRows}
      </tbody>
    </table>
  </section>`;
}

function listValueSections(dashboard: DashboardDto, currency: string): Section[] {
  const { wonValue, wonTarget, visits, visitTarget } = dashboard;
  const otherLossCount = countOtherLosses(dashboard);
  return [
    {
      title: "Pipeline by stage",
      definition: FIGURES.pipeline.definition,
      headings: ["Stage", "Opportunities", "Value"],
      rows: dashboard.pipelineByStage.map(({ name, count, value }) => [
        name,
        formatNumber(count),
        formatMoney(value, currency),
      ]),
    },
    {
      title: getTrendTitle(dashboard.monthsPerTrendPoint),
      definition: FIGURES.wonValue.definition,
      headings: ["Period", "Won value"],
      rows: dashboard.wonTrend.map((point) => [
        formatPeriod(point),
        formatMoney(point.value, currency),
      ]),
    },
    {
      title: "Targets",
      definition: "Part of a month is counted by days.",
      headings: ["Figure", "Reached", "Target"],
      rows: [
        wonTarget !== null && [
          "Won value",
          formatMoney(wonValue, currency),
          formatMoney(wonTarget, currency),
        ],
        visitTarget !== null && ["Visits", formatNumber(visits), formatNumber(visitTarget)],
      ].filter((row) => row !== false),
    },
    {
      title: "Lost reasons",
      definition: FIGURES.lostOpportunities.definition,
      headings: ["Reason", "Opportunities"],
      rows: [...dashboard.lostReasons, { reason: "Other reasons", count: otherLossCount }]
        .filter(({ count }) => count > 0)
        .map(({ reason, count }) => [formatLostReason(reason), formatNumber(count)]),
    },
  ];
}

function listActivitySections(dashboard: DashboardDto): Section[] {
  return [
    {
      title: "Stage conversion",
      definition: FIGURES.stageConversion.definition,
      headings: ["Stage", "Converted", "Share"],
      rows: dashboard.stageConversion.map((stage) => [
        stage.name,
        formatConversionCounts(stage),
        formatShare(stage.rate),
      ]),
    },
    {
      title: "Average days per stage",
      definition: FIGURES.stageDays.definition,
      headings: ["Stage", "Stays", "Average"],
      rows: dashboard.stageDays.map(({ name, count, averageDays }) => [
        name,
        formatNumber(count),
        formatDays(averageDays),
      ]),
    },
    {
      title: "Visits per salesperson",
      definition: FIGURES.visits.definition,
      headings: ["Person", "Visits"],
      rows: dashboard.visitsBySalesperson.map((person) => [
        formatPersonName(person),
        formatNumber(person.visits),
      ]),
    },
  ];
}

function getTeamSection(team: TeamTableDto | undefined, currency: string): Section {
  return {
    title: "Team table",
    definition: `Weighted, closing: ${FIGURES.closingPipeline.definition}`,
    headings: ["Person", ...TEAM_COLUMNS.map(({ label }) => label)],
    rows: (team?.members ?? []).map((member) => [
      formatPersonName(member),
      ...TEAM_COLUMNS.map(({ figure }) => formatTeamCell(member, figure, currency)),
    ]),
  };
}

type DashboardDocumentInput = DashboardCardProps & { session: SessionDto; team?: TeamTableDto };

export function buildDashboardDocument({
  session,
  filters,
  dashboard,
  team,
}: DashboardDocumentInput): Html {
  const { currency, name: companyName } = session.company;
  const figureRow = buildFigureRow({
    "Won value": formatMoney(dashboard.wonValue, currency),
    "Win rate": `${formatShare(dashboard.winRate)} (${dashboard.wonCount} of ${dashboard.wonCount + dashboard.lostCount})`,
    "Weighted pipeline": formatMoney(dashboard.weightedPipeline, currency),
    Visits: formatNumber(dashboard.visits),
  });
  const sections = [
    ...listValueSections(dashboard, currency),
    ...listActivitySections(dashboard),
    getTeamSection(team, currency),
  ];
  return buildPrintDocument({
    overline: companyName,
    title: `Sales summary, ${formatPeriod(dashboard)}`,
    subtitle: joinDetails([
      filters.scope === "team" ? `Team of ${session.user.displayName}` : session.user.displayName,
      `Printed ${formatFullDate(new Date().toISOString())}`,
    ]),
    body: html`${figureRow}${sections.filter(({ rows }) => rows.length > 0).map(buildSection)}`,
  });
}
