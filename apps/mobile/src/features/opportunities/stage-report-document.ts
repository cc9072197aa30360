import type { OpportunityDto } from "@roundbook/backend/opportunities/dto/opportunity.dto";
import type { StageMoveDto } from "@roundbook/backend/opportunities/dto/stage-move.dto";
import { formatFullDate, formatTime } from "@/lib/format/dates";
import { formatMoney } from "@/lib/format/numbers";
import { buildFigureRow, buildPrintDocument } from "@/lib/print/document";
import { type Html, html } from "@/lib/print/html";
import { describeMove, listReportLines } from "./report-lines";

function buildTable(lines: { label: string; text?: string }[]): Html {
  const rows = lines.map(
    ({ label, text = "—" }) =>
      html`<tr>
        <th scope="row" style="width: 34%">${label}</th>
        <td class="multiline" dir="auto">${text}</td>
      </tr>`,
  );
  return html`<table>
    ${rows}
  </table>`;
}

export function buildStageReportDocument(
  companyName: string,
  opportunity: OpportunityDto,
  move: StageMoveDto,
): Html {
  const lines = listReportLines(move);
  const figures = buildFigureRow({
    "Stage move": describeMove(move),
    "Reported by": move.byUserName,
    "Reported on": `${formatFullDate(move.createdAt)}, ${formatTime(move.createdAt)}`,
  });
  const currentState = buildTable([
    { label: "Amount", text: formatMoney(opportunity.amount, opportunity.currency) },
    { label: "Stage", text: `${opportunity.stageName} (${opportunity.stagePercent}%)` },
    { label: "Expected close", text: formatFullDate(opportunity.expectedClose) },
    { label: "Owner", text: opportunity.ownerName },
  ]);
  return buildPrintDocument({
    overline: `${companyName} · Stage report`,
    title: opportunity.title,
    subtitle: opportunity.customerName,
    body: html`${figures}
      <h2>Report</h2>
      ${lines.length > 0 ? buildTable(lines) : html`<p class="muted">This stage had no questions.</p>`}
      <h2>The opportunity at the time of printing</h2>
      ${currentState}`,
  });
}
