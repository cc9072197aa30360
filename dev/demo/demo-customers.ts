import type { CustomerDto } from "../../apps/backend/src/customers/dto/customer.dto.ts";
import {
  FIRST_NAMES,
  GROUPS,
  JOB_TITLES,
  KEY_NOTES,
  LAST_NAMES,
  NAME_PREFIXES,
  REGION_TAGS,
  STREETS,
  TOWNS,
} from "./demo-content.ts";
import type { DemoTimeline } from "./demo-timeline.ts";
import { ADMIN, SALES_ACCOUNTS } from "./test-logins.ts";

const UNOWNED_SHARE = 0.12;

// 555-0100 to 555-0199 are reserved for fiction.
function formatPhone(index: number): string {
  return `(${503 + Math.floor(index / 100)}) 555-01${String(index % 100).padStart(2, "0")}`;
}

export async function createDemoCustomers(timeline: DemoTimeline): Promise<CustomerDto[]> {
  const { random } = timeline;
  const admin = timeline.getUser(ADMIN.account);
  const customers: CustomerDto[] = [];
  let phoneCount = 0;

  for (const { trades, ...groupFields } of GROUPS) {
    const group = await admin.post("/groups", groupFields);
    for (const prefix of NAME_PREFIXES) {
      const owner = timeline.getUser(random.pickItem(SALES_ACCOUNTS));
      const customer: CustomerDto = await admin.post("/customers", {
        name: `${prefix} ${random.pickItem(trades)}`,
        groupId: group.id,
        ownerId: random.generateBoolean(UNOWNED_SHARE) ? null : owner.id,
        phone: formatPhone(phoneCount++),
        address: `${random.generateInteger(2, 180)} ${random.pickItem(STREETS)}, ${random.pickItem(TOWNS)}`,
        taxId: `${random.generateDigits(2)}-${random.generateDigits(7)}`,
        tags: [
          ...(random.generateBoolean(0.2) ? ["key account"] : []),
          random.pickItem(REGION_TAGS),
        ],
        keyNotes: random.pickItem(KEY_NOTES),
      });
      for (const title of JOB_TITLES.slice(0, random.generateInteger(1, 3))) {
        const [firstName, lastName] = [random.pickItem(FIRST_NAMES), random.pickItem(LAST_NAMES)];
        await admin.post(`/customers/${customer.id}/contacts`, {
          name: `${firstName} ${lastName}`,
          title,
          phone: formatPhone(phoneCount++),
          email: `${firstName}.${lastName}@example.com`.toLowerCase(),
        });
      }
      customers.push(customer);
    }
  }
  return customers;
}
