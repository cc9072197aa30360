import { EVENT_RULES, EVENT_TYPE_LABELS } from "@roundbook/domain/events";
import MapPinIcon from "lucide-react-native/icons/map-pin";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { Button } from "@/components/controls/Button";
import { type Option, toOptions } from "@/components/controls/options";
import { SelectField } from "@/components/forms/SelectField";
import { TextField } from "@/components/forms/TextField";
import type { AppForm } from "@/components/forms/use-app-form";
import { useTheme } from "@/components/theme/use-theme";
import { CustomerField } from "../customers/CustomerField";
import { useCustomerQuery } from "../customers/customer-queries";
import { OpportunityField } from "../opportunities/OpportunityField";
import { EventTimeFields } from "./EventTimeFields";
import type { EventValues } from "./event-values";
import { InviteesField } from "./InviteesField";

const TYPE_OPTIONS = toOptions(EVENT_TYPE_LABELS);

type LinkedFieldName =
  "customerId" | "customerName" | "opportunityId" | "opportunityTitle" | "location";

function AddressSuggestion({
  customerId,
  onPress,
}: {
  customerId: string;
  onPress: (address: string) => void;
}): ReactNode {
  const { tw } = useTheme();
  const address = useCustomerQuery(customerId).customer?.address?.replace(/\s*\n\s*/g, ", ");
  if (!address) return null;
  return (
    <Button
      variant="link"
      icon={MapPinIcon}
      label="Use the customer's address"
      onPress={() => onPress(address)}
      style={tw`-my-2 self-start`}
    />
  );
}

type EventFieldsProps = { form: AppForm<EventValues>; eventId: string; timeNotice?: ReactNode };

export function EventFields({ form, eventId, timeNotice }: EventFieldsProps): ReactNode {
  const { customerId, customerName, opportunityTitle, location } = useWatch({
    control: form.fields.control,
  });
  const setField = (name: LinkedFieldName, value: string): void =>
    form.fields.setValue(name, value, { shouldDirty: true });

  const selectCustomer = ({ value, label }: Option): void => {
    if (value === customerId) return;
    setField("customerName", value && label);
    setField("opportunityId", "");
    setField("opportunityTitle", "");
  };

  return (
    <>
      <TextField form={form} name="title" rule={EVENT_RULES.title} />
      <SelectField form={form} name="type" label="Type" options={TYPE_OPTIONS} />
      <EventTimeFields form={form} eventId={eventId} />
      {timeNotice}
      <CustomerField
        form={form}
        name="customerId"
        valueLabel={customerName || undefined}
        onSelect={selectCustomer}
      />
      <OpportunityField
        form={form}
        name="opportunityId"
        customerId={customerId}
        valueLabel={opportunityTitle || undefined}
        onSelect={(opportunity) => {
          setField("opportunityTitle", opportunity.title);
          setField("customerId", opportunity.customerId);
          setField("customerName", opportunity.customerName);
        }}
      />
      <TextField form={form} name="location" rule={EVENT_RULES.location} />
      {customerId && !location ? (
        <AddressSuggestion
          customerId={customerId}
          onPress={(address) => setField("location", address)}
        />
      ) : null}
      <InviteesField
        form={form}
        name="inviteeIds"
        hint={
          customerId
            ? "If the customer is yours or your team's, invitees can read it until they decline."
            : undefined
        }
      />
    </>
  );
}
