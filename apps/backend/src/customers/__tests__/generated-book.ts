import { buildSearchText } from "@roundbook/domain/search";
import fc from "fast-check";
import { createGroup } from "../../../testing/customer-fixtures.ts";
import { createEvent } from "../../../testing/event-fixtures.ts";
import { INITIAL_PROBE_ROW_COUNT } from "../customer-list.repository.ts";

export const SEED = 20270108;
const DAY_MS = 86_400_000;
export const TAGS = ["north", "key account", "rare"];
export const RARE_WORDS = ["Zürich", "Straße", "瓷砖", "Керамика", "50%", "a_b", "Łódź", "O’Neil"];
const COMMON_WORDS = ["Acme", "acme", "Tiles", "Bau", "Café", "Stone", "& Co.", "Hotel"];

// More than the probe reads, even for a salesperson, so that both search paths run for every role.
const CUSTOMER_COUNT = INITIAL_PROBE_ROW_COUNT * 5;

function chooseMostly(common, rare, weight) {
  return fc.oneof({ arbitrary: common, weight }, { arbitrary: rare, weight: 1 });
}

function generateCustomers(company, ownerIds, groupIds) {
  const word = chooseMostly(fc.constantFrom(...COMMON_WORDS), fc.constantFrom(...RARE_WORDS), 25);
  const name = fc.array(word, { minLength: 1, maxLength: 3 }).map((words) => words.join(" "));
  const phone = fc.option(
    fc.integer({ min: 1000, max: 9999 }).map((digits) => `(202) 555-${digits}`),
  );
  const now = Date.now();
  const pastTime = fc.nat(90).map((dayCount) => new Date(now - dayCount * DAY_MS).toISOString());
  const customer = fc.record({
    id: fc.uuid({ version: 4 }),
    name,
    phone,
    contacts: fc.array(fc.record({ name, phone }), { maxLength: 1 }),
    ownerId: chooseMostly(fc.constantFrom(null, company.owner.id), fc.constantFrom(...ownerIds), 1),
    groupId: fc.constantFrom(null, ...groupIds),
    tags: chooseMostly(fc.subarray(TAGS.slice(0, 2)), fc.constant(TAGS.slice(1)), 100),
    createdAt: pastTime,
    lastVisitAt: fc.option(pastTime),
    deletedAt: chooseMostly(fc.constant(null), pastTime, 20),
    watched: chooseMostly(fc.constant(false), fc.constant(true), 10),
  });
  return fc
    .sample(fc.noBias(customer), { seed: SEED, numRuns: CUSTOMER_COUNT })
    .map((fields) => ({ ...fields, searchText: buildSearchText(fields, fields.contacts) }));
}

/** A company with random customers. `viewers` cover every role, team size and kind of access. */
export async function createGeneratedBook(server) {
  const company = await server.createCompany();
  const { admin, manager, otherManager, owner, colleague, guest } = company;
  const largeTeam = [otherManager, guest];
  for (const name of ["Ann", "Ben", "Cy", "Di"]) {
    largeTeam.push(await company.addUser(name, "sales", otherManager));
  }
  const users = [admin, manager, owner, colleague, ...largeTeam];
  const groups = [
    await createGroup(manager, { name: "Trade", visitIntervalDays: 30 }),
    await createGroup(manager, { name: "Retail" }),
  ];
  const listIds = (records) => records.map(({ id }) => id);
  const customers = generateCustomers(company, listIds(users), listIds(groups));
  await server.query(
    company,
    `INSERT INTO customer (id, name, phone, owner_id, group_id, tags, created_at, last_visit_at,
       deleted_at, search_text, created_by)
     SELECT *, $2 FROM json_to_recordset($1) AS generated(id uuid, name text, phone text, "ownerId" uuid,
       "groupId" uuid, tags text[], "createdAt" timestamptz, "lastVisitAt" timestamptz,
       "deletedAt" timestamptz, "searchText" text)`,
    [JSON.stringify(customers), admin.id],
  );
  await server.query(
    company,
    "INSERT INTO watch (user_id, customer_id) SELECT id, unnest($1::uuid[]) FROM app_user",
    [listIds(customers.filter(({ watched }) => watched))],
  );
  const ownedCustomers = customers.filter(
    ({ ownerId, deletedAt }) => ownerId === owner.id && !deletedAt,
  );
  const sharedIds = listIds(ownedCustomers.slice(0, 12));
  // The repeated id and the invited manager would each list a customer twice if scopes overlapped.
  for (const customerId of [...sharedIds, sharedIds[0]]) {
    await createEvent(owner, { customerId, inviteeIds: listIds([guest, manager, otherManager]) });
  }

  const viewers = {
    admin: { user: admin, teamIds: listIds(users), sharedIds: [] },
    smallTeamManager: { user: manager, teamIds: listIds([manager, owner, colleague]), sharedIds },
    largeTeamManager: { user: otherManager, teamIds: listIds(largeTeam), sharedIds },
    owner: { user: owner, teamIds: [owner.id], sharedIds: [] },
    guest: { user: guest, teamIds: [guest.id], sharedIds },
  };
  return { company, customers, groups, viewers };
}
