import type { EventDto } from "@roundbook/backend/events/dto/event.dto";
import { useState } from "react";
import { requestConfirmation } from "@/components/overlays/feedback";
import { hasErrorCode } from "@/lib/api/api-error";
import { workLogsApi } from "@/lib/api/resources/work-logs";
import { generateId } from "@/lib/ids";
import { useSubmitWrite } from "@/lib/offline/use-outbox";
import type { LoggingContext } from "../visits/visit-previews";
import { getDraftKey } from "./work-log-drafts";
import type { WorkLog } from "./work-log-queries";
import type { WorkLogValues } from "./work-log-values";
import {
  buildCreateWorkLogWrite,
  buildMergeWorkLogWrite,
  buildUpdateWorkLogWrite,
} from "./work-log-writes";

/** Resolves with the id of the log that now holds the text. */
type SaveWorkLog = (
  values: WorkLogValues,
  changedValues: Partial<WorkLogValues>,
) => Promise<string>;

/** Edits `log`, or creates one. When another device got there first, it offers to merge the two. */
export function useSaveWorkLog(
  event: EventDto,
  log: WorkLog | undefined,
  context: LoggingContext,
): SaveWorkLog {
  const submitWrite = useSubmitWrite(getDraftKey(log?.id ?? event.id));
  const [id] = useState(generateId);

  const offerMerge = async (values: WorkLogValues, refusal: unknown): Promise<string> => {
    const eventLogs = await workLogsApi.listEventLogs(event.id);
    const storedLog = eventLogs.find(({ authorId }) => authorId === context.author.id);
    if (!storedLog) throw refusal;
    const isConfirmed = await requestConfirmation({
      title: "Merge with your earlier log?",
      message: `You already wrote this for the event:\n\n“${storedLog.summary}”\n\nMerging keeps both texts.`,
      confirmLabel: "Merge",
    });
    if (!isConfirmed) throw refusal;
    await submitWrite(buildMergeWorkLogWrite(storedLog, values, context));
    return storedLog.id;
  };

  return async (values, changedValues) => {
    if (log) {
      await submitWrite(buildUpdateWorkLogWrite({ log, values, changedValues }, context));
      return log.id;
    }
    try {
      const writtenAt = new Date().toISOString();
      await submitWrite(buildCreateWorkLogWrite({ id, event, values, writtenAt }, context));
      return id;
    } catch (error) {
      if (!hasErrorCode(error, "already_logged")) throw error;
      return offerMerge(values, error);
    }
  };
}
