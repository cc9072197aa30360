import { LIGHT_COLORS as colors } from "@/components/theme/palette";
import { type Html, html } from "./html";

const STYLESHEET = html`<style>
  @page {
    margin: 20mm 18mm;
  }
  body {
    margin: 0;
    color: ${colors.main};
    font:
      10.5pt/1.5 -apple-system,
      "Segoe UI",
      Roboto,
      Helvetica,
      Arial,
      sans-serif;
    overflow-wrap: anywhere;
    -webkit-print-color-adjust: exact;
    print-color-adjust: exact;
  }
  header {
    margin-bottom: 16pt;
    padding-bottom: 12pt;
    border-bottom: 2pt solid ${colors["accent-mark"]};
  }
  h1 {
    margin: 2pt 0;
    font-size: 20pt;
    line-height: 1.25;
  }
  h2 {
    margin: 20pt 0 6pt;
    font-size: 12pt;
    break-after: avoid;
  }
  p {
    margin: 0;
  }
  table {
    width: 100%;
    border-collapse: collapse;
    table-layout: fixed;
  }
  tr {
    break-inside: avoid;
  }
  th,
  td {
    padding: 7pt 10pt 7pt 0;
    border-bottom: 0.5pt solid ${colors.control};
    text-align: left;
    vertical-align: top;
  }
  th,
  .muted {
    color: ${colors.muted};
    font-weight: 400;
  }
  .overline {
    color: ${colors.accent};
    font-weight: 600;
  }
  .number {
    text-align: right;
    font-variant-numeric: tabular-nums;
  }
  .multiline {
    white-space: pre-wrap;
  }
  .figures {
    display: flex;
    gap: 8pt;
  }
  .figure {
    flex: 1;
    padding: 8pt 10pt;
    border: 0.5pt solid ${colors.control};
    border-radius: 6pt;
  }
  .figure strong {
    display: block;
    font-size: 13pt;
  }
</style>`;

type PrintDocument = { title: string; overline?: string; subtitle?: string; body: Html };

/** A complete page with the shared heading and stylesheet, for printHtml. */
export function buildPrintDocument({ title, overline, subtitle, body }: PrintDocument): Html {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        ${STYLESHEET}
      </head>
      <body>
        <header>
          <p class="overline">${overline}</p>
          <h1>${title}</h1>
          <p class="muted">${subtitle}</p>
        </header>
        ${body}
      </body>
    </html>`;
}

/** A row of labelled key figures. */
export function buildFigureRow(valuesByLabel: Record<string, string>): Html {
  const figures = Object.entries(valuesByLabel).map(
    ([label, value]) =>
      html`<div class="figure"><span class="muted">${label}</span><strong>${value}</strong></div>`,
  );
  return html`<div class="figures">${figures}</div>`;
}
