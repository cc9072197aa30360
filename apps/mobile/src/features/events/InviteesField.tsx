import UserPlusIcon from "lucide-react-native/icons/user-plus";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { Button } from "@/components/controls/Button";
import { Chip } from "@/components/controls/Chip";
import { FieldFrame } from "@/components/forms/FieldFrame";
import { type FieldProps, useFormField } from "@/components/forms/use-form-field";
import { useTheme } from "@/components/theme/use-theme";
import { useUsersQuery } from "../users/user-queries";
import type { EventValues } from "./event-values";
import { InviteePicker } from "./InviteePicker";

export function InviteesField(props: FieldProps<EventValues>): ReactNode {
  const { tw } = useTheme();
  const {
    value: userIds,
    onChange,
    error,
    theirValue,
  } = useFormField<EventValues, string[]>(props);
  const { data: users } = useUsersQuery();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const getName = (userId: string): string =>
    users?.find(({ id }) => id === userId)?.displayName ?? "Colleague";

  return (
    <FieldFrame
      label="Invitees"
      hint={userIds.length > 0 ? props.hint : undefined}
      error={error}
      theirValue={theirValue?.map(getName).join(", ")}
    >
      <View style={tw`flex-row flex-wrap items-center gap-x-2`}>
        {userIds.map((userId) => (
          <Chip
            key={userId}
            label={getName(userId)}
            action="remove"
            isActive
            onPress={() => onChange(userIds.filter((id) => id !== userId))}
          />
        ))}
        <Button
          variant="secondary"
          icon={UserPlusIcon}
          label="Add invitees"
          onPress={() => setIsPickerOpen(true)}
        />
      </View>
      {isPickerOpen && (
        <InviteePicker
          userIds={userIds}
          onChange={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
