import type { QueuedWrite } from "@/lib/offline/outbox-item";
import { useSession } from "@/lib/session/account-context";
import { useGroupOptions } from "../groups/group-queries";
import { useUserOptions } from "../users/user-queries";
import { type CustomerValues, toCustomerFields } from "./customer-values";
import { buildCreateCustomerWrite } from "./customer-writes";

/** Returns the function that turns a new customer's form values into its queued write. */
export function useBuildCustomerWrite(): (id: string, values: CustomerValues) => QueuedWrite {
  const { user } = useSession();
  const groupOptions = useGroupOptions();
  const ownerOptions = useUserOptions("activeTeam");
  return (id, values) => {
    const customer = { ...toCustomerFields(values), id, ownerId: values.ownerId || null };
    const owner = ownerOptions.find(({ value }) => value === customer.ownerId);
    const group = groupOptions.find(({ value }) => value === customer.groupId);
    return buildCreateCustomerWrite(customer, {
      companyId: user.companyId,
      groupName: group?.label ?? null,
      ownerName: customer.ownerId && (owner?.label ?? user.displayName),
      createdAt: new Date().toISOString(),
    });
  };
}
