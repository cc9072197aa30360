import { BOOK_LIMITS } from "@roundbook/domain/book";
import type { BucketDto, RecordKind } from "../src/sync/dto/bucket.dto.ts";
import type { ApiClient } from "./api-client.ts";
import { createContact, createCustomer } from "./customer-fixtures.ts";
import { buildEventSpan, createEvent } from "./event-fixtures.ts";
import { createOpportunity } from "./opportunity-fixtures.ts";
import type { TestCompany } from "./test-company.ts";
import type { TestServer } from "./test-server.ts";
import { createWorkLog } from "./visit-fixtures.ts";

/** Every record of one kind in the user's book. */
export async function listBookRecords<Kind extends RecordKind>(
  user: ApiClient,
  kind: Kind,
): Promise<BucketDto[Kind]> {
  const digests: number[] = (await user.get("/sync")).digests;
  const indexes = digests.flatMap((digest, index) => (digest === 0 ? [] : [index]));
  const buckets: BucketDto[] = [];
  while (indexes.length > 0) {
    const pageIndexes = indexes.splice(0, BOOK_LIMITS.bucketsPerRequest);
    buckets.push(...(await user.get(`/sync/buckets?indexes=${pageIndexes.join()}`)).items);
  }
  return buckets.flatMap((bucket) => bucket[kind]);
}

/** A company in which `owner` has one customer with one record of every kind. */
export async function createCompanyWithBook(server: TestServer) {
  const company = await server.createCompany();
  const { owner } = company;
  const customer = await createCustomer(owner, { keyNotes: "Ring twice at the back gate." });
  const customerId = customer.id;
  const contact = await createContact(owner, customerId, { phone: "(202) 555-0142" });
  const opportunity = await createOpportunity(owner, customerId);
  const pastEvent = await createEvent(owner, {
    customerId,
    title: "First call",
    ...buildEventSpan(-48),
  });
  const workLog = await createWorkLog(owner, pastEvent, {
    nextStep: "Send the quote",
    nextStepAt: "2099-01-01",
  });
  const event = await createEvent(owner, { customerId });
  return { ...company, company, customer, contact, opportunity, pastEvent, workLog, event };
}

/** Gives `company.owner` the customers "Customer 1" to "Customer <count>", the first one newest. */
export async function insertOwnedCustomers(
  server: TestServer,
  company: TestCompany,
  count: number,
): Promise<void> {
  await server.query(
    company,
    `INSERT INTO customer (name, search_text, owner_id, created_by, updated_at)
     SELECT 'Customer ' || number, 'customer ' || number, $1, $1, now() - number * interval '1 minute'
     FROM generate_series(1, $2::integer) number`,
    [company.owner.id, count],
  );
}
