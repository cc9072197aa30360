import type { GroupDto } from "@roundbook/backend/groups/dto/group.dto";
import FolderIcon from "lucide-react-native/icons/folder";
import PencilIcon from "lucide-react-native/icons/pencil";
import TrashIcon from "lucide-react-native/icons/trash";
import type { ReactNode } from "react";
import { OrderButtons } from "@/components/controls/OrderButtons";
import { Avatar } from "@/components/display/Avatar";
import { ListRow } from "@/components/display/ListRow";
import { ActionMenu } from "@/components/overlays/ActionMenu";
import { runAfterConfirmation, showErrorToast } from "@/components/overlays/feedback";
import { formatCount } from "@/lib/format/numbers";
import { useDeleteGroupMutation, useReorderGroupsMutation } from "./group-queries";

type GroupRowProps = { group: GroupDto; groupIds: string[]; onEdit: () => void };

export function GroupRow({
  group: { id, name, visitIntervalDays },
  groupIds,
  onEdit,
}: GroupRowProps): ReactNode {
  const { mutateAsync: deleteGroup } = useDeleteGroupMutation();
  const { mutateAsync: reorderGroups, isPending } = useReorderGroupsMutation();
  const confirmRemoval = (): Promise<void> =>
    runAfterConfirmation(
      {
        title: `Remove ${name}?`,
        message: "Its customers stay, without a group. This applies to the whole company.",
        confirmLabel: "Remove",
        isDestructive: true,
      },
      () => deleteGroup(id),
    );

  const actions = (
    <>
      <OrderButtons
        name={name}
        item={id}
        items={groupIds}
        isBusy={isPending}
        onReorder={(ids) => reorderGroups(ids).catch(showErrorToast)}
      />
      <ActionMenu
        title={name}
        label={`Actions for ${name}`}
        actions={[
          { label: "Edit", icon: PencilIcon, needsConnection: true, onPress: onEdit },
          {
            label: "Remove",
            icon: TrashIcon,
            needsConnection: true,
            isDestructive: true,
            onPress: confirmRemoval,
          },
        ]}
      />
    </>
  );
  return (
    <ListRow
      title={name}
      subtitle={
        visitIntervalDays
          ? `Visit every ${formatCount(visitIntervalDays, "day")}`
          : "No visit interval"
      }
      leading={<Avatar icon={FolderIcon} />}
      actions={actions}
      onPress={onEdit}
    />
  );
}
