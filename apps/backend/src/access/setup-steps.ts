import { ApiError } from "../common/api-error.ts";
import type { Identity } from "./caller.ts";

/** Refuses a request or a socket while a required step after sign-in is unfinished. */
export function assertSetupComplete(identity: Identity): void {
  if (identity.mustChangePassword) throw new ApiError("password_change_required");
  if (identity.mustSetUpTwoStep) throw new ApiError("two_step_setup_required");
}
