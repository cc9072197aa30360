import type { HeldWorkDto } from "@roundbook/backend/leavers/dto/leaver.dto";
import type { UserDto } from "@roundbook/backend/users/dto/user.dto";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { Notice } from "@/components/display/Notice";
import { FormScreen } from "@/components/forms/FormScreen";
import { useAppForm } from "@/components/forms/use-app-form";
import { Screen } from "@/components/layout/Screen";
import { EmptyState } from "@/components/states/EmptyState";
import { QueryFallback } from "@/components/states/QueryFallback";
import { useUserQuery } from "../users/user-admin-queries";
import { describeHeldWork } from "./held-work";
import { useDeactivateLeaverMutation, useHeldWorkQuery } from "./leaver-queries";
import { EMPTY_LEAVER_VALUES, toLeaverRequest } from "./leaver-values";
import { LeaverFields } from "./LeaverFields";

function LeaverForm({ leaver, work }: { leaver: UserDto; work: HeldWorkDto }): ReactNode {
  const { id, active, displayName } = leaver;
  const { mutateAsync: deactivateLeaver } = useDeactivateLeaverMutation(id);
  const form = useAppForm({
    values: EMPTY_LEAVER_VALUES,
    onSubmit: (values) => deactivateLeaver(toLeaverRequest(values)),
  });
  return (
    <FormScreen
      form={form}
      title={active ? `Deactivate ${displayName}` : `Share out the work of ${displayName}`}
      submitLabel={active ? "Deactivate" : "Share out"}
      backTo={`/settings/users/${id}`}
      needsConnection
    >
      {active && (
        <Notice
          tone="warning"
          message="They are signed out at once"
          detail="Their name stays on history. Work that you leave undecided can be shared out later."
        />
      )}
      {describeHeldWork(work) ? (
        <LeaverFields form={form} leaverId={id} work={work} />
      ) : (
        <EmptyState message="There is no work to share out" />
      )}
    </FormScreen>
  );
}

export function LeaverScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const userQuery = useUserQuery(id);
  const workQuery = useHeldWorkQuery(id);
  if (userQuery.data && workQuery.data)
    return <LeaverForm leaver={userQuery.data} work={workQuery.data} />;
  return (
    <Screen title="Deactivate user" backTo={`/settings/users/${id}`} width="narrow">
      <QueryFallback query={userQuery.data ? workQuery : userQuery} />
    </Screen>
  );
}
