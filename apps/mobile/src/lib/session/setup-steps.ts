import type { SessionDto } from "@roundbook/backend/auth/dto/session.dto";

/** The flags of the steps that the server can demand after sign-in, in the order they are shown. */
const SETUP_STEPS = ["mustChangePassword", "mustSetUpTwoStep"] as const;

export type SetupStep = (typeof SETUP_STEPS)[number];

export function findSetupStep({ user }: SessionDto): SetupStep | undefined {
  return SETUP_STEPS.find((step) => user[step]);
}
