import type { FollowUpDto } from "@roundbook/backend/follow-ups/dto/follow-up.dto";
import type { IsoDate } from "@roundbook/domain/dates";
import type { QueuedWrite } from "../../lib/offline/outbox-item";

/** A work log may give a next-step date without naming the step. */
export function getFollowUpTitle({ nextStep }: { nextStep: string | null }): string {
  return nextStep || "Follow up";
}

function buildFollowUpWrite(
  followUp: FollowUpDto,
  action: { route: string; label: string },
  fields: Partial<FollowUpDto>,
): QueuedWrite {
  const { id } = followUp;
  return {
    method: "POST",
    path: `/follow-ups/${id}/${action.route}`,
    resource: "followUp",
    // A follow-up has its log's id, and a refused tick must not block an edit of that log.
    recordId: `follow-up:${id}`,
    dependsOn: [id],
    title: `${action.label}: ${getFollowUpTitle(followUp)}`,
    previews: [{ resource: "followUp", recordId: id, fields }],
  };
}

export function buildTickFollowUpWrite(followUp: FollowUpDto, doneAt: string): QueuedWrite {
  return buildFollowUpWrite(followUp, { route: "done", label: "Done" }, { doneAt });
}

export function buildReopenFollowUpWrite(followUp: FollowUpDto): QueuedWrite {
  return buildFollowUpWrite(followUp, { route: "reopen", label: "Reopen" }, { doneAt: null });
}

export function buildPostponeFollowUpWrite(followUp: FollowUpDto, dueOn: IsoDate): QueuedWrite {
  const write = buildFollowUpWrite(followUp, { route: "postpone", label: "Postpone" }, { dueOn });
  return { ...write, body: { dueOn } };
}
