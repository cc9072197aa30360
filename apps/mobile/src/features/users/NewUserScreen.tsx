import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { FormScreen } from "@/components/forms/FormScreen";
import { useAppForm } from "@/components/forms/use-app-form";
import { generateId } from "@/lib/ids";
import { NewPasswordField } from "../profile/NewPasswordField";
import { useCreateUserMutation } from "./user-admin-queries";
import { UserFields, type UserFormValues } from "./UserFields";

export function NewUserScreen(): ReactNode {
  const [id] = useState(generateId);
  const createUser = useCreateUserMutation();
  const form = useAppForm<UserFormValues>({
    values: { displayName: "", account: "", role: "sales", managerId: "", password: "" },
    onSubmit: ({ managerId, password = "", ...values }) =>
      createUser.mutateAsync({
        ...values,
        id,
        password,
        managerId: managerId || null,
        mustChangePassword: true,
      }),
  });
  return (
    <FormScreen
      form={form}
      title="New user"
      backTo="/settings/users"
      needsConnection
      onSaved={() => router.replace(`/settings/users/${id}`)}
    >
      <UserFields form={form} userId={id} />
      <NewPasswordField form={form} name="password" label="Temporary password" />
    </FormScreen>
  );
}
