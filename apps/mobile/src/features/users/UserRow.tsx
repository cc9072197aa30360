import type { UserDto } from "@roundbook/backend/users/dto/user.dto";
import { ROLE_LABELS } from "@roundbook/domain/roles";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Avatar } from "@/components/display/Avatar";
import { Badge } from "@/components/display/Badge";
import { ListRow } from "@/components/display/ListRow";
import { Text } from "@/components/display/Text";
import { useTheme } from "@/components/theme/use-theme";

export function UserRow({ user, managerName }: { user: UserDto; managerName?: string }): ReactNode {
  const { tw, isWide } = useTheme();
  const trailing = (
    <>
      {isWide && (
        <Text color="muted" numberOfLines={1} style={tw`flex-1`}>
          {managerName && `Reports to ${managerName}`}
        </Text>
      )}
      <View style={tw.style("items-end", isWide && "w-32")}>
        {user.active ? (
          <Badge label={ROLE_LABELS[user.role]} tone={user.role === "sales" ? "neutral" : "info"} />
        ) : (
          <Badge label="Deactivated" tone="warning" />
        )}
      </View>
    </>
  );
  return (
    <ListRow
      title={user.displayName}
      subtitle={user.account}
      leading={<Avatar name={user.displayName} isRound />}
      trailing={trailing}
      onPress={() => router.push(`/settings/users/${user.id}`)}
    />
  );
}
