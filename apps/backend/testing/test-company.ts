import { randomUUID } from "node:crypto";
import type { INestApplication } from "@nestjs/common";
import type { Role } from "@roundbook/domain/roles";
import { hashSync } from "bcryptjs";
import { AuthService } from "../src/auth/auth.service.ts";
import type { NewSessionDto } from "../src/auth/dto/session.dto.ts";
import { CompaniesService } from "../src/companies/companies.service.ts";
import { DatabaseService } from "../src/database/database.service.ts";
import { UsersService } from "../src/users/users.service.ts";
import { ApiClient } from "./api-client.ts";

export const TEST_PASSWORD = randomUUID();
const passwordHash = hashSync(TEST_PASSWORD, 4);

/** A signed-in user. */
export class TestUser extends ApiClient {
  readonly id: string;

  constructor(
    baseUrl: string,
    readonly session: NewSessionDto,
  ) {
    super(baseUrl, session.token);
    this.id = session.user.id;
  }
}

/**
 * `manager` leads `owner` and `colleague`; `otherManager` leads `guest`. The last three names are
 * only the parts that these salespeople usually play: the company starts with no customers.
 */
export type TestCompany = Record<
  "admin" | "manager" | "otherManager" | "owner" | "colleague" | "guest",
  TestUser
> & {
  id: string;
  code: string;
  addUser: (displayName: string, role: Role, manager?: TestUser) => Promise<TestUser>;
};

export type TestCompanyOptions = { currency?: string; timeZone?: string };

export async function createTestCompany(
  app: INestApplication,
  baseUrl: string,
  { currency = "USD", timeZone = "UTC" }: TestCompanyOptions = {},
): Promise<TestCompany> {
  const code = `test-${randomUUID().slice(0, 8)}`;
  const database = app.get(DatabaseService);
  const { companyId, userId: adminId } = await app
    .get(CompaniesService)
    .createCompany(
      { code, name: "Test Supply", currency, timeZone },
      { account: "ada.admin", displayName: "Ada Admin", passwordHash },
    );

  const signIn = async (userId: string): Promise<TestUser> => {
    const session = await database.runAsUser({ companyId, userId }, (caller) =>
      app.get(AuthService).createSession(caller),
    );
    return new TestUser(baseUrl, session);
  };
  const addUser: TestCompany["addUser"] = async (displayName, role, manager) => {
    const user = {
      account: displayName.replaceAll(" ", "."),
      displayName,
      role,
      managerId: manager?.id,
      passwordHash,
    };
    return signIn(
      await database.runAsTenant(companyId, (tenant) =>
        app.get(UsersService).addUser(tenant, user),
      ),
    );
  };

  const manager = await addUser("Mia Manager", "manager");
  const otherManager = await addUser("Noah North", "manager");
  return {
    id: companyId,
    code,
    addUser,
    manager,
    otherManager,
    admin: await signIn(adminId),
    owner: await addUser("Olivia Owner", "sales", manager),
    colleague: await addUser("Colin Colleague", "sales", manager),
    guest: await addUser("Gina Guest", "sales", otherManager),
  };
}
