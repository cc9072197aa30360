import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { FormScreen } from "@/components/forms/FormScreen";
import { SelectField } from "@/components/forms/SelectField";
import { useAppForm } from "@/components/forms/use-app-form";
import { showToast } from "@/components/overlays/feedback";
import { generateId } from "@/lib/ids";
import { useSubmitWrite } from "@/lib/offline/use-outbox";
import { useHasRole, useSession } from "@/lib/session/account-context";
import { useGroupOptions } from "../groups/group-queries";
import { NO_OWNER_OPTION } from "../ownership/owner-options";
import { useUserOptions } from "../users/user-queries";
import { type CustomerValues, EMPTY_CUSTOMER_VALUES, toCustomerFields } from "./customer-values";
import { buildCreateCustomerWrite } from "./customer-writes";
import { CustomerInputs } from "./CustomerInputs";

export function NewCustomerScreen(): ReactNode {
  const { user } = useSession();
  const isManager = useHasRole("manager");
  const submitWrite = useSubmitWrite();
  const groupOptions = useGroupOptions();
  const ownerOptions = useUserOptions("activeTeam");
  const [id] = useState(generateId);

  const createCustomer = async (values: CustomerValues): Promise<void> => {
    const customer = { ...toCustomerFields(values), id, ownerId: values.ownerId || null };
    const owner = ownerOptions.find(({ value }) => value === customer.ownerId);
    const group = groupOptions.find(({ value }) => value === customer.groupId);
    await submitWrite(
      buildCreateCustomerWrite(customer, {
        companyId: user.companyId,
        groupName: group?.label ?? null,
        ownerName: customer.ownerId && (owner?.label ?? user.displayName),
        createdAt: new Date().toISOString(),
      }),
    );
    showToast("Customer added", {
      action: { label: "Open", onPress: () => router.push(`/customers/${id}`) },
    });
  };
  const form = useAppForm<CustomerValues>({
    values: { ...EMPTY_CUSTOMER_VALUES, ownerId: user.id },
    onSubmit: createCustomer,
  });

  const ownerField = isManager && (
    <SelectField
      form={form}
      name="ownerId"
      label="Owner"
      options={[NO_OWNER_OPTION, ...ownerOptions]}
      valueLabel={user.displayName}
    />
  );
  return (
    <FormScreen form={form} title="New customer" backTo="/customers" draftKey="customer:new">
      <CustomerInputs form={form} ownerField={ownerField} />
    </FormScreen>
  );
}
