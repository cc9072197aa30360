import type { GroupDto } from "@roundbook/backend/groups/dto/group.dto";
import { GROUP_NAME_RULE } from "@roundbook/domain/customers";
import { ERROR_MESSAGES } from "@roundbook/domain/errors";
import { type ReactNode, useState } from "react";
import { DecimalField } from "@/components/forms/DecimalField";
import { FormSheet } from "@/components/forms/FormSheet";
import { TextField } from "@/components/forms/TextField";
import { useAppForm } from "@/components/forms/use-app-form";
import { groupsApi } from "@/lib/api/resources/groups";
import { parseOptionalNumber } from "@/lib/format/numbers";
import { generateId } from "@/lib/ids";
import { useCreateGroupMutation, useUpdateGroupMutation } from "./group-queries";

type GroupValues = Record<"name" | "visitIntervalDays" | "updatedAt", string>;

function toGroupValues(group?: GroupDto): GroupValues {
  return {
    name: group?.name ?? "",
    visitIntervalDays: String(group?.visitIntervalDays ?? ""),
    updatedAt: group?.updatedAt ?? "",
  };
}

async function fetchGroupValues(id: string): Promise<GroupValues> {
  const group = (await groupsApi.listGroups()).find((candidate) => candidate.id === id);
  if (!group) throw new Error(ERROR_MESSAGES.not_found);
  return toGroupValues(group);
}

/** Edits `group`, or adds a group when it is absent. */
export function GroupFormSheet({
  group,
  onClose,
}: {
  group?: GroupDto;
  onClose: () => void;
}): ReactNode {
  const [id] = useState(() => group?.id ?? generateId());
  const { mutateAsync: createGroup } = useCreateGroupMutation();
  const { mutateAsync: updateGroup } = useUpdateGroupMutation(id);
  const form = useAppForm({
    values: toGroupValues(group),
    onSubmit: ({ name, visitIntervalDays, updatedAt }) => {
      const fields = {
        name,
        visitIntervalDays: parseOptionalNumber(visitIntervalDays),
      };
      return group ? updateGroup({ ...fields, updatedAt }) : createGroup({ ...fields, id });
    },
    fetchLatestValues: () => fetchGroupValues(id),
  });
  return (
    <FormSheet
      form={form}
      title={group ? "Edit group" : "New group"}
      needsConnection
      onClose={onClose}
    >
      <TextField form={form} name="name" rule={GROUP_NAME_RULE} />
      <DecimalField
        form={form}
        name="visitIntervalDays"
        label="Visit interval (days)"
        hint="A customer with no visit for longer than this is flagged. Leave empty for no interval."
      />
    </FormSheet>
  );
}
