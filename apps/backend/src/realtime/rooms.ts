import type { Identity } from "../access/caller.ts";

/** Who receives a socket event. The parts add up, and each socket gets the event once. */
export type Audience = {
  userIds?: readonly string[];
  /** These users, their managers at any depth, and the administrators. */
  ownerIds?: readonly string[];
  wholeCompany?: boolean;
};

// Client-made ids can repeat across companies, so every room name starts with the company.

export function getMemberRooms({ companyId, userId, teamIds }: Identity): string[] {
  const ownerRooms = teamIds?.map((ownerId) => `${companyId}:owner:${ownerId}`);
  return [companyId, `${companyId}:user:${userId}`, ...(ownerRooms ?? [`${companyId}:admins`])];
}

export function getAudienceRooms(companyId: string, audience: Audience): string[] {
  const { userIds = [], ownerIds = [], wholeCompany } = audience;
  if (wholeCompany) return [companyId];
  return [
    ...userIds.map((userId) => `${companyId}:user:${userId}`),
    ...ownerIds.map((ownerId) => `${companyId}:owner:${ownerId}`),
    ...(ownerIds.length > 0 ? [`${companyId}:admins`] : []),
  ];
}
