import type { GroupDto } from "@roundbook/backend/groups/dto/group.dto";
import ArrowDownIcon from "lucide-react-native/icons/arrow-down";
import ArrowUpIcon from "lucide-react-native/icons/arrow-up";
import FolderIcon from "lucide-react-native/icons/folder";
import PencilIcon from "lucide-react-native/icons/pencil";
import TrashIcon from "lucide-react-native/icons/trash";
import type { ReactNode } from "react";
import { IconButton } from "@/components/controls/IconButton";
import { Avatar } from "@/components/display/Avatar";
import { ListRow } from "@/components/display/ListRow";
import { ActionMenu } from "@/components/overlays/ActionMenu";
import { requestConfirmation, showErrorToast } from "@/components/overlays/feedback";
import { formatCount } from "@/lib/format/numbers";
import { useIsOnline } from "@/lib/offline/connectivity";
import { useDeleteGroupMutation, useReorderGroupsMutation } from "./group-queries";

type GroupRowProps = { group: GroupDto; groupIds: string[]; onEdit: () => void };

export function GroupRow({
  group: { id, name, visitIntervalDays },
  groupIds,
  onEdit,
}: GroupRowProps): ReactNode {
  const { mutateAsync: deleteGroup } = useDeleteGroupMutation();
  const { mutateAsync: reorderGroups, isPending } = useReorderGroupsMutation();
  const canMove = useIsOnline() && !isPending;
  const index = groupIds.indexOf(id);

  const moveGroup = (offset: number): Promise<unknown> => {
    const newOrder = groupIds.filter((groupId) => groupId !== id);
    newOrder.splice(index + offset, 0, id);
    return reorderGroups(newOrder).catch(showErrorToast);
  };
  const confirmRemoval = async (): Promise<void> => {
    const isConfirmed = await requestConfirmation({
      title: `Remove ${name}?`,
      message: "Its customers stay, without a group. This applies to the whole company.",
      confirmLabel: "Remove",
      isDestructive: true,
    });
    if (isConfirmed) await deleteGroup(id).catch(showErrorToast);
  };

  const actions = (
    <>
      <IconButton
        icon={ArrowUpIcon}
        size={18}
        label={`Move ${name} up`}
        isDisabled={!canMove || index === 0}
        onPress={() => moveGroup(-1)}
      />
      <IconButton
        icon={ArrowDownIcon}
        size={18}
        label={`Move ${name} down`}
        isDisabled={!canMove || index === groupIds.length - 1}
        onPress={() => moveGroup(1)}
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
