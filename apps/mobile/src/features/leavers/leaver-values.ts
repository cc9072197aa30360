import type { DeactivateLeaverDto } from "@roundbook/backend/leavers/dto/leaver.dto";
import type { Option } from "@/components/controls/options";
import { POOL_OPTION } from "../bulk-changes/pool-option";

/** An empty value leaves that kind of work with the leaver. */
export const EMPTY_LEAVER_VALUES = {
  /** User ids, or POOL_OPTION's value alone. */
  customerOwnerIds: [] as string[],
  prefersCustomerOwner: false,
  opportunityOwnerId: "",
  followUpOwnerId: "",
  eventOrganizerId: "",
  managerId: "",
};

export type LeaverValues = typeof EMPTY_LEAVER_VALUES;

export const UNDECIDED_OPTION: Option = { value: "", label: "Decide later" };

export function toLeaverRequest(values: LeaverValues): DeactivateLeaverDto {
  const { customerOwnerIds } = values;
  return {
    customerOwnerIds:
      customerOwnerIds.length > 0
        ? customerOwnerIds.filter((id) => id !== POOL_OPTION.value)
        : undefined,
    prefersCustomerOwner: values.prefersCustomerOwner,
    opportunityOwnerId: values.opportunityOwnerId || undefined,
    followUpOwnerId: values.followUpOwnerId || undefined,
    eventOrganizerId: values.eventOrganizerId || undefined,
    managerId: values.managerId || undefined,
  };
}
