import type { CustomerMatchDto } from "@roundbook/backend/duplicates/dto/duplicate.dto";
import { CUSTOMER_RULES } from "@roundbook/domain/customers";
import type { MatchField } from "@roundbook/domain/duplicates";
import { validateText } from "@roundbook/domain/text-rules";
import { useWatch } from "react-hook-form";
import type { AppForm } from "@/components/forms/use-app-form";
import { useDebouncedValue } from "@/lib/use-debounced-value";
import type { CustomerValues } from "../customers/customer-values";
import { useMatchesQuery } from "./duplicate-queries";

const LOOKUP_DELAY_MS = 350;

/** Split so that each warning sits under the field that caused it, clear of the keyboard. */
type CustomerMatches = { nameMatches: CustomerMatchDto[]; otherMatches: CustomerMatchDto[] };

/** The field's text once it is changed and valid, so that an edit warns only of new matches. */
function useTypedValue({ fields }: AppForm<CustomerValues>, name: MatchField): string | undefined {
  const value = useDebouncedValue(
    useWatch({ control: fields.control, name }).trim(),
    LOOKUP_DELAY_MS,
  );
  const isChanged = value !== fields.formState.defaultValues?.[name];
  return value && isChanged && !validateText(CUSTOMER_RULES[name], value) ? value : undefined;
}

export function useCustomerMatches(
  form: AppForm<CustomerValues>,
  excludedId?: string,
): CustomerMatches {
  const name = useTypedValue(form, "name");
  const phone = useTypedValue(form, "phone");
  const taxId = useTypedValue(form, "taxId");
  const hasInput = Boolean(name ?? phone ?? taxId);
  const query = useMatchesQuery({ name, phone, taxId, excludedId }, hasInput);
  // Offline, the previous text's matches would stay on screen.
  const matches = hasInput && !query.isPaused ? (query.data?.matches ?? []) : [];
  return {
    nameMatches: matches.filter(({ matchedFields }) => matchedFields.includes("name")),
    otherMatches: matches.filter(({ matchedFields }) => !matchedFields.includes("name")),
  };
}
