import type { ImportMappingDto } from "@roundbook/backend/imports/dto/import-request.dto";
import type { ReactNode } from "react";
import { Checkbox } from "@/components/controls/Checkbox";
import { Select } from "@/components/controls/Select";
import { Card } from "@/components/display/Card";
import { Text } from "@/components/display/Text";
import { FieldFrame } from "@/components/forms/FieldFrame";
import { useTheme } from "@/components/theme/use-theme";
import type { ImportDraft } from "@/lib/api/resources/imports";
import { useOwnerOptions } from "./use-owner-options";

const OWNER_FIELDS = {
  customers: {
    label: "Default owner",
    hint: "For new customers whose owner is missing or unknown.",
  },
  contacts: { label: "Default owner", hint: "For the customers that this file creates." },
  opportunities: {
    label: "Default owner",
    hint: "For unknown owners. A row without an owner goes to its customer's owner.",
  },
  visits: { label: "Default author", hint: "For visits whose author is missing or unknown." },
};

type DefaultsCardProps = { draft: ImportDraft; onChange: (changes: ImportMappingDto) => void };

export function DefaultsCard({ draft, onChange }: DefaultsCardProps): ReactNode {
  const { tw } = useTheme();
  const { options, defaultId } = useOwnerOptions(draft);
  const { kind, mapping } = draft;
  if (kind === "users") {
    return (
      <Card title="Defaults">
        <Text>
          A user without a role becomes a salesperson. Passwords are never imported: a new user can
          sign in once you reset their password in Users.
        </Text>
      </Card>
    );
  }
  return (
    <Card title="Defaults" style={tw`grow`}>
      <FieldFrame {...OWNER_FIELDS[kind]}>
        <Select
          label={OWNER_FIELDS[kind].label}
          options={options}
          value={defaultId}
          onChange={(defaultOwner) => onChange({ defaultOwner })}
        />
      </FieldFrame>
      {kind !== "customers" && (
        <Checkbox
          label="Create missing customers"
          detail="Otherwise their rows are refused."
          isChecked={mapping.createsCustomers ?? true}
          onChange={(createsCustomers) => onChange({ createsCustomers })}
        />
      )}
    </Card>
  );
}
