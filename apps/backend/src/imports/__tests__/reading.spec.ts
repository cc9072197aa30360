import assert from "node:assert/strict";
import { test } from "node:test";
import { MAX_IMPORT_ROWS, MAX_UNPACKED_BYTES } from "@roundbook/domain/imports";
import { zipSync } from "fflate";
import writeXlsxFile from "write-excel-file/node";
import { readTable } from "../reading/read-table.ts";
import { unpackRows } from "../reading/row-batches.ts";

async function readRows(content: string | Uint8Array, mapping = {}) {
  const { batches } = await readTable({ bytes: Buffer.from(content), kind: "customers", mapping });
  return [...unpackRows(batches)];
}

const EXPECTED_CELLS = [
  ["Grün, Sohn", "+49 30 1"],
  ["东方瓷砖", "00123"],
];
const CLEAN_FILE = 'Name,Phone\n"Grün, Sohn",+49 30 1\n东方瓷砖,00123\n';

const VARIANTS = {
  "a clean file": CLEAN_FILE,
  semicolons: "Name;Phone\nGrün, Sohn;+49 30 1\n东方瓷砖;00123",
  tabs: "Name\tPhone\nGrün, Sohn\t+49 30 1\n东方瓷砖\t00123",
  "a byte-order mark": `\ufeff${CLEAN_FILE}`,
  "old Mac line ends": CLEAN_FILE.replaceAll("\n", "\r"),
  "mixed line ends": CLEAN_FILE.replace("\n", "\r\n"),
  "a title": `Customers\nExported,2024-01-01\n\n${CLEAN_FILE}`,
  "Excel's separator line": `sep=,\n${CLEAN_FILE}`,
  "digits protected as a formula": CLEAN_FILE.replace("00123", '="00123"'),
  "empty rows": CLEAN_FILE.replaceAll("\n", "\n,\n  \n"),
  "spaces after separators": 'Name, Phone\n "Grün, Sohn", +49 30 1\n东方瓷砖, 00123',
  "decomposed accents and no-break spaces": CLEAN_FILE.normalize("NFD").replaceAll(" ", "\u00a0"),
};

for (const [name, content] of Object.entries(VARIANTS)) {
  test(`reads ${name}`, async () => {
    assert.deepEqual(
      (await readRows(content)).map(({ cells }) => cells),
      EXPECTED_CELLS,
    );
  });
}

test("an empty cell between tabs keeps its column", async () => {
  const [row] = await readRows("Phone\tTax ID\tName\n\t\tAcme");
  assert.deepEqual(row?.cells, ["", "", "Acme"]);
});

test("a row with more cells than the header is refused by its spreadsheet number", async () => {
  const [, row] = await readRows('Name,Phone,Notes\nAcme,1,"two\nlines"\n\nBirch, Inc,2,');
  assert.equal(row?.number, 4);
  assert.match(row.problem!, /4 cells, but the header has 3/);
});

test("a totals row is not a record", async () => {
  const rows = await readRows("Name,Revenue\nTotal,5\nAcme,7\nTotal,12");
  assert.deepEqual(
    rows.map(({ problem }) => problem),
    [undefined, undefined, "This looks like a totals row"],
  );
});

test("a German or Japanese totals row is not a record", async () => {
  for (const label of ["Summe", "Gesamt:", "合計"]) {
    const [, row] = await readRows(`Name,Revenue\nAcme,7\n${label},7`);
    assert.equal(row?.problem, "This looks like a totals row", label);
  }
});

test("an unclosed quotation mark is reported with its row", async () => {
  await assert.rejects(
    readRows('Name,Phone\nAcme,1\n"Birch,2\nCedar,3'),
    /Row 3 has a quotation mark/,
  );
});

test("bytes that are not UTF-8 are refused until their encoding is chosen", async () => {
  const bytes = Buffer.from("Name\nCaf\xe9 L\x92Or \x80", "latin1");
  await assert.rejects(readRows(bytes), /not UTF-8 text/);
  const [row] = await readRows(bytes, { encoding: "windows-1252" });
  assert.deepEqual(row?.cells, ["Café L’Or €"]);
});

const workbook = await writeXlsxFile([
  { sheet: "Read me", data: [["About"], ["An export"]] },
  { sheet: "Data", data: [["Our book"], [null], ["Name", "Phone"], ...EXPECTED_CELLS] },
]).toBuffer();

test("takes the workbook's sheet that fits the kind", async () => {
  assert.deepEqual(
    await readRows(workbook),
    EXPECTED_CELLS.map((cells, index) => ({ number: 4 + index, cells })),
  );
});

test("takes the sheet that the user chose", async () => {
  assert.deepEqual(await readRows(workbook, { sheet: "Read me" }), [
    { number: 2, cells: ["An export"] },
  ]);
});

test("a workbook's row with a cell beyond the header is refused too", async () => {
  const rows = await readRows(
    await writeXlsxFile([
      ["Name", "Phone"],
      ["Acme", "1"],
      ["Birch", "Inc", "2"],
    ]).toBuffer(),
  );
  assert.deepEqual(
    rows.map(({ problem }) => problem !== undefined),
    [false, true],
  );
});

test("refuses a damaged workbook", async () => {
  await assert.rejects(readRows(workbook.subarray(0, 200)), /not a readable Excel workbook/);
});

test("refuses a workbook that declares too large a content, without unpacking it", async () => {
  const archive = Buffer.from(zipSync({ "xl/workbook.xml": Buffer.from("<a/>") }, { level: 0 }));
  const declaredSizeOffset = archive.indexOf("PK\x01\x02") + 24;
  archive.writeUInt32LE(MAX_UNPACKED_BYTES + 1, declaredSizeOffset);
  await assert.rejects(readRows(archive), /unpacks to more than/);
});

test("refuses one row more than the limit", async () => {
  await assert.rejects(
    readRows(`Name\n${"A\n".repeat(MAX_IMPORT_ROWS + 1)}`),
    /at most 200,000 rows/,
  );
});
