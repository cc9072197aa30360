import { hasRole, type Role, ROLE_LABELS, ROLES } from "@roundbook/domain/roles";
import { USER_RULES } from "@roundbook/domain/users";
import type { ReactNode } from "react";
import { SelectField } from "@/components/forms/SelectField";
import { TextField } from "@/components/forms/TextField";
import type { AppForm } from "@/components/forms/use-app-form";
import { useUsersQuery } from "./user-queries";

export type UserFormValues = {
  displayName: string;
  account: string;
  role: Role;
  managerId: string;
  /** Only in a new user's form. */
  password?: string;
  /** Only in an edit form. */
  updatedAt?: string;
};

const ROLE_DETAILS: Record<Role, string> = {
  sales: "Works their own and unowned customers",
  manager: "Also sees their team, assigns customers and sets up stages",
  admin: "Also sees the whole company, and manages users and settings",
};
const ROLE_OPTIONS = ROLES.map((role) => ({
  value: role,
  label: ROLE_LABELS[role],
  detail: ROLE_DETAILS[role],
}));

type UserFieldsProps = { form: AppForm<UserFormValues>; userId: string };

export function UserFields({ form, userId }: UserFieldsProps): ReactNode {
  const users = useUsersQuery().data ?? [];
  const managerOptions = users
    .filter((user) => user.active && hasRole(user, "manager") && user.id !== userId)
    .map((user) => ({ value: user.id, label: user.displayName, detail: user.account }));
  return (
    <>
      <TextField
        form={form}
        name="displayName"
        rule={USER_RULES.displayName}
        autoCapitalize="words"
      />
      <TextField
        form={form}
        name="account"
        rule={USER_RULES.account}
        hint="What they type to sign in, such as j.smith"
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="off"
      />
      <SelectField form={form} name="role" label="Role" isRequired options={ROLE_OPTIONS} />
      <SelectField
        form={form}
        name="managerId"
        label="Manager"
        hint="A manager sees the work of everyone below them"
        options={[{ value: "", label: "No manager" }, ...managerOptions]}
        valueLabel={users.find(({ id }) => id === form.fields.getValues("managerId"))?.displayName}
      />
    </>
  );
}
