import { useSession } from "@/lib/session/account-context";
import { useCustomerQuery } from "../customers/customer-queries";
import { useOwnFollowUpsQuery } from "../follow-ups/follow-up-queries";
import type { LoggingContext } from "./visit-previews";

/** Never waits: a record that has not loaded only makes a preview less complete. */
export function useLoggingContext(customerId: string | null): LoggingContext {
  const { user, company } = useSession();
  const { customer } = useCustomerQuery(customerId ?? "");
  const { followUps = [] } = useOwnFollowUpsQuery();
  return {
    author: user,
    timeZone: company.timeZone,
    followUps,
    lastVisitAt: customer?.lastVisitAt,
  };
}
