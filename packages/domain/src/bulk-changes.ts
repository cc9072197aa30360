export const MAX_BULK_CUSTOMER_COUNT = 10_000;

export const BULK_LIMIT_MESSAGE = `At most ${MAX_BULK_CUSTOMER_COUNT.toLocaleString("en-US")} customers can be changed at once. Narrow the filter.`;

export const TAG_OPERATION_LABELS = { add: "Add tag", remove: "Remove tag" } as const;

export type TagOperation = keyof typeof TAG_OPERATION_LABELS;

export const MAX_LEAVER_CUSTOMER_COUNT = 50_000;

/** A leaver's customers can be spread over at most this many people. */
export const MAX_RECIPIENT_COUNT = 50;
