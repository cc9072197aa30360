import { validateAmount } from "@roundbook/domain/money";
import { OPPORTUNITY_RULES } from "@roundbook/domain/opportunities";
import type { ReactNode } from "react";
import { DateField } from "@/components/forms/DateField";
import { DecimalField } from "@/components/forms/DecimalField";
import { SelectField } from "@/components/forms/SelectField";
import { TextField } from "@/components/forms/TextField";
import type { AppForm } from "@/components/forms/use-app-form";
import { useCurrencyOptions } from "../company/company-queries";
import { CustomerField } from "../customers/CustomerField";

export type OpportunityValues = {
  customerId: string;
  title: string;
  amount: string;
  currency: string;
  expectedClose: string;
  /** Absent for a new opportunity. */
  updatedAt?: string;
};

type OpportunityFieldsProps = { form: AppForm<OpportunityValues>; customerName?: string };

export function OpportunityFields({ form, customerName }: OpportunityFieldsProps): ReactNode {
  const currencyOptions = useCurrencyOptions();
  return (
    <>
      <CustomerField form={form} name="customerId" valueLabel={customerName} isRequired />
      <TextField form={form} name="title" rule={OPPORTUNITY_RULES.title} />
      <DecimalField
        form={form}
        name="amount"
        label="Amount"
        isRequired
        validate={(amount) => validateAmount("Amount", amount)}
      />
      <SelectField
        form={form}
        name="currency"
        label="Currency"
        isRequired
        options={currencyOptions}
        valueLabel={form.fields.getValues("currency")}
      />
      <DateField form={form} name="expectedClose" label="Expected close" isRequired />
    </>
  );
}
