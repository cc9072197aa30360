import { DEFAULT_PAGE_SIZE } from "@roundbook/domain/request-limits";
import { router } from "expo-router";
import PlusIcon from "lucide-react-native/icons/plus";
import { type ReactNode, useState } from "react";
import type { FieldValues } from "react-hook-form";
import { Button } from "@/components/controls/Button";
import type { Option } from "@/components/controls/options";
import { SelectField, type SelectFieldProps } from "@/components/forms/SelectField";
import { joinDetails } from "@/lib/format/text";
import { useDebouncedValue } from "@/lib/use-debounced-value";
import { useCustomersQuery } from "./customer-queries";

const NO_CUSTOMER: Option = { value: "", label: "No customer" };

type CustomerFieldProps<Values extends FieldValues> = Omit<
  SelectFieldProps<Values>,
  "label" | "options" | "onSearch"
> & { label?: string };

/** A customer picker with search. `valueLabel` names a customer set by the form. */
export function CustomerField<Values extends FieldValues>({
  label = "Customer",
  valueLabel,
  onSelect,
  ...props
}: CustomerFieldProps<Values>): ReactNode {
  const [searchText, setSearchText] = useState("");
  const [selectedOption, setSelectedOption] = useState<Option>();
  const { query, customers = [] } = useCustomersQuery({
    q: useDebouncedValue(searchText.trim()) || undefined,
  });
  const options = customers
    .slice(0, DEFAULT_PAGE_SIZE)
    .map(({ id, name, groupName, ownerName }) => ({
      value: id,
      label: name,
      detail: joinDetails([groupName, ownerName ?? "Unowned"]),
    }));
  const customerId: string = props.form.fields.watch(props.name);
  // A required choice with no options would be a dead end.
  const offersNewCustomer = props.isRequired && query.isSuccess && customers.length === 0;

  return (
    <>
      <SelectField
        {...props}
        label={label}
        options={props.isRequired || searchText ? options : [NO_CUSTOMER, ...options]}
        valueLabel={selectedOption?.value === customerId ? selectedOption.label : valueLabel}
        isLoading={query.isFetching}
        onSearch={setSearchText}
        onSelect={(option) => {
          setSelectedOption(option);
          onSelect?.(option);
        }}
      />
      {offersNewCustomer && (
        <Button
          variant="secondary"
          icon={PlusIcon}
          label="New customer"
          onPress={() => router.push("/customers/new")}
        />
      )}
    </>
  );
}
