import type { NoticeDto } from "@roundbook/backend/notices/dto/notice.dto";
import { noticesApi } from "@/lib/api/resources/notices";
import { type ApiMutation, useApiMutation } from "@/lib/api/use-api-mutation";
import { type PagedQuery, usePagedQuery } from "@/lib/api/use-api-query";
import { useInvitationsQuery } from "../events/event-queries";

export function useNoticesQuery(): PagedQuery<NoticeDto> {
  return usePagedQuery({ queryKey: ["notices"], fetchPage: noticesApi.listNotices });
}

/** Pending invitations and notices. A notice about a pending invitation is not counted again. */
export function useInboxCount(): number {
  const { events: invitations = [] } = useInvitationsQuery();
  const { data: notices = [] } = useNoticesQuery();
  return new Set([
    ...invitations.map(({ id }) => id),
    ...notices.map(({ id, eventId }) => eventId ?? id),
  ]).size;
}

/** Dismisses one notice, or all of them when given no id. */
export function useDismissNoticesMutation(): ApiMutation<void, string | undefined> {
  return useApiMutation((id) =>
    id ? noticesApi.dismissNotice(id) : noticesApi.dismissAllNotices(),
  );
}
