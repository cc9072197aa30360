import type { OpportunityDto } from "@roundbook/backend/opportunities/dto/opportunity.dto";
import { router } from "expo-router";
import ArrowRightLeftIcon from "lucide-react-native/icons/arrow-right-left";
import CalendarPlusIcon from "lucide-react-native/icons/calendar-plus";
import PencilIcon from "lucide-react-native/icons/pencil";
import TrashIcon from "lucide-react-native/icons/trash";
import type { ReactNode } from "react";
import { ActionMenu } from "@/components/overlays/ActionMenu";
import { runAfterConfirmation, showToast } from "@/components/overlays/feedback";
import { goBack } from "@/lib/navigation";
import type { MoveRequest } from "./MoveSheet";
import { useDeleteOpportunityMutation } from "./opportunity-queries";

type OpportunityMenuProps = { opportunity: OpportunityDto; onMove: (request: MoveRequest) => void };

export function OpportunityMenu({ opportunity, onMove }: OpportunityMenuProps): ReactNode {
  const { id, title, customerId, customerName, canEdit, canOpenCustomer } = opportunity;
  const { mutateAsync: deleteOpportunity } = useDeleteOpportunityMutation(id);

  const confirmDeletion = (): Promise<void> =>
    runAfterConfirmation(
      {
        title: "Delete this opportunity?",
        message: `${title} will leave the pipeline and every figure.`,
        confirmLabel: "Delete",
        isDestructive: true,
      },
      async () => {
        await deleteOpportunity();
        showToast("Opportunity deleted");
        goBack("/pipeline");
      },
    );
  const eventParams = { customerId, customerName, opportunityId: id, opportunityTitle: title };

  return (
    <ActionMenu
      title={title}
      actions={[
        canEdit && {
          label: "Move to…",
          icon: ArrowRightLeftIcon,
          needsConnection: true,
          onPress: () => onMove({ opportunity }),
        },
        canOpenCustomer && {
          label: "Plan an event",
          icon: CalendarPlusIcon,
          onPress: () => router.push({ pathname: "/events/new", params: eventParams }),
        },
        canEdit && {
          label: "Edit",
          icon: PencilIcon,
          needsConnection: true,
          onPress: () => router.push(`/opportunities/${id}/edit`),
        },
        canEdit && {
          label: "Delete",
          icon: TrashIcon,
          isDestructive: true,
          needsConnection: true,
          onPress: confirmDeletion,
        },
      ]}
    />
  );
}
