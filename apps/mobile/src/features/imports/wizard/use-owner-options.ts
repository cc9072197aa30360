import { POOL_OWNER } from "@roundbook/domain/imports";
import type { Option } from "@/components/controls/options";
import { useUserOptions } from "@/features/users/user-queries";
import type { ImportDraft } from "@/lib/api/resources/imports";
import { useSession } from "@/lib/session/account-context";

const POOL_OPTION = {
  value: POOL_OWNER,
  label: "Nobody (the pool)",
  detail: "Everyone can read and claim these customers",
};

/** Only a customer can be without an owner. In a file of contacts, the owner is a new customer's. */
export function useOwnerOptions({ kind, mapping }: ImportDraft): {
  options: Option[];
  defaultId: string;
} {
  const { user } = useSession();
  const teamOptions = useUserOptions("activeTeam");
  return {
    options:
      kind === "customers" || kind === "contacts" ? [POOL_OPTION, ...teamOptions] : teamOptions,
    defaultId: mapping.defaultOwner ?? user.id,
  };
}
