import type { INestApplication } from "@nestjs/common";
import { AuthService } from "../../apps/backend/src/auth/auth.service.ts";
import { CompaniesService } from "../../apps/backend/src/companies/companies.service.ts";
import type { CustomerDto } from "../../apps/backend/src/customers/dto/customer.dto.ts";
import { DatabaseService } from "../../apps/backend/src/database/database.service.ts";
import { createApp } from "../../apps/backend/src/http/create-app.ts";
import { PasswordsService } from "../../apps/backend/src/passwords/passwords.service.ts";
import { PoolReturnsService } from "../../apps/backend/src/pool-rules/pool-returns.service.ts";
import { Settings } from "../../apps/backend/src/settings.ts";
import { AdjustableClock } from "../../apps/backend/testing/adjustable-clock.ts";
import { TestUser } from "../../apps/backend/testing/test-company.ts";
import { createDemoCustomers } from "./demo-customers.ts";
import { scheduleDemoOpportunities } from "./demo-opportunities.ts";
import { applyDemoPoolRules } from "./demo-pool.ts";
import { configureDemoCompany } from "./demo-settings.ts";
import { createDemoTeamwork } from "./demo-teamwork.ts";
import { DemoTimeline, getDemoTime } from "./demo-timeline.ts";
import { scheduleDemoVisits, scheduleVisit } from "./demo-visits.ts";
import {
  ADMIN,
  DEMO_COMPANY,
  DEMO_PASSWORD,
  DEMO_PEOPLE,
  EMPTY_COMPANY,
  SALES_ACCOUNTS,
  SUSPENDED_COMPANY,
} from "./test-logins.ts";

const FOUNDING_DAY_OFFSET = -210;
const WATCHED_COUNT_PER_PERSON = 4;
const IDLE_CUSTOMER_INDEX = 6;
const OVERDUE_VISIT_DAY_OFFSET = -130;

type UserKey = { companyId: string; userId: string };

async function createCompany(
  app: INestApplication,
  company: { code: string; name: string },
): Promise<UserKey> {
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const passwordHash = await app.get(PasswordsService).hashPassword(DEMO_PASSWORD);
  return app
    .get(CompaniesService)
    .createCompany({ ...company, currency: "USD", timeZone }, { ...ADMIN, passwordHash });
}

async function signIn(app: INestApplication, user: UserKey): Promise<TestUser> {
  const session = await app
    .get(DatabaseService)
    .runAsUser(user, (caller) => app.get(AuthService).createSession(caller));
  return new TestUser(await app.getUrl(), session);
}

async function createDemoUsers(app: INestApplication): Promise<Map<string, TestUser>> {
  const { companyId, userId } = await createCompany(app, DEMO_COMPANY);
  const admin = await signIn(app, { companyId, userId });
  const usersByAccount = new Map([[ADMIN.account, admin]]);
  for (const { managerAccount = "", ...person } of DEMO_PEOPLE) {
    const user = await admin.post("/users", {
      ...person,
      managerId: usersByAccount.get(managerAccount)?.id,
      password: DEMO_PASSWORD,
    });
    usersByAccount.set(person.account, await signIn(app, { companyId, userId: user.id }));
  }
  return usersByAccount;
}

async function createDemoCompany(app: INestApplication, clock: AdjustableClock): Promise<void> {
  clock.setTime(getDemoTime(FOUNDING_DAY_OFFSET));
  const usersByAccount = await createDemoUsers(app);
  const timeline = new DemoTimeline(clock, usersByAccount);
  const stages = await configureDemoCompany(timeline);
  const customers = await createDemoCustomers(timeline);

  for (const owner of SALES_ACCOUNTS.map((account) => timeline.getUser(account))) {
    const ownCustomers = customers.filter(({ ownerId }) => ownerId === owner.id);
    for (const { id } of ownCustomers.slice(0, WATCHED_COUNT_PER_PERSON))
      await owner.put(`/customers/${id}/watch`);
    // Two stay idle: one is visited once, long ago, and the other never.
    const [overdueCustomer] = ownCustomers.splice(IDLE_CUSTOMER_INDEX, 2);
    scheduleVisit(timeline, owner, overdueCustomer as CustomerDto, OVERDUE_VISIT_DAY_OFFSET, 9);
    scheduleDemoOpportunities(timeline, owner, ownCustomers, stages);
    scheduleDemoVisits(timeline, owner, ownCustomers);
  }
  await timeline.runSteps();
  await createDemoTeamwork(timeline, customers);
  await applyDemoPoolRules(timeline.getUser(ADMIN.account), clock, app.get(PoolReturnsService));
  for (const user of usersByAccount.values()) await user.send("POST", "/auth/logout");
}

/** Enters the demo data through the API of a temporary server, so it obeys every rule. */
export async function loadDemoCompanies(databaseUrl: string): Promise<void> {
  const clock = new AdjustableClock();
  const app = await createApp({
    settings: new Settings({ DATABASE_URL: databaseUrl, LOG_LEVEL: "error" }),
    clock,
  });
  await app.listen(0, "127.0.0.1");
  try {
    await createDemoCompany(app, clock);
    await createCompany(app, EMPTY_COMPANY);
    const { companyId } = await createCompany(app, SUSPENDED_COMPANY);
    await app.get(CompaniesService).setSubscription(companyId, "suspended");
  } finally {
    await app.close();
  }
}
