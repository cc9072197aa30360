import type { ReactNode } from "react";
import { SelectField } from "@/components/forms/SelectField";
import type { AppForm } from "@/components/forms/use-app-form";
import { useHasRole, useSession } from "@/lib/session/account-context";
import { NO_OWNER_OPTION } from "../ownership/owner-options";
import { useUserOptions } from "../users/user-queries";
import type { CustomerValues } from "./customer-values";
import { CustomerInputs } from "./CustomerInputs";

/** The customer's fields and, for a manager, its first owner. */
export function NewCustomerInputs({ form }: { form: AppForm<CustomerValues> }): ReactNode {
  const { user } = useSession();
  const ownerOptions = useUserOptions("activeTeam");
  const ownerField = useHasRole("manager") && (
    <SelectField
      form={form}
      name="ownerId"
      label="Owner"
      options={[NO_OWNER_OPTION, ...ownerOptions]}
      valueLabel={form.fields.watch("ownerId") === user.id ? user.displayName : undefined}
    />
  );
  return <CustomerInputs form={form} ownerField={ownerField} />;
}
