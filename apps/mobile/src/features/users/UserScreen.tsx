import type { UserDto } from "@roundbook/backend/users/dto/user.dto";
import { ROLE_LABELS } from "@roundbook/domain/roles";
import { router, useLocalSearchParams } from "expo-router";
import PencilIcon from "lucide-react-native/icons/pencil";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Button } from "@/components/controls/Button";
import { Card } from "@/components/display/Card";
import { DetailRow } from "@/components/display/DetailRow";
import { Notice } from "@/components/display/Notice";
import { Grid } from "@/components/layout/Grid";
import { Screen } from "@/components/layout/Screen";
import { showErrorToast } from "@/components/overlays/feedback";
import { QueryFallback } from "@/components/states/QueryFallback";
import { useTheme } from "@/components/theme/use-theme";
import { useSession } from "@/lib/session/account-context";
import { HeldWorkNotice } from "../leavers/HeldWorkNotice";
import { OwnSecurityCard } from "../profile/OwnSecurityCard";
import { DeactivateUserButton } from "./DeactivateUserButton";
import { DevicesCard } from "./DevicesCard";
import { useUpdateUserMutation, useUserQuery } from "./user-admin-queries";
import { useUsersQuery } from "./user-queries";
import { useDevicesQuery, useUserSecurityQuery } from "./user-security-queries";
import { UserHeading } from "./UserHeading";
import { UserSecurityCard } from "./UserSecurityCard";

function DeactivatedNotice({ user: { id, updatedAt } }: { user: UserDto }): ReactNode {
  const updateUser = useUpdateUserMutation(id);
  return (
    <Notice tone="warning" message="Deactivated" detail="Cannot sign in or be given work.">
      <Button
        variant="secondary"
        label="Reactivate"
        needsConnection
        isBusy={updateUser.isPending}
        onPress={() => updateUser.mutate({ active: true, updatedAt }, { onError: showErrorToast })}
      />
    </Notice>
  );
}

function DetailsCard({ user }: { user: UserDto }): ReactNode {
  const { company } = useSession();
  const users = useUsersQuery().data ?? [];
  const manager = users.find(({ id }) => id === user.managerId);
  const reports = users.filter(({ managerId, active }) => active && managerId === user.id);
  return (
    <Card title="Details" hasRows>
      <DetailRow label="Company code" value={company.code} />
      <DetailRow label="Account" value={user.account} />
      <DetailRow
        label="Reports to"
        value={manager?.displayName}
        onPress={() => router.push(`/settings/users/${user.managerId}`)}
      />
      <DetailRow
        label="Direct reports"
        value={reports.map(({ displayName }) => displayName).join(", ")}
      />
    </Card>
  );
}

export function UserScreen(): ReactNode {
  const { tw, isWide } = useTheme();
  const { id } = useLocalSearchParams<{ id: string }>();
  const isSelf = useSession().user.id === id;
  const query = useUserQuery(id);
  // Started here so that the cards load alongside the user, not after it.
  useDevicesQuery(id);
  useUserSecurityQuery(id);
  const user = query.data;
  if (!user)
    return (
      <Screen backTo="/settings/users">
        <QueryFallback query={query} />
      </Screen>
    );

  const actions = (
    <View style={tw`flex-row gap-2`}>
      {user.active && <DeactivateUserButton user={user} />}
      <Button
        variant="secondary"
        icon={PencilIcon}
        label="Edit"
        onPress={() => router.push(`/settings/users/${id}/edit`)}
      />
    </View>
  );
  return (
    <Screen backTo="/settings/users" actions={actions}>
      <UserHeading name={user.displayName} detail={ROLE_LABELS[user.role]} />
      {!user.active && <DeactivatedNotice user={user} />}
      {!user.active && <HeldWorkNotice userId={id} />}
      <Grid wideColumns={2}>
        <View style={tw.style(isWide ? "gap-4" : "gap-3")}>
          <DetailsCard user={user} />
          {isSelf ? <OwnSecurityCard /> : <UserSecurityCard user={user} />}
        </View>
        <DevicesCard userId={id} />
      </Grid>
    </Screen>
  );
}
