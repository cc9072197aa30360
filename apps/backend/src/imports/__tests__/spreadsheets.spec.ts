import assert from "node:assert/strict";
import { test } from "node:test";
import writeXlsxFile from "write-excel-file/node";
import { listFields, runImport } from "../../../testing/import-fixtures.ts";
import { startTestServer } from "../../../testing/test-server.ts";

const server = await startTestServer();

test("a customer list from German Excel maps by itself", async () => {
  const { manager } = await server.createCompany();
  const file = `Kundenliste 2024;;;;;;
Kd.-Nr.;Firma;Straße;PLZ;Ort;Telefon;USt-IdNr.
1001;Grün Straßenbau GmbH;Hauptstr. 5;01067;Dresden;0351 123456;DE123456789`;
  await runImport(manager, "customers", Buffer.from(file, "latin1"), {
    mapping: { encoding: "windows-1252" },
  });
  assert.deepEqual(await listFields(manager, "/customers", "name", "address", "phone", "taxId"), [
    ["Grün Straßenbau GmbH", "Hauptstr. 5, 01067, Dresden", "0351 123456", "DE123456789"],
  ]);
});

test("opportunities from German Excel keep their amounts, dates and outcomes", async () => {
  const { manager } = await server.createCompany({ currency: "EUR" });
  await runImport(
    manager,
    "opportunities",
    `Projekt;Kunde;Betrag;Status;Abschlussdatum
Bad;Grün; 12.500,00 € ;Gewonnen;05. Mrz 24
Hof;Grün; -   € ;verloren;25.04.2024`,
  );
  assert.deepEqual(
    await listFields(manager, "/opportunities", "title", "amount", "stageName", "expectedClose"),
    [
      ["Bad", "12500.00", "Won", "2024-03-05"],
      ["Hof", "0.00", "Lost", "2024-04-25"],
    ],
  );
});

test("a Japanese address is joined from the postal code down", async () => {
  const { manager } = await server.createCompany();
  await runImport(
    manager,
    "customers",
    "会社名,住所,市区町村,都道府県,郵便番号,ＴＥＬ\n東方タイル,芝1-2-3,港区,東京都,105-0014,03-1234-5678",
  );
  assert.deepEqual(await listFields(manager, "/customers", "name", "address", "phone"), [
    ["東方タイル", "105-0014, 東京都, 港区, 芝1-2-3", "03-1234-5678"],
  ]);
});

test("opportunities from Japanese Excel keep their amounts, dates and outcomes", async () => {
  const { manager } = await server.createCompany({ currency: "JPY" });
  await runImport(
    manager,
    "opportunities",
    `案件名,会社名,金額,フェーズ,受注予定日
改装,東方タイル,"\\1,200,000",受注,2024/3/5
増築,東方タイル,"80,000円",失注,令和6年4月1日`,
  );
  assert.deepEqual(
    await listFields(manager, "/opportunities", "amount", "stageName", "expectedClose"),
    [
      ["1200000.00", "Won", "2024-03-05"],
      ["80000.00", "Lost", "2024-04-01"],
    ],
  );
});

for (const [headers, cells, expected] of [
  ["Name,Vorname", "Berg,Jo", "Jo Berg"],
  ["Name,Surname", "Jo,Berg", "Jo Berg"],
  ["First name,Full name", "Jo,Jo Berg", "Jo Berg"],
  ["Full name,Last name", "Jo Berg,Berg", "Jo Berg"],
  ["First name,Last name", "Li,Li", "Li Li"],
  ["名,姓", "太郎,山田", "山田 太郎"],
]) {
  test(`the columns ${headers} give the name ${expected}`, async () => {
    const { manager } = await server.createCompany();
    const { samples } = await runImport(manager, "contacts", `Company,${headers}\nAcme,${cells}`);
    assert.equal(samples[0].label, expected);
  });
}

test("a formula's amount in a workbook is rounded to 2 decimals", async () => {
  const { manager } = await server.createCompany();
  const workbook = await writeXlsxFile([
    ["Project", "Client", "Est. value", "Close date"],
    ["Refit", "Acme", 1999.99 * 1.19, "2024-03-05"],
  ]).toBuffer();
  await runImport(manager, "opportunities", workbook);
  assert.deepEqual(await listFields(manager, "/opportunities", "amount"), [["2379.99"]]);
});
