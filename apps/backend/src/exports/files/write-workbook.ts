import { Zip, ZipDeflate } from "fflate";
import type { OutputBatches } from "./output-cells.ts";
import { buildRowXml, buildSheetStart, SHEET_END } from "./sheet-xml.ts";
import { FIXED_PARTS, SHEET_PATH, XML_DECLARATION } from "./workbook-parts.ts";

/** Compresses the sheet as its rows arrive. write-excel-file needs every row in memory first. */
export async function* writeRows(batches: OutputBatches): AsyncGenerator<Uint8Array> {
  const chunks: Uint8Array[] = [];
  const archive = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });
  const addEntry = (path: string): ZipDeflate => {
    const entry = new ZipDeflate(path, { level: 1 });
    archive.add(entry);
    return entry;
  };

  for (const [path, xml] of Object.entries(FIXED_PARTS)) {
    addEntry(path).push(Buffer.from(XML_DECLARATION + xml), true);
  }
  const sheet = addEntry(SHEET_PATH);
  let rowNumber = 0;
  for await (const rows of batches) {
    const start = rowNumber === 0 ? buildSheetStart(rows[0]?.length ?? 1) : "";
    sheet.push(Buffer.from(start + rows.map((cells) => buildRowXml(cells, ++rowNumber)).join("")));
    yield* chunks.splice(0);
  }
  sheet.push(Buffer.from(SHEET_END), true);
  archive.end();
  yield* chunks;
}
