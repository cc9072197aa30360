import assert from "node:assert/strict";
import { buildEventSpan, createEvent } from "../../../../apps/backend/testing/event-fixtures.ts";
import { getHoursAgo, getRelativeDate } from "../../../../apps/backend/testing/logging-scenario.ts";
import { buildCreateContactWrite } from "../../../../apps/mobile/src/features/contacts/contact-writes.ts";
import {
  EMPTY_CUSTOMER_VALUES,
  toCustomerFields,
} from "../../../../apps/mobile/src/features/customers/customer-values.ts";
import {
  buildCreateCustomerWrite,
  buildWatchWrite,
} from "../../../../apps/mobile/src/features/customers/customer-writes.ts";
import { toEventValues } from "../../../../apps/mobile/src/features/events/event-values.ts";
import {
  buildCreateEventWrite,
  buildReplyWrite,
  buildUpdateEventWrite,
} from "../../../../apps/mobile/src/features/events/event-writes.ts";
import { buildPostponeFollowUpWrite } from "../../../../apps/mobile/src/features/follow-ups/follow-up-writes.ts";
import {
  buildCreateVisitWrite,
  buildUpdateVisitWrite,
} from "../../../../apps/mobile/src/features/visits/visit-writes.ts";
import { toWorkLogValues } from "../../../../apps/mobile/src/features/work-logs/work-log-values.ts";
import {
  buildCreateWorkLogWrite,
  buildUpdateWorkLogWrite,
} from "../../../../apps/mobile/src/features/work-logs/work-log-writes.ts";
import { isUnsent } from "../../../../apps/mobile/src/lib/offline/outbox-item.ts";
import { applyPendingWrites } from "../../../../apps/mobile/src/lib/offline/pending-records.ts";

const RECENT_RECORD_COUNT = 6;
const PATHS = { customer: "customers", event: "events", workLog: "work-logs", visit: "visits" };

/**
 * Returns the function that builds a random write with the app's builders, or undefined when the
 * chosen kind has no record to act on. A creation holds `marker` in its text, and an edit appends
 * it. A write without text has a `setting`: a key, and the value that it gives that key.
 */
export async function createWorkload({ owner, colleague }, device, random) {
  const author = owner.session.user;
  const context = { author, timeZone: "UTC", followUps: [] };
  const invitation = await createEvent(colleague, { inviteeIds: [owner.id] });
  const idsByResource = { customer: [], event: [], workLog: [], visit: [] };
  const loggedEventIds = new Set();

  /** A recent record as a screen shows it: the fetched copy with the outbox's writes applied. */
  const pickRecord = async (resource) => {
    if (idsByResource[resource].length === 0) return undefined;
    const id = random.pickItem(idsByResource[resource].slice(-RECENT_RECORD_COUNT));
    const { status, body } = await owner.send("GET", `/${PATHS[resource]}/${id}`);
    assert.ok([200, 404].includes(status), `Reading ${resource} ${id} answered ${status}`);
    const options = {
      resource,
      fetchedAt: Date.now(),
      includesNewRecord: (record) => record.id === id,
    };
    return applyPendingWrites(
      status === 200 ? [body] : [],
      device.outbox.items.getValue(),
      options,
    )[0];
  };

  const buildCustomer = (marker) => {
    // A group that does not exist makes the server refuse the customer.
    const groupId = random.generateBoolean(0.04) ? random.generateUuid() : "";
    const fields = toCustomerFields({ ...EMPTY_CUSTOMER_VALUES, name: marker, groupId });
    const write = buildCreateCustomerWrite(
      { ...fields, id: random.generateUuid(), ownerId: owner.id },
      {},
    );
    return { write, expectsRefusal: groupId !== "" };
  };

  const buildContact = (marker, customer) => {
    const values = { name: marker, title: "", phone: "", email: "" };
    return { write: buildCreateContactWrite(random.generateUuid(), customer.id, values) };
  };

  const buildStar = (_marker, customer) => ({
    write: buildWatchWrite(customer, !customer.watched),
    setting: [`star:${customer.id}`, String(!customer.watched)],
  });

  const buildReply = () => {
    const status = random.pickItem(["accepted", "declined"]);
    return {
      write: buildReplyWrite(invitation, owner.id, status),
      setting: [`reply:${invitation.id}`, status],
    };
  };

  const buildEvent = (marker, customer) => {
    const values = {
      ...buildEventSpan(-2),
      title: marker,
      type: "visit",
      customerId: customer.id,
      inviteeIds: [],
    };
    return {
      write: buildCreateEventWrite({ id: random.generateUuid(), values, organizer: author }),
    };
  };

  const buildEventEdit = (marker, event) => {
    const changedValues = { title: `${event.title} ${marker}` };
    return {
      write: buildUpdateEventWrite({
        event,
        values: { ...toEventValues(event), ...changedValues },
        changedValues,
      }),
    };
  };

  const buildLog = (marker, event) => {
    if (loggedEventIds.has(event.id)) return undefined;
    loggedEventIds.add(event.id);
    const values = toWorkLogValues({ summary: marker, nextStepAt: getRelativeDate(7) });
    return {
      write: buildCreateWorkLogWrite(
        { id: random.generateUuid(), event, values, writtenAt: getHoursAgo(0) },
        context,
      ),
    };
  };

  const buildLogEdit = async (marker, log) => {
    const isStored = !device.outbox.items
      .getValue()
      .some((item) => item.recordId === log.id && isUnsent(item));
    // An edit from another device makes this one conflict.
    const expectsRefusal = isStored && random.generateBoolean(0.15);
    if (expectsRefusal)
      await owner.patch(`/work-logs/${log.id}`, { outcome: marker, updatedAt: log.updatedAt });
    const changedValues = { summary: `${log.summary} ${marker}` };
    const values = { ...toWorkLogValues(log), ...changedValues };
    return {
      write: buildUpdateWorkLogWrite({ log, values, changedValues }, context),
      expectsRefusal,
    };
  };

  const buildPostponement = (_marker, log) => {
    const dueOn = getRelativeDate(random.generateInteger(8, 90));
    return { write: buildPostponeFollowUpWrite(log, dueOn), setting: [`due:${log.id}`, dueOn] };
  };

  const buildVisit = (marker, customer) => ({
    write: buildCreateVisitWrite(
      random.generateUuid(),
      customer,
      { visitedAt: getHoursAgo(1), summary: marker },
      context,
    ),
  });

  const buildVisitEdit = (marker, visit) => ({
    write: buildUpdateVisitWrite(
      visit,
      { id: visit.customerId, name: "" },
      { summary: `${visit.summary} ${marker}` },
      context,
    ),
  });

  const kinds = [
    [buildCustomer],
    [buildReply],
    [buildContact, "customer"],
    [buildStar, "customer"],
    [buildEvent, "customer"],
    [buildVisit, "customer"],
    [buildEventEdit, "event"],
    [buildLog, "event"],
    [buildLog, "event"],
    [buildLogEdit, "workLog"],
    [buildPostponement, "workLog"],
    [buildVisitEdit, "visit"],
  ];

  return async (marker) => {
    const [buildOperation, resource] = random.pickItem(kinds);
    const record = resource && (await pickRecord(resource));
    if (resource && !record) return undefined;
    const operation = await buildOperation(marker, record);
    for (const preview of operation?.write.previews ?? []) {
      if (preview.isNew) idsByResource[preview.resource]?.push(preview.recordId);
    }
    return operation;
  };
}
