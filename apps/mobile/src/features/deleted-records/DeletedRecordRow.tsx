import { router } from "expo-router";
import KanbanIcon from "lucide-react-native/icons/kanban";
import type { ReactNode } from "react";
import { Button } from "@/components/controls/Button";
import { Avatar } from "@/components/display/Avatar";
import { ListRow } from "@/components/display/ListRow";
import { Text } from "@/components/display/Text";
import { showErrorToast, showToast } from "@/components/overlays/feedback";
import { useTheme } from "@/components/theme/use-theme";
import { formatDate } from "@/lib/format/dates";
import { joinDetails } from "@/lib/format/text";
import { type DeletedRecordKind, useRestoreMutation } from "./deleted-record-queries";

type DeletedRecordRowProps = {
  kind: DeletedRecordKind;
  record: { id: string; ownerName: string | null; deletedAt: string };
  title: string;
  subtitle: string | null;
};

function RestoreButton({ kind, record, title }: DeletedRecordRowProps): ReactNode {
  const { tw } = useTheme();
  const { mutateAsync: sendRestore, isPending } = useRestoreMutation(kind);
  const restoreRecord = async (): Promise<void> => {
    const { ownerName } = await sendRestore(record.id);
    const message =
      ownerName === record.ownerName
        ? `Restored ${title}`
        : `Restored ${title}, now owned by ${ownerName}`;
    showToast(message, {
      action: { label: "Open", onPress: () => router.push(`/${kind}/${record.id}`) },
    });
  };
  return (
    <Button
      variant="secondary"
      label="Restore"
      accessibilityLabel={`Restore ${title}`}
      needsConnection
      isDisabled={isPending}
      onPress={() => restoreRecord().catch(showErrorToast)}
      style={tw`m-2 max-w-28`}
    />
  );
}

export function DeletedRecordRow(props: DeletedRecordRowProps): ReactNode {
  const { kind, record, title, subtitle } = props;
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      leading={kind === "customers" ? <Avatar name={title} /> : <Avatar icon={KanbanIcon} />}
      // The key keeps a recycled row from showing another record's pending request.
      actions={<RestoreButton key={record.id} {...props} />}
    >
      <Text variant="meta">
        {joinDetails([record.ownerName ?? "Unowned", `Deleted ${formatDate(record.deletedAt)}`])}
      </Text>
    </ListRow>
  );
}
