import type { OpportunityDto } from "@roundbook/backend/opportunities/dto/opportunity.dto";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { FormScreen } from "@/components/forms/FormScreen";
import { useAppForm } from "@/components/forms/use-app-form";
import { Screen } from "@/components/layout/Screen";
import { QueryFallback } from "@/components/states/QueryFallback";
import { opportunitiesApi } from "@/lib/api/resources/opportunities";
import { useOpportunityQuery, useUpdateOpportunityMutation } from "./opportunity-queries";
import { OpportunityFields, type OpportunityValues } from "./OpportunityFields";

function toFormValues(opportunity: OpportunityDto): OpportunityValues {
  const { customerId, title, amount, currency, expectedClose, updatedAt } = opportunity;
  return { customerId, title, amount, currency, expectedClose, updatedAt };
}

function EditOpportunityForm({ opportunity }: { opportunity: OpportunityDto }): ReactNode {
  const { id, customerName } = opportunity;
  const { mutateAsync: updateOpportunity } = useUpdateOpportunityMutation(id);
  const form = useAppForm({
    values: toFormValues(opportunity),
    onSubmit: ({ updatedAt = opportunity.updatedAt }, changes) =>
      updateOpportunity({ ...changes, updatedAt }),
    fetchLatestValues: async () => toFormValues(await opportunitiesApi.getOpportunity(id)),
  });
  return (
    <FormScreen
      form={form}
      title="Edit opportunity"
      backTo={`/opportunities/${id}`}
      needsConnection
    >
      <OpportunityFields form={form} customerName={customerName} />
    </FormScreen>
  );
}

export function EditOpportunityScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useOpportunityQuery(id);
  if (query.data) return <EditOpportunityForm opportunity={query.data} />;
  return (
    <Screen title="Edit opportunity" backTo="/pipeline" width="narrow">
      <QueryFallback query={query} />
    </Screen>
  );
}
