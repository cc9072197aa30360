/** The order of each policy's expected statuses. otherCompany is another company's administrator. */
export const CALLER_NAMES = [
  "owner",
  "guest",
  "colleague",
  "manager",
  "otherManager",
  "admin",
  "otherCompany",
  "nobody",
] as const;

export type CallerName = (typeof CALLER_NAMES)[number];

/** The route's documented success status. */
export const OK = "ok";

export const PUBLIC = [OK, OK, OK, OK, OK, OK, OK, OK];

// Routes that name no record. otherCompany acts in its own company.
export const SIGNED_IN = [OK, OK, OK, OK, OK, OK, OK, 401];
export const MANAGERS = [403, 403, 403, OK, OK, OK, OK, 401];
export const ADMINS = [403, 403, 403, 403, 403, OK, OK, 401];

// Routes that name a user or a setting of the company.
export const COMPANY_USERS = [OK, OK, OK, OK, OK, OK, 404, 401];
export const COMPANY_MANAGERS = [403, 403, 403, OK, OK, OK, 404, 401];
export const COMPANY_ADMINS = [403, 403, 403, 403, 403, OK, 404, 401];
export const LIST_ORDER_EDITORS = [403, 403, 403, OK, OK, OK, 409, 401];
export const TARGET_EDITORS = [403, 403, 403, OK, 403, OK, 404, 401];
export const OWNER_AND_ADMINS = [OK, 404, 404, 404, 404, OK, 404, 401];

// Routes that name a record of the owner. A missing role answers 403 whatever the id.
export const CUSTOMER_READERS = [OK, OK, 404, OK, 404, OK, 404, 401];
export const CUSTOMER_EDITORS = [OK, 403, 404, OK, 404, OK, 404, 401];
export const MANAGERS_OF_OWNER = [403, 403, 403, OK, 404, OK, 404, 401];
export const OWNER_AND_MANAGERS = [OK, 404, 404, OK, 404, OK, 404, 401];
export const OWNER_ONLY = [OK, 404, 404, 404, 404, 404, 404, 401];
export const AUTHOR_ONLY = [OK, 403, 404, 403, 404, 403, 404, 401];

// Routes that name the owner's event. otherManager sees it on the guest's schedule.
export const EVENT_READERS = [OK, OK, 404, OK, OK, OK, 404, 401];
export const ATTENDEES = [OK, OK, 404, 403, 403, 403, 404, 401];
export const ORGANIZER_ONLY = [OK, 403, 404, 403, 403, 403, 404, 401];
export const INVITEE_ONLY = [403, OK, 404, 403, 403, 403, 404, 401];
