import { randomBytes } from "node:crypto";
import { TOTP } from "otpauth";
import { ApiClient, type ApiResponse } from "./api-client.ts";
import { TEST_PASSWORD, TestUser } from "./test-company.ts";

const TOTP_STEP_MS = 30_000;

/** Lets a test choose the client's address through X-Forwarded-For. */
export const TRUSTED_PROXY_ENVIRONMENT = { TRUSTED_PROXIES: "127.0.0.1" };

/** An address in a network of its own, from the IPv6 documentation range. */
export function generateAddress(): string {
  return `2001:db8:${randomBytes(2).toString("hex")}:${randomBytes(2).toString("hex")}::1`;
}

/** Sends the user's right login, changed by `overrides`. */
export function sendLogin(user: TestUser, overrides = {}, address?: string): Promise<ApiResponse> {
  const login = {
    companyCode: user.session.company.code,
    account: user.session.user.account,
    password: TEST_PASSWORD,
    ...overrides,
  };
  const headers = address ? { "X-Forwarded-For": address } : undefined;
  return new ApiClient(user.baseUrl).send("POST", "/auth/login", login, headers);
}

/** The same user with another session. */
export async function signInAgain(user: TestUser, overrides = {}): Promise<TestUser> {
  const { status, body } = await sendLogin(user, overrides);
  if (status !== 200) throw new Error(`Sign-in answered ${status}: ${JSON.stringify(body)}`);
  return new TestUser(user.baseUrl, body);
}

/** The error code that an ordinary request gets, or "ok". */
export async function getAccessCode(user: ApiClient): Promise<string> {
  return (await user.send("GET", "/users")).body.code ?? "ok";
}

export async function sendUserPatch(
  admin: ApiClient,
  user: { id: string },
  changes: object,
): Promise<ApiResponse> {
  const { updatedAt } = await admin.get(`/users/${user.id}`);
  return admin.send("PATCH", `/users/${user.id}`, { updatedAt, ...changes });
}

export async function sendCompanyPatch(admin: ApiClient, changes: object): Promise<ApiResponse> {
  const { updatedAt } = await admin.get("/company");
  return admin.send("PATCH", "/company", { updatedAt, ...changes });
}

export function generateTotpCode(secret: string, stepOffset = 0): string {
  return new TOTP({ secret }).generate({ timestamp: Date.now() + stepOffset * TOTP_STEP_MS });
}

/** Uses the current time step, so the next sign-in needs `generateTotpCode(secret, 1)`. */
export async function setUpTwoStep(
  user: ApiClient,
): Promise<{ secret: string; recoveryCodes: string[] }> {
  const { secret } = await user.post("/profile/two-step/start", { currentPassword: TEST_PASSWORD });
  const code = generateTotpCode(secret);
  return { secret, ...(await user.post("/profile/two-step/confirm", { code })) };
}

/** Sends `count` requests at once, and counts the responses by status. */
export async function countStatuses(
  count: number,
  send: (index: number) => Promise<ApiResponse>,
): Promise<Record<number, number>> {
  const responses = await Promise.all(Array.from({ length: count }, (_, index) => send(index)));
  const countsByStatus: Record<number, number> = {};
  for (const { status } of responses) countsByStatus[status] = (countsByStatus[status] ?? 0) + 1;
  return countsByStatus;
}
