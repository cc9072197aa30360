import type { FollowUpDto } from "@roundbook/backend/follow-ups/dto/follow-up.dto";
import type { UseQueryResult } from "@tanstack/react-query";
import { followUpsApi } from "@/lib/api/resources/follow-ups";
import { useApiQuery } from "@/lib/api/use-api-query";
import type { Book } from "@/lib/offline/book/book";
import type { WithSyncStatus } from "@/lib/offline/pending-records";
import { usePendingList } from "@/lib/offline/use-outbox";
import { useSession } from "@/lib/session/account-context";
import { useIsCustomerUnsent } from "../customers/customer-queries";

export type FollowUp = WithSyncStatus<FollowUpDto>;

type FollowUpsResult = { query: UseQueryResult<FollowUpDto[]>; followUps: FollowUp[] | undefined };

// One list for all three views, so that a follow-up moves between them at midnight without signal.
export const OWN_FOLLOW_UPS_QUERY = {
  queryKey: ["follow-ups", "own"],
  queryFn: (): Promise<FollowUpDto[]> => followUpsApi.listFollowUps(),
};

/** Open ones by date. One whose tick was refused stays, marked as not sent. */
function selectOpen(followUps: FollowUp[] | undefined): FollowUp[] | undefined {
  return followUps
    ?.filter(({ doneAt, syncStatus }) => !doneAt || syncStatus === "refused")
    .sort((a, b) => Date.parse(a.dueOn) - Date.parse(b.dueOn));
}

export function useOwnFollowUpsQuery(): FollowUpsResult {
  const { user } = useSession();
  const isOwn = ({ ownerId }: FollowUpDto): boolean => ownerId === user.id;
  const readFromBook = (book: Book): FollowUpDto[] | undefined =>
    book.hasWholeList("followUps") ? book.listFollowUps().filter(isOwn) : undefined;
  const query = useApiQuery({ ...OWN_FOLLOW_UPS_QUERY, readFromBook });
  const followUps = usePendingList("followUp", query, isOwn);
  return { query, followUps: selectOpen(followUps) };
}

/** One customer's open follow-ups, of any owner. */
export function useCustomerFollowUpsQuery(customerId: string): FollowUpsResult {
  const isCustomerUnsent = useIsCustomerUnsent(customerId);
  const query = useApiQuery({
    queryKey: ["follow-ups", "customer", customerId],
    queryFn: () => followUpsApi.listFollowUps({ customerId }),
    enabled: !isCustomerUnsent,
    readFromBook: (book) => book.filterByCustomer(customerId, book.listFollowUps()),
  });
  const ownQuery = useApiQuery({ ...OWN_FOLLOW_UPS_QUERY, enabled: false });
  // For an unopened customer outside the book, the user's own list is the best copy on the device.
  const followUps = usePendingList("followUp", query.data ? query : ownQuery, () => true);
  const customerFollowUps = followUps?.filter((followUp) => followUp.customerId === customerId);
  return { query, followUps: selectOpen(customerFollowUps) };
}
