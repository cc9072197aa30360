import type { ApiClient } from "./api-client.ts";
import { queryDatabase } from "./postgres-server.ts";

const HOUR_MS = 3_600_000;

/** One customer with a record of each main kind. Returns the customer's id. */
export async function createSampleRecords(
  user: ApiClient,
  inviteeIds: string[] = [],
): Promise<string> {
  const { id: customerId } = await user.post("/customers", {
    name: "Grün 瓷砖",
    tags: ["key"],
    keyNotes: 'Line one\n"Line" \\ two',
  });
  await user.post(`/customers/${customerId}/contacts`, { name: "Jo Park" });

  const opportunity = await user.post("/opportunities", {
    customerId,
    title: "Showroom",
    amount: "999999999999.99",
    expectedClose: "2030-03-01",
  });
  const [, secondStage] = (await user.get("/stages")).items;
  await user.post(`/opportunities/${opportunity.id}/move`, {
    stageId: secondStage.id,
    updatedAt: opportunity.updatedAt,
  });

  const event = await user.post("/events", {
    title: "Site visit",
    type: "visit",
    startAt: new Date(Date.now() - HOUR_MS),
    endAt: new Date(Date.now() + HOUR_MS),
    opportunityId: opportunity.id,
    inviteeIds,
  });
  await user.post(`/events/${event.id}/work-logs`, {
    summary: "Measured the floor",
    nextStep: "Send a quote",
    nextStepAt: "2030-02-01",
  });
  return customerId;
}

/** The company's row count in each table where it has rows. */
export async function countCompanyRows(
  databaseUrl: string,
  companyId: string,
): Promise<Record<string, number>> {
  const tenantColumns = await queryDatabase(
    databaseUrl,
    `SELECT table_name, column_name
     FROM information_schema.columns JOIN information_schema.tables USING (table_schema, table_name)
     WHERE table_type = 'BASE TABLE'
       AND (column_name = 'company_id' OR (table_name, column_name) = ('company', 'id'))`,
  );
  const selects = tenantColumns.map(
    ({ table_name, column_name }) =>
      `SELECT '${table_name}' AS name, count(*)::integer FROM ${table_name} WHERE ${column_name} = $1 HAVING count(*) > 0`,
  );
  const rows = await queryDatabase(databaseUrl, selects.join(" UNION ALL "), [companyId]);
  return Object.fromEntries(rows.map(({ name, count }) => [name, count]));
}
