import { stripVTControlCharacters } from "node:util";

/** A number is a workbook's numeric cell, which needs no decimal separator. Empty is "". */
export type Cell = string | number;

export type SourceRow = {
  /** As a spreadsheet numbers it: from 1, counting empty rows. */
  number: number;
  cells: Cell[];
  /** Why the row is refused before its values are read. */
  problem?: string;
};

/** Stands for a NUL inside a text, which PostgreSQL cannot store. */
export const NUL_SYMBOL = "\u2400";

const PLAIN_ASCII = /^[ -~]*$/;
const INVISIBLE_CHARACTERS = /[^\P{Cc}\t\n\0]|[\u200b\ufeff]/gu;
const RULE_CHARACTERS = /^[`=_*-]*$/;

/** Removes what pasting and exporting leave in a text. */
export function cleanText(text: string): string {
  if (PLAIN_ASCII.test(text)) return text.trim();
  return stripVTControlCharacters(text.toWellFormed())
    .normalize("NFC")
    .replace(/\r\n?/g, "\n")
    .replace(/[\u00a0\u202f]/g, " ")
    .replace(INVISIBLE_CHARACTERS, "")
    .replace(/\0+(.?)/gs, (_match, next: string) => next && NUL_SYMBOL + next)
    .trim();
}

/** Also true for a row that only draws a line. */
export function isEmptyRow(cells: readonly Cell[]): boolean {
  return cells.every((cell) => RULE_CHARACTERS.test(String(cell)));
}

export function listFilledCells(cells: readonly Cell[]): string[] {
  return cells.filter((cell) => cell !== "").map(String);
}

export function shortenText(text: Cell, maxLength = 60): string {
  const line = String(text).replace(/\s+/g, " ");
  return line.length > maxLength ? `${line.slice(0, maxLength - 1).toWellFormed()}…` : line;
}
