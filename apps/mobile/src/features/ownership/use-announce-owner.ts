import type { CustomerDto } from "@roundbook/backend/customers/dto/customer.dto";
import { showToast } from "@/components/overlays/feedback";
import { goBack } from "@/lib/navigation";
import { useUserOptions } from "../users/user-queries";

/** Confirms an owner change, and leaves the screen of a customer that went to another team. */
export function useAnnounceOwner(): (customer: CustomerDto) => void {
  const teamOptions = useUserOptions("team");
  return ({ name, ownerId, ownerName }) => {
    showToast(ownerName ? `${ownerName} now owns ${name}` : `${name} is now in the pool`);
    if (ownerId && !teamOptions.some(({ value }) => value === ownerId)) goBack("/customers");
  };
}
