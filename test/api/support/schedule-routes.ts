import { buildEventBody } from "../../../apps/backend/testing/event-fixtures.ts";
import { getHoursAgo } from "../../../apps/backend/testing/logging-scenario.ts";
import {
  ATTENDEES,
  AUTHOR_ONLY,
  CUSTOMER_READERS,
  EVENT_READERS,
  INVITEE_ONLY,
  ORGANIZER_ONLY,
  OWNER_AND_MANAGERS,
  OWNER_ONLY,
  PUBLIC,
  SIGNED_IN,
} from "./access-policies.ts";
import type { RouteTable } from "./route-table.ts";

export const SCHEDULE_ROUTES: RouteTable = {
  "GET /events": [SIGNED_IN],
  "POST /events": [
    CUSTOMER_READERS,
    ({ customer }) => ({ body: buildEventBody({ customerId: customer.id }) }),
  ],
  "GET /events/{id}": [EVENT_READERS],
  "PATCH /events/{id}": [
    ORGANIZER_ONLY,
    ({ event }) => ({ body: { updatedAt: event.updatedAt, title: "Renamed" } }),
  ],
  "DELETE /events/{id}": [ORGANIZER_ONLY],
  "POST /events/{id}/respond": [INVITEE_ONLY, () => ({ body: { status: "accepted" } })],
  "POST /events/{id}/attendance": [
    ORGANIZER_ONLY,
    ({ guest }) => ({ body: { userId: guest.id, status: "attended" } }),
  ],
  "GET /customers/{id}/events": [CUSTOMER_READERS],
  "GET /invitations": [SIGNED_IN],
  "GET /notices": [SIGNED_IN],
  "DELETE /notices": [SIGNED_IN],
  "DELETE /notices/{id}": [OWNER_ONLY],

  "GET /events/{id}/calendar-file": [EVENT_READERS],
  "GET /calendar/address": [SIGNED_IN],
  "POST /calendar/address": [SIGNED_IN],
  "DELETE /calendar/address": [SIGNED_IN],
  "GET /calendar/feeds/{secret}/roundbook.ics": [
    PUBLIC,
    ({ feedSecret }) => ({ path: { secret: feedSecret } }),
  ],

  "GET /events/{id}/work-logs": [EVENT_READERS],
  "POST /events/{id}/work-logs": [
    ATTENDEES,
    ({ comingEvent }) => ({ path: { id: comingEvent.id }, body: { summary: "Measured." } }),
  ],
  "GET /work-logs": [SIGNED_IN],
  "GET /work-logs/{id}": [CUSTOMER_READERS],
  "PATCH /work-logs/{id}": [
    AUTHOR_ONLY,
    ({ workLog }) => ({ body: { updatedAt: workLog.updatedAt, summary: "Edited." } }),
  ],
  "DELETE /work-logs/{id}": [AUTHOR_ONLY],

  "GET /customers/{id}/visits": [CUSTOMER_READERS],
  "POST /customers/{id}/visits": [
    CUSTOMER_READERS,
    () => ({ body: { visitedAt: getHoursAgo(1), summary: "Met the buyer." } }),
  ],
  "GET /visits/{id}": [CUSTOMER_READERS],
  "PATCH /visits/{id}": [
    AUTHOR_ONLY,
    ({ visit }) => ({ body: { updatedAt: visit.updatedAt, summary: "Edited." } }),
  ],
  "DELETE /visits/{id}": [AUTHOR_ONLY],

  "GET /follow-ups": [SIGNED_IN],
  "POST /follow-ups/{id}/done": [OWNER_AND_MANAGERS],
  "POST /follow-ups/{id}/reopen": [OWNER_AND_MANAGERS],
  "POST /follow-ups/{id}/postpone": [OWNER_AND_MANAGERS, () => ({ body: { dueOn: "2099-03-01" } })],
};
