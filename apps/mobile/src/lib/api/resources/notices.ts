import type { NoticePageDto } from "@roundbook/backend/notices/dto/notice.dto";
import { api } from "../client";

// One more than a badge can show, so the first page is enough for the count.
const PAGE_SIZE = 100;

export const noticesApi = {
  listNotices: (cursor?: string): Promise<NoticePageDto> =>
    api.get("/notices", { cursor, limit: PAGE_SIZE }),
  dismissNotice: (id: string): Promise<void> => api.delete(`/notices/${id}`),
  dismissAllNotices: (): Promise<void> => api.delete("/notices"),
  savePushToken: (pushToken: string): Promise<void> => api.put("/push-token", { pushToken }),
};
