import { isCreation, isUnsent, type OutboxItem, UNSENT_VERSION } from "./outbox-item";

/** Maps each unsent item to the unsent items that must be sent directly before it. */
function mapPrerequisites(items: readonly OutboxItem[]): Map<OutboxItem, OutboxItem[]> {
  const unsentItems = items.filter(isUnsent);
  // An edited item keeps its position, so it can name a record that is created later in the queue.
  const creationsByRecordId = new Map(
    unsentItems.filter(isCreation).map((item) => [item.recordId, item]),
  );
  const previousItemsByRecordId = new Map<string, OutboxItem>();
  const prerequisitesByItem = new Map<OutboxItem, OutboxItem[]>();
  for (const item of unsentItems) {
    const { recordId, dependsOn = [], previews } = item;
    const prerequisites = [
      previousItemsByRecordId.get(recordId),
      ...dependsOn.map((id) => creationsByRecordId.get(id)),
    ].filter((prerequisite) => prerequisite !== undefined);
    prerequisitesByItem.set(item, prerequisites);
    previousItemsByRecordId.set(recordId, item);
    // An edit of a log can create its follow-up.
    for (const preview of previews)
      if (preview.isNew) creationsByRecordId.set(preview.recordId, item);
  }
  return prerequisitesByItem;
}

/** The first waiting item that needs no unsent one. */
export function findNextItem(
  items: readonly OutboxItem[],
  skippedIds: ReadonlySet<string>,
): OutboxItem | undefined {
  for (const [item, prerequisites] of mapPrerequisites(items)) {
    if (item.status === "waiting" && prerequisites.length === 0 && !skippedIds.has(item.id)) {
      return item;
    }
  }
  return undefined;
}

/** The unsent items that wait for one of `ids`, directly or through another item. */
export function findDependentItems(
  items: readonly OutboxItem[],
  ids: readonly string[],
): OutboxItem[] {
  const prerequisitesByItem = mapPrerequisites(items);
  const blockingIds = new Set(ids);
  let previousSize = 0;
  while (blockingIds.size > previousSize) {
    previousSize = blockingIds.size;
    for (const [item, prerequisites] of prerequisitesByItem) {
      if (prerequisites.some(({ id }) => blockingIds.has(id))) blockingIds.add(item.id);
    }
  }
  return items.filter(({ id }) => blockingIds.has(id) && !ids.includes(id));
}

/**
 * The item's updatedAt, advanced past this device's own earlier writes to the record.
 * Anyone else's change breaks the chain, so it still causes a conflict.
 */
export function resolveVersion(item: OutboxItem, items: readonly OutboxItem[]): string {
  let version = (item.body?.updatedAt as string | undefined) ?? UNSENT_VERSION;
  for (const { resource, recordId, versions } of items) {
    if (resource === item.resource && recordId === item.recordId && versions?.before === version) {
      version = versions.after;
    }
  }
  return version;
}
