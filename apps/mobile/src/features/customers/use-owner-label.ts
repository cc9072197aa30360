import { useSession } from "@/lib/session/account-context";
import type { Customer } from "./customer-queries";

export function useOwnerLabel({ ownerId, ownerName }: Customer): string {
  return ownerId === useSession().user.id ? "You" : (ownerName ?? "Unowned");
}
