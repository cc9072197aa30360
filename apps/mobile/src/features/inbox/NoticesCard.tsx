import type { NoticeDto } from "@roundbook/backend/notices/dto/notice.dto";
import type { ReactNode } from "react";
import { Button } from "@/components/controls/Button";
import { Card } from "@/components/display/Card";
import { ShowMoreButton } from "@/components/layout/ShowMoreButton";
import { showErrorToast } from "@/components/overlays/feedback";
import { QueryFallback } from "@/components/states/QueryFallback";
import type { PagedQuery } from "@/lib/api/use-api-query";
import { useDismissNoticesMutation } from "./inbox-queries";
import { isDismissible, NoticeRow } from "./NoticeRow";

export function NoticesCard({ query }: { query: PagedQuery<NoticeDto> }): ReactNode {
  const notices = query.data;
  const dismissal = useDismissNoticesMutation();
  const dismissNotices = (id?: string): Promise<void> =>
    dismissal.mutateAsync(id).catch(showErrorToast);
  if (!notices) return <QueryFallback query={query} />;
  return (
    <Card
      hasRows
      title="Updates"
      action={
        notices.some(isDismissible) && (
          <Button
            variant="link"
            label="Clear"
            accessibilityLabel="Clear updates"
            needsConnection
            onPress={dismissNotices}
          />
        )
      }
    >
      {notices.map((notice) => (
        <NoticeRow key={notice.id} notice={notice} onDismiss={() => dismissNotices(notice.id)} />
      ))}
      <ShowMoreButton query={query} />
    </Card>
  );
}
