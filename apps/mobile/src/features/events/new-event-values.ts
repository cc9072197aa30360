import { isIsoDate } from "@roundbook/domain/dates";
import { EVENT_TYPES } from "@roundbook/domain/events";
import { addHours } from "date-fns/addHours";
import { isSameDay } from "date-fns/isSameDay";
import { isValid } from "date-fns/isValid";
import { parseISO } from "date-fns/parseISO";
import { setHours } from "date-fns/setHours";
import { startOfHour } from "date-fns/startOfHour";
import type { EventValues } from "./event-values";

const DEFAULT_START_HOUR = 9;

/** The query parameters of /events/new. `startAt` is a timestamp or a date. */
export type NewEventParams = Partial<
  Record<
    | "title"
    | "type"
    | "startAt"
    | "customerId"
    | "customerName"
    | "opportunityId"
    | "opportunityTitle"
    | "location"
    | "followUpId",
    string
  >
>;

function getStartTime(startAt: string, now: Date): Date {
  const requestedTime = parseISO(startAt);
  const nextHour = addHours(startOfHour(now), 1);
  if (!isValid(requestedTime)) return nextHour;
  if (!isIsoDate(startAt)) return requestedTime;
  return isSameDay(requestedTime, now) ? nextHour : setHours(requestedTime, DEFAULT_START_HOUR);
}

export function buildNewEventValues(params: NewEventParams, now: Date): EventValues {
  const startTime = getStartTime(params.startAt ?? "", now);
  return {
    title: params.title ?? "",
    type: EVENT_TYPES.find((type) => type === params.type) ?? "visit",
    startAt: startTime.toISOString(),
    endAt: addHours(startTime, 1).toISOString(),
    customerId: params.customerId ?? "",
    customerName: params.customerName ?? "",
    opportunityId: params.opportunityId ?? "",
    opportunityTitle: params.opportunityTitle ?? "",
    location: params.location ?? "",
    inviteeIds: [],
  };
}
