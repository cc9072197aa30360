import type { CompanyDto } from "@roundbook/backend/companies/dto/company.dto";
import { validateRate } from "@roundbook/domain/companies";
import type { ReactNode } from "react";
import { DecimalField } from "@/components/forms/DecimalField";
import { FormSheet } from "@/components/forms/FormSheet";
import { SelectField } from "@/components/forms/SelectField";
import { useAppForm } from "@/components/forms/use-app-form";
import { companyApi, type RateInput } from "@/lib/api/resources/company";
import { useCompanyOptionsQuery, useSetRateMutation } from "./company-queries";

type RateSheetProps = {
  company: CompanyDto;
  /** The currency whose rate is edited, or "" to add one. */
  currency: string;
  onClose: () => void;
};

function toFormValues({ rates }: CompanyDto, currency: string): RateInput {
  return rates.find((rate) => rate.currency === currency) ?? { currency, rate: "" };
}

export function RateSheet({ company, currency, onClose }: RateSheetProps): ReactNode {
  const { data: options, isFetching } = useCompanyOptionsQuery();
  const setRate = useSetRateMutation();
  const form = useAppForm({
    values: toFormValues(company, currency),
    onSubmit: (values) => setRate.mutateAsync(values),
    fetchLatestValues: async () => toFormValues(await companyApi.getCompany(), currency),
  });
  const usedCodes = [company.currency, ...company.rates.map((rate) => rate.currency)];
  const currencyOptions = (options?.currencies ?? [])
    .filter(({ code }) => !usedCodes.includes(code))
    .map(({ code, name }) => ({ value: code, label: code, detail: name }));

  return (
    <FormSheet
      form={form}
      title={currency ? `${currency} rate` : "Add a currency"}
      subtitle="Open opportunities use this rate. Closed ones keep the rate of their closing day."
      needsConnection
      onClose={onClose}
    >
      {!currency && (
        <SelectField
          form={form}
          name="currency"
          label="Currency"
          isRequired
          options={currencyOptions}
          isLoading={isFetching}
        />
      )}
      <DecimalField
        form={form}
        name="rate"
        label="Rate"
        hint={`What 1 ${form.fields.watch("currency") || "unit"} is worth in ${company.currency}`}
        isRequired
        validate={(rate) => validateRate("Rate", rate)}
      />
    </FormSheet>
  );
}
