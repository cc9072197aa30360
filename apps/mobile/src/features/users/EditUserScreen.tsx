import type { UserDto } from "@roundbook/backend/users/dto/user.dto";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { FormScreen } from "@/components/forms/FormScreen";
import { useAppForm } from "@/components/forms/use-app-form";
import { Screen } from "@/components/layout/Screen";
import { QueryFallback } from "@/components/states/QueryFallback";
import { usersApi } from "@/lib/api/resources/users";
import { useUpdateUserMutation, useUserQuery } from "./user-admin-queries";
import { UserFields, type UserFormValues } from "./UserFields";

function toFormValues({
  displayName,
  account,
  role,
  managerId,
  updatedAt,
}: UserDto): UserFormValues {
  return { displayName, account, role, managerId: managerId ?? "", updatedAt };
}

function EditUserForm({ user }: { user: UserDto }): ReactNode {
  const updateUser = useUpdateUserMutation(user.id);
  const form = useAppForm({
    values: toFormValues(user),
    onSubmit: ({ updatedAt = user.updatedAt }, changes) =>
      updateUser.mutateAsync({ ...changes, updatedAt }),
    fetchLatestValues: async () => toFormValues(await usersApi.getUser(user.id)),
  });
  return (
    <FormScreen form={form} title="Edit user" backTo={`/settings/users/${user.id}`} needsConnection>
      <UserFields form={form} userId={user.id} />
    </FormScreen>
  );
}

export function EditUserScreen(): ReactNode {
  const query = useUserQuery(useLocalSearchParams<{ id: string }>().id);
  if (query.data) return <EditUserForm user={query.data} />;
  return (
    <Screen title="Edit user" backTo="/settings/users" width="narrow">
      <QueryFallback query={query} />
    </Screen>
  );
}
