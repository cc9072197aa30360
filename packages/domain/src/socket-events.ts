/** Payloads hold only ids: the app reads the records through the API, which checks visibility. */
export type SocketPayloads = {
  "invitation:new": { eventId: string };
  "attendee:updated": { eventId: string; userId: string };
  "event:changed": { eventId: string };
  "customer:claimed": { customerId: string };
  "customer:owner-changed": { customerIds: string[] };
  "opportunity:moved": { opportunityId: string };
  /** Created, edited, deleted or restored. */
  "opportunity:changed": { opportunityId: string };
  "notice:new": Record<string, never>;
  /** An import or its undo was committed, and can have changed any record. */
  "import:finished": Record<string, never>;
};

export type SocketEvent = keyof SocketPayloads;
