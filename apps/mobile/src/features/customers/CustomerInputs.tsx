import { CUSTOMER_RULES } from "@roundbook/domain/customers";
import type { ReactNode } from "react";
import { SelectField } from "@/components/forms/SelectField";
import { TextField } from "@/components/forms/TextField";
import type { AppForm } from "@/components/forms/use-app-form";
import { Grid } from "@/components/layout/Grid";
import { MatchWarning } from "../duplicates/MatchWarning";
import { useCustomerMatches } from "../duplicates/use-customer-matches";
import { useGroupOptions } from "../groups/group-queries";
import type { CustomerValues } from "./customer-values";
import { TagsField } from "./TagsField";

type CustomerInputsProps = {
  form: AppForm<CustomerValues>;
  /** Absent for a new customer. */
  customerId?: string;
  ownerField?: ReactNode;
};

export function CustomerInputs({ form, customerId, ownerField }: CustomerInputsProps): ReactNode {
  const groupOptions = [{ value: "", label: "No group" }, ...useGroupOptions()];
  const { nameMatches, otherMatches } = useCustomerMatches(form, customerId);
  return (
    <>
      <TextField
        form={form}
        name="name"
        rule={CUSTOMER_RULES.name}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <MatchWarning matches={nameMatches} />
      <Grid wideColumns={ownerField ? 2 : 1}>
        <SelectField form={form} name="groupId" label="Group" options={groupOptions} />
        {ownerField}
      </Grid>
      <TextField
        form={form}
        name="address"
        rule={CUSTOMER_RULES.address}
        autoCapitalize="words"
        autoCorrect={false}
        multiline
      />
      <Grid wideColumns={2}>
        <TextField form={form} name="phone" rule={CUSTOMER_RULES.phone} inputMode="tel" />
        <TextField
          form={form}
          name="taxId"
          rule={CUSTOMER_RULES.taxId}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </Grid>
      <MatchWarning matches={otherMatches} />
      <TagsField form={form} />
      <TextField
        form={form}
        name="keyNotes"
        rule={CUSTOMER_RULES.keyNotes}
        hint="What anyone should know before a visit."
        multiline
      />
    </>
  );
}
