import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { FormScreen } from "@/components/forms/FormScreen";
import { useAppForm } from "@/components/forms/use-app-form";
import { Screen } from "@/components/layout/Screen";
import { QueryFallback } from "@/components/states/QueryFallback";
import { customersApi } from "@/lib/api/resources/customers";
import { type Customer, useCustomerQuery, useUpdateCustomerMutation } from "./customer-queries";
import { toCustomerFields, toCustomerValues } from "./customer-values";
import { CustomerInputs } from "./CustomerInputs";

const TITLE = "Edit customer";

function EditCustomerForm({ customer }: { customer: Customer }): ReactNode {
  const { id } = customer;
  const { mutateAsync: updateCustomer } = useUpdateCustomerMutation(id);
  const form = useAppForm({
    values: toCustomerValues(customer),
    onSubmit: (values, { newTag, tags, ...changedFields }) =>
      updateCustomer({
        ...changedFields,
        tags: tags || newTag ? toCustomerFields(values).tags : undefined,
        updatedAt: values.updatedAt ?? customer.updatedAt,
      }),
    fetchLatestValues: async () => toCustomerValues(await customersApi.getCustomer(id)),
  });
  return (
    <FormScreen
      form={form}
      title={TITLE}
      subtitle={customer.name}
      backTo={`/customers/${id}`}
      draftKey={`customer:${id}`}
      needsConnection
    >
      <CustomerInputs form={form} customerId={id} />
    </FormScreen>
  );
}

export function EditCustomerScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  // `query.data` outlives a loss of access, so the form keeps what was typed.
  const { query } = useCustomerQuery(id);
  if (query.data) return <EditCustomerForm customer={query.data} />;
  return (
    <Screen title={TITLE} backTo={`/customers/${id}`} width="narrow">
      <QueryFallback query={query} />
    </Screen>
  );
}
