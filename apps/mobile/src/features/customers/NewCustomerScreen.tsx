import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { FormScreen } from "@/components/forms/FormScreen";
import { useAppForm } from "@/components/forms/use-app-form";
import { showToast } from "@/components/overlays/feedback";
import { generateId } from "@/lib/ids";
import { useSubmitWrite } from "@/lib/offline/use-outbox";
import { useSession } from "@/lib/session/account-context";
import { type CustomerValues, EMPTY_CUSTOMER_VALUES } from "./customer-values";
import { NewCustomerInputs } from "./NewCustomerInputs";
import { useBuildCustomerWrite } from "./use-build-customer-write";

const DRAFT_KEY = "customer:new";

export function NewCustomerScreen(): ReactNode {
  const { user } = useSession();
  const submitWrite = useSubmitWrite(DRAFT_KEY);
  const buildCustomerWrite = useBuildCustomerWrite();
  const [id] = useState(generateId);

  const createCustomer = async (values: CustomerValues): Promise<void> => {
    await submitWrite(buildCustomerWrite(id, values));
    showToast("Customer added", {
      action: { label: "Open", onPress: () => router.push(`/customers/${id}`) },
    });
  };
  const form = useAppForm<CustomerValues>({
    values: { ...EMPTY_CUSTOMER_VALUES, ownerId: user.id },
    onSubmit: createCustomer,
  });

  return (
    <FormScreen form={form} title="New customer" backTo="/customers" draftKey={DRAFT_KEY}>
      <NewCustomerInputs form={form} />
    </FormScreen>
  );
}
