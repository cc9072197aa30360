import PhoneIcon from "lucide-react-native/icons/phone";
import { type ReactNode, useState } from "react";
import { Button, type ButtonProps } from "@/components/controls/Button";
import { showToast } from "@/components/overlays/feedback";
import { OptionSheet } from "@/components/overlays/OptionSheet";
import { openPhone } from "@/lib/platform/open-link";
import { useContactsQuery } from "../contacts/contact-queries";
import type { Customer } from "./customer-queries";

type CallButtonProps = { customer: Customer; style: ButtonProps["style"] };

/** Calls the only number at once, and asks when the customer and its contacts have several. */
export function CallButton({ customer, style }: CallButtonProps): ReactNode {
  const { contacts = [] } = useContactsQuery(customer.id);
  const [isChoosing, setIsChoosing] = useState(false);
  const options = [customer, ...contacts].flatMap(({ id, name, phone }) =>
    phone ? [{ value: id, label: name, detail: phone }] : [],
  );

  const callRecord = (id: string | undefined): void => {
    const phone = options.find(({ value }) => value === id)?.detail;
    if (phone) openPhone(phone);
    else showToast("This customer has no phone number yet");
  };

  return (
    <>
      <Button
        variant="secondary"
        icon={PhoneIcon}
        label="Call"
        style={style}
        onPress={() => (options.length > 1 ? setIsChoosing(true) : callRecord(options[0]?.value))}
      />
      {isChoosing && (
        <OptionSheet
          title="Call"
          options={options}
          onChange={callRecord}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}
