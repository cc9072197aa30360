import assert from "node:assert/strict";
import { mkdtempSync, readdirSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { after, test } from "node:test";
import { NestFactory } from "@nestjs/core";
import { countCompanyRows, createSampleRecords } from "../../../testing/operations-fixtures.ts";
import { queryDatabase } from "../../../testing/postgres-server.ts";
import { startTestServer } from "../../../testing/test-server.ts";
import { hashToken } from "../../common/tokens.ts";
import { Settings } from "../../settings.ts";
import { OperatorModule } from "../operator.module.ts";
import { OperatorService } from "../operator.service.ts";

const server = await startTestServer();
const operatorApp = await NestFactory.createApplicationContext(
  OperatorModule.register(new Settings({ DATABASE_URL: server.databaseUrl })),
);
const operator = operatorApp.get(OperatorService);
const temporaryDirectory = mkdtempSync(join(tmpdir(), "roundbook-export-"));
after(async () => {
  await operatorApp.close();
  rmSync(temporaryDirectory, { recursive: true });
});

// A table that the commands know only through the catalog.
await queryDatabase(
  server.databaseUrl,
  `CREATE TABLE later_feature (company_id uuid, customer_id uuid, FOREIGN KEY (company_id, customer_id) REFERENCES customer);
   CALL protect_tenant_table('later_feature')`,
);

async function createCompanyWithRecords() {
  const company = await server.createCompany();
  await createSampleRecords(company.manager, [company.owner.id]);
  await server.query(company, "INSERT INTO later_feature (customer_id) SELECT id FROM customer");
  return company;
}

const otherCompany = await createCompanyWithRecords();

test("export-company", async (context) => {
  const company = await createCompanyWithRecords();
  const outputDirectory = join(temporaryDirectory, "export");
  await operator.exportCompany(company.code, outputDirectory);
  const readFile = (fileName: string) => readFileSync(join(outputDirectory, fileName), "utf8");
  const readRows = (tableName: string) =>
    readFile(`${tableName}.jsonl`)
      .split("\n")
      .slice(0, -1)
      .map((line) => JSON.parse(line));
  const exportedText = readdirSync(outputDirectory).map(readFile).join("");

  await context.test("writes every row of every table", async () => {
    for (const [tableName, rowCount] of Object.entries(
      await countCompanyRows(server.databaseUrl, company.id),
    )) {
      assert.equal(readRows(tableName).length, rowCount, tableName);
    }
    assert.equal(readRows("later_feature").length, 1);
  });

  await context.test("keeps money exact", () => {
    assert.equal(readRows("opportunity")[0].amount, "999999999999.99");
  });

  await context.test("holds nothing of another company", () => {
    assert.ok(!exportedText.includes(otherCompany.id));
  });

  await context.test("holds no credentials", () => {
    assert.doesNotMatch(exportedText, /\$2[aby]\$|totp_secret/);
    assert.ok(!exportedText.includes(hashToken(company.owner.session.token)));
  });

  await context.test("refuses to overwrite a directory", () =>
    assert.rejects(operator.exportCompany(company.code, outputDirectory), /already exists/),
  );
});

test("erase-company", async (context) => {
  const company = await createCompanyWithRecords();
  const otherRowCounts = await countCompanyRows(server.databaseUrl, otherCompany.id);
  await operator.eraseCompany(company.code);

  await context.test("leaves no row in any table", async () => {
    assert.deepEqual(await countCompanyRows(server.databaseUrl, company.id), {});
  });

  await context.test("leaves other companies unchanged", async () => {
    assert.deepEqual(await countCompanyRows(server.databaseUrl, otherCompany.id), otherRowCounts);
    assert.equal((await otherCompany.admin.get("/customers")).items.length, 1);
  });
});
