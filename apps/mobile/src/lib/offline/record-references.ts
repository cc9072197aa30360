// Finds and removes the customers, opportunities and events that a cached result refers to.

const ID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === "object" && value !== null;
}

/** The records that the user must be able to see in order to keep `row`. */
function listRequiredIds(row: Record<string, unknown>): string[] {
  const isOpportunity = "stageId" in row && "expectedClose" in row;
  const isCustomerOrEvent = "taxId" in row || "organizerId" in row;
  // An opportunity shows its customer's name even to someone who cannot open that customer.
  const ids = isOpportunity
    ? [row.id]
    : [isCustomerOrEvent && row.id, row.customerId, row.opportunityId, row.eventId];
  return ids.filter((id): id is string => typeof id === "string" && ID_PATTERN.test(id));
}

export function listReferencedIds(value: unknown): string[] {
  if (!isObject(value)) return [];
  return [...listRequiredIds(value), ...Object.values(value).flatMap(listReferencedIds)];
}

/** `value` without the rows that refer to `hiddenIds`. Undefined when `value` is such a row. */
export function omitHiddenRows(value: unknown, hiddenIds: ReadonlySet<string>): unknown {
  if (Array.isArray(value)) {
    return value.map((row) => omitHiddenRows(row, hiddenIds)).filter((row) => row !== undefined);
  }
  if (!isObject(value)) return value;
  if (listRequiredIds(value).some((id) => hiddenIds.has(id))) return undefined;
  return Object.fromEntries(
    Object.entries(value).map(([key, field]) => [key, omitHiddenRows(field, hiddenIds) ?? null]),
  );
}
