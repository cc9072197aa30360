import { router, useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";
import { FormScreen } from "@/components/forms/FormScreen";
import { useAppForm } from "@/components/forms/use-app-form";
import { generateId } from "@/lib/ids";
import { useSession } from "@/lib/session/account-context";
import { useCreateOpportunityMutation } from "./opportunity-queries";
import { OpportunityFields, type OpportunityValues } from "./OpportunityFields";

export function NewOpportunityScreen(): ReactNode {
  const { customerId = "", customerName } = useLocalSearchParams<{
    customerId?: string;
    customerName?: string;
  }>();
  const { currency } = useSession().company;
  const [id] = useState(generateId);
  const { mutateAsync: createOpportunity } = useCreateOpportunityMutation();
  const form = useAppForm<OpportunityValues>({
    values: { customerId, title: "", amount: "", currency, expectedClose: "" },
    onSubmit: (values) => createOpportunity({ ...values, id }),
  });

  return (
    <FormScreen
      form={form}
      title="New opportunity"
      backTo="/pipeline"
      needsConnection
      onSaved={() => router.replace(`/opportunities/${id}`)}
    >
      <OpportunityFields form={form} customerName={customerName} />
    </FormScreen>
  );
}
