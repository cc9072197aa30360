import type { OpportunityDto } from "@roundbook/backend/opportunities/dto/opportunity.dto";
import type { ReactNode } from "react";
import type { FieldValues } from "react-hook-form";
import type { Option } from "@/components/controls/options";
import { SelectField } from "@/components/forms/SelectField";
import type { FieldProps } from "@/components/forms/use-form-field";
import { formatMoney } from "@/lib/format/numbers";
import { joinDetails } from "@/lib/format/text";
import { useCustomerOpportunitiesQuery, useTeamOpportunitiesQuery } from "./opportunity-queries";

const NO_OPPORTUNITY: Option = { value: "", label: "No opportunity" };

type OpportunityFieldProps<Values extends FieldValues> = FieldProps<Values> & {
  /** Limits the choices to this customer's. With "", they are the team's latest. */
  customerId?: string;
  /** The title of a selected opportunity that is not among the choices. */
  valueLabel?: string;
  onSelect?: (opportunity: OpportunityDto) => void;
};

/** An optional choice among open opportunities. */
export function OpportunityField<Values extends FieldValues>({
  customerId = "",
  onSelect,
  ...props
}: OpportunityFieldProps<Values>): ReactNode {
  const customerResult = useCustomerOpportunitiesQuery(customerId, "open");
  const teamQuery = useTeamOpportunitiesQuery(customerId === "");
  const opportunities = (customerId ? customerResult.opportunities : teamQuery.data) ?? [];
  const options = opportunities.map(({ id, title, customerName, stageName, amount, currency }) => ({
    value: id,
    label: title,
    detail: joinDetails([customerName, stageName, formatMoney(amount, currency)]),
  }));
  const isPartial = !customerId && teamQuery.hasNextPage;

  return (
    <SelectField
      hint={isPartial ? "Choose the customer first to see all of its opportunities" : undefined}
      {...props}
      label="Opportunity"
      options={[NO_OPPORTUNITY, ...options]}
      onSelect={({ value }) => {
        const opportunity = opportunities.find(({ id }) => id === value);
        if (opportunity) onSelect?.(opportunity);
      }}
    />
  );
}
