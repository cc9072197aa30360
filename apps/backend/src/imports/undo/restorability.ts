import type { Lookups } from "../lookups/lookups.service.ts";
import type { ImportRecord } from "../records/records.ts";

type References = ImportRecord & {
  ownerId?: string | null;
  managerId?: string | null;
  groupId?: string | null;
  stageId?: string;
  currency?: string;
  closedAt?: string | null;
};

/** False when the earlier values name a user, group, stage or rate that is no longer available. */
export function isRestorable(before: References, current: References, lookups: Lookups): boolean {
  const { users, groups, stages, ratesByCurrency } = lookups;
  const { ownerId, managerId, groupId, stageId, currency, closedAt } = before;
  if (groupId && !groups.hasStoredGroup(groupId)) return false;
  if (stageId && !stages.getStage(stageId)) return false;
  if (closedAt) return true;
  if (currency && !ratesByCurrency.has(currency)) return false;
  if (managerId && managerId !== current.managerId && !users.getUser(managerId)?.active)
    return false;
  const givesWork = ownerId && (ownerId !== current.ownerId || current.closedAt);
  return !givesWork || users.getUser(ownerId)?.active === true;
}
