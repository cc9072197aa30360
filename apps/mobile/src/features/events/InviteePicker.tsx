import { MAX_INVITEES } from "@roundbook/domain/events";
import { type ReactNode, useMemo, useState } from "react";
import { View } from "react-native";
import { Button } from "@/components/controls/Button";
import { Checkbox } from "@/components/controls/Checkbox";
import { filterOptions } from "@/components/controls/options";
import { SearchBox } from "@/components/controls/SearchBox";
import { Notice } from "@/components/display/Notice";
import { Sheet } from "@/components/overlays/Sheet";
import { EmptyState } from "@/components/states/EmptyState";
import { QueryFallback } from "@/components/states/QueryFallback";
import { useTheme } from "@/components/theme/use-theme";
import { formatNumber } from "@/lib/format/numbers";
import { useSession } from "@/lib/session/account-context";
import { useUserOptions, useUsersQuery } from "../users/user-queries";

type InviteePickerProps = {
  userIds: string[];
  onChange: (userIds: string[]) => void;
  onClose: () => void;
};

export function InviteePicker({ userIds, onChange, onClose }: InviteePickerProps): ReactNode {
  const { tw } = useTheme();
  const { user } = useSession();
  const usersQuery = useUsersQuery();
  const activeUsers = useUserOptions("active");
  const [searchText, setSearchText] = useState("");
  const colleagues = useMemo(
    () => activeUsers.filter(({ value }) => value !== user.id),
    [activeUsers, user.id],
  );
  const matches = useMemo(() => filterOptions(colleagues, searchText), [colleagues, searchText]);
  const unlistedCount = searchText ? 0 : colleagues.length - matches.length;
  const isFull = userIds.length >= MAX_INVITEES;

  return (
    <Sheet
      title="Invite colleagues"
      subtitle={`${userIds.length} selected`}
      onClose={onClose}
      footer={<Button label="Done" onPress={onClose} style={tw`flex-1`} />}
    >
      <SearchBox
        label="Search colleagues"
        placeholder="Name or account"
        value={searchText}
        onChange={setSearchText}
      />
      {isFull && (
        <Notice tone="warning" message={`An event can have at most ${MAX_INVITEES} invitees`} />
      )}
      {!usersQuery.data && <QueryFallback query={usersQuery} />}
      <View style={tw`gap-1`}>
        {matches.map(({ value, label, detail }) => (
          <Checkbox
            key={value}
            label={label}
            detail={detail}
            isChecked={userIds.includes(value)}
            isDisabled={isFull && !userIds.includes(value)}
            onChange={(isChecked) =>
              onChange(isChecked ? [...userIds, value] : userIds.filter((id) => id !== value))
            }
          />
        ))}
      </View>
      {usersQuery.data && matches.length === 0 && <EmptyState message="No matches" />}
      {unlistedCount > 0 && (
        <EmptyState message={`Search to find ${formatNumber(unlistedCount)} more`} />
      )}
    </Sheet>
  );
}
