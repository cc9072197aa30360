/** Every error code of the API, with the message that users see by default. */
export const ERROR_MESSAGES = {
  invalid: "Check the marked fields",
  company_not_found: "Company code not found",
  wrong_credentials: "Wrong account or password",
  two_step_code_required: "Enter the code from your authenticator app",
  wrong_two_step_code: "This code is wrong or has already been used",
  account_disabled: "Account disabled",
  subscription_inactive: "Subscription inactive",
  session_expired: "Your session has expired. Sign in again.",
  signed_out: "This device was signed out. Sign in again.",
  password_change_required: "Choose a new password to continue",
  two_step_setup_required: "Set up two-step sign-in to continue",
  forbidden: "You are not allowed to do this",
  not_found: "This record does not exist, or you no longer have access to it",
  conflict: "Changed by someone else",
  already_claimed: "Already claimed by someone else",
  already_logged: "You have already written a work log for this event",
  too_large: "The request is too large",
  rate_limited: "Too many attempts. Try again later.",
  unavailable: "The server is unavailable. Try again shortly.",
  internal: "Something went wrong on the server",
} as const;

export type ErrorCode = keyof typeof ERROR_MESSAGES;

export type FieldErrors = Record<string, string>;

export type ErrorBody = { code: ErrorCode; message: string; fields?: FieldErrors };
