import type { HeldWorkDto } from "@roundbook/backend/leavers/dto/leaver.dto";
import { hasRole } from "@roundbook/domain/roles";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { Button } from "@/components/controls/Button";
import { Text } from "@/components/display/Text";
import { CheckboxField } from "@/components/forms/CheckboxField";
import { SelectField } from "@/components/forms/SelectField";
import type { AppForm } from "@/components/forms/use-app-form";
import { OptionSheet } from "@/components/overlays/OptionSheet";
import { useTheme } from "@/components/theme/use-theme";
import { useUserOptions, useUsersQuery } from "../users/user-queries";
import { CustomerRecipientsField } from "./CustomerRecipientsField";
import { formatWorkCount } from "./held-work";
import { type LeaverValues, UNDECIDED_OPTION } from "./leaver-values";

const RECIPIENT_FIELDS = [
  {
    kind: "opportunityCount",
    name: "opportunityOwnerId",
    hint: "Won and lost ones keep their owner.",
  },
  { kind: "followUpCount", name: "followUpOwnerId", hint: "They keep their dates." },
  {
    kind: "eventCount",
    name: "eventOrganizerId",
    hint: "This person becomes the organiser, and invitees are told.",
  },
] as const;

type LeaverFieldsProps = { form: AppForm<LeaverValues>; leaverId: string; work: HeldWorkDto };

export function LeaverFields({ form, leaverId, work }: LeaverFieldsProps): ReactNode {
  const { tw } = useTheme();
  const { data: users = [] } = useUsersQuery();
  const [isChoosingSuccessor, setIsChoosingSuccessor] = useState(false);
  const colleagues = useUserOptions("active").filter(({ value }) => value !== leaverId);
  const managerIds = new Set(users.filter((user) => hasRole(user, "manager")).map(({ id }) => id));
  const recipientFields = RECIPIENT_FIELDS.filter(({ kind }) => work[kind] > 0);

  const setEveryRecipient = (userId: string): void => {
    const options = { shouldDirty: true };
    form.fields.setValue("customerOwnerIds", [userId], options);
    for (const { name } of RECIPIENT_FIELDS) form.fields.setValue(name, userId, options);
    if (work.reportCount > 0 && managerIds.has(userId))
      form.fields.setValue("managerId", userId, options);
  };

  return (
    <>
      <View style={tw`flex-row flex-wrap items-center justify-between gap-x-3`}>
        <Text variant="strong" role="heading" aria-level={2}>
          Who takes over
        </Text>
        <Button
          variant="link"
          label="Give all to one person"
          onPress={() => setIsChoosingSuccessor(true)}
        />
      </View>
      {work.customerCount > 0 && (
        <CustomerRecipientsField
          form={form}
          label={formatWorkCount(work, "customerCount")}
          colleagues={colleagues}
        />
      )}
      {recipientFields.map(({ kind, name, hint }) => (
        <SelectField
          key={name}
          form={form}
          name={name}
          label={formatWorkCount(work, kind)}
          hint={hint}
          options={[UNDECIDED_OPTION, ...colleagues]}
        />
      ))}
      {recipientFields.length > 0 && (
        <CheckboxField
          form={form}
          name="prefersCustomerOwner"
          label="Keep work with its customer"
          hint="Each item goes to its customer's owner. The people above get only the rest."
          validate={(isChecked, values) =>
            isChecked && recipientFields.some(({ name }) => !values[name])
              ? "Choose a person in each field above, for work without an owned customer"
              : undefined
          }
        />
      )}
      {work.reportCount > 0 && (
        <SelectField
          form={form}
          name="managerId"
          label={formatWorkCount(work, "reportCount")}
          hint="They report to this manager from now on."
          options={[UNDECIDED_OPTION, ...colleagues.filter(({ value }) => managerIds.has(value))]}
        />
      )}
      {isChoosingSuccessor && (
        <OptionSheet
          title="Give all to"
          options={colleagues}
          onChange={setEveryRecipient}
          onClose={() => setIsChoosingSuccessor(false)}
        />
      )}
    </>
  );
}
