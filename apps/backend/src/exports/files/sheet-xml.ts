import { countDaysBetween } from "@roundbook/domain/dates";
import type { OutputCell } from "./output-cells.ts";
import { MAIN_NAMESPACE, STYLES, XML_DECLARATION } from "./workbook-parts.ts";

const SERIAL_EPOCH = "1899-12-30";
const COLUMN_WIDTH = 24;
const XML_ENTITIES: Record<string, string> = { "&": "&amp;", "<": "&lt;", ">": "&gt;" };
// What XML cannot hold is written as _xHHHH_, and so is an underscore that would start such a code.
const ENCODED_CHARACTERS = /[^\P{Cc}\t\n]|[\ufffe\uffff]|_(?=x[\dA-Fa-f]{4}_)/gu;

export const SHEET_END = "</sheetData></worksheet>";

/** Columns default to text, so what is typed into a template keeps its leading zeros and "+". */
export function buildSheetStart(columnCount: number): string {
  return `${XML_DECLARATION}<worksheet xmlns="${MAIN_NAMESPACE}">
    <sheetViews><sheetView workbookViewId="0">
      <pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/>
    </sheetView></sheetViews>
    <cols><col min="1" max="${columnCount}" width="${COLUMN_WIDTH}" style="${STYLES.text}" customWidth="1"/></cols>
    <sheetData>`;
}

function escapeText(text: string): string {
  return text
    .replace(
      ENCODED_CHARACTERS,
      (character) => `_x${character.charCodeAt(0).toString(16).toUpperCase().padStart(4, "0")}_`,
    )
    .replace(/[&<>]/g, (character) => XML_ENTITIES[character] ?? character);
}

function getColumnName(index: number): string {
  const letter = String.fromCharCode(65 + (index % 26));
  return index < 26 ? letter : getColumnName(Math.floor(index / 26) - 1) + letter;
}

function buildCellXml(cell: OutputCell, columnIndex: number, rowNumber: number): string {
  if (!cell) return "";
  const address = `${getColumnName(columnIndex)}${rowNumber}`;
  if (typeof cell === "string") {
    const style = rowNumber === 1 ? STYLES.header : STYLES.text;
    return `<c r="${address}" s="${style}" t="inlineStr"><is><t>${escapeText(cell)}</t></is></c>`;
  }
  if ("date" in cell) {
    return `<c r="${address}" s="${STYLES.date}"><v>${countDaysBetween(SERIAL_EPOCH, cell.date)}</v></c>`;
  }
  const style = /\.\d\d$/.test(cell.decimal) ? STYLES.money : STYLES.general;
  return `<c r="${address}" s="${style}"><v>${cell.decimal}</v></c>`;
}

export function buildRowXml(cells: OutputCell[], rowNumber: number): string {
  const cellsXml = cells.map((cell, index) => buildCellXml(cell, index, rowNumber));
  return `<row r="${rowNumber}">${cellsXml.join("")}</row>`;
}
