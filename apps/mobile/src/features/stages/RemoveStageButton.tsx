import type { StageDto } from "@roundbook/backend/stages/dto/stage.dto";
import { router } from "expo-router";
import TrashIcon from "lucide-react-native/icons/trash";
import { type ReactNode, useState } from "react";
import { IconButton } from "@/components/controls/IconButton";
import { Text } from "@/components/display/Text";
import { FormSheet } from "@/components/forms/FormSheet";
import { SelectField } from "@/components/forms/SelectField";
import { useAppForm } from "@/components/forms/use-app-form";
import { requestConfirmation, showErrorToast, showToast } from "@/components/overlays/feedback";
import { ApiError } from "@/lib/api/api-error";
import { stagesApi } from "@/lib/api/resources/stages";
import { useIsOnline } from "@/lib/offline/connectivity";
import { useStagesMutation } from "./stage-queries";

type RemoveStageProps = { stage: StageDto; otherOpenStages: StageDto[] };

type TargetStageSheetProps = RemoveStageProps & {
  onSubmit: (targetStageId: string) => Promise<void>;
  onClose: () => void;
};

function TargetStageSheet({
  stage,
  otherOpenStages,
  onSubmit,
  onClose,
}: TargetStageSheetProps): ReactNode {
  const form = useAppForm({
    values: { targetStageId: "" },
    onSubmit: ({ targetStageId }) => onSubmit(targetStageId),
  });
  const options = otherOpenStages.map(({ id, name, percent }) => ({
    value: id,
    label: name,
    detail: `${percent}%`,
  }));
  return (
    <FormSheet
      form={form}
      title={`${stage.name} is in use`}
      submitLabel="Move and remove"
      needsConnection
      onClose={onClose}
    >
      <Text>
        Its opportunities, from every team, move to the stage that you choose. They keep their
        history and reports.
      </Text>
      <SelectField
        form={form}
        name="targetStageId"
        label="Move them to"
        isRequired
        options={options}
      />
    </FormSheet>
  );
}

export function RemoveStageButton(props: RemoveStageProps): ReactNode {
  const { id, name } = props.stage;
  const isOnline = useIsOnline();
  const [isInUse, setIsInUse] = useState(false);
  const { mutateAsync: removeStage } = useStagesMutation(
    async (targetStageId: string | undefined) => {
      await stagesApi.removeStage(id, targetStageId);
      showToast(`${name} removed`);
      router.dismissTo("/settings/stages");
    },
  );

  // Only the server knows whether the stage is in use: other teams' opportunities count too.
  const handleError = (error: unknown): void => {
    if (error instanceof ApiError && error.details.fields?.targetStageId) setIsInUse(true);
    else showErrorToast(error);
  };
  const confirmRemoval = async (): Promise<void> => {
    const isConfirmed = await requestConfirmation({
      title: `Remove ${name}?`,
      message: "Its form and tools go with it. Reports already submitted are kept.",
      confirmLabel: "Remove",
      isDestructive: true,
    });
    if (isConfirmed) await removeStage(undefined).catch(handleError);
  };

  return (
    <>
      <IconButton
        icon={TrashIcon}
        size={20}
        color="danger"
        label="Remove stage"
        isDisabled={!isOnline}
        onPress={confirmRemoval}
      />
      {isInUse && (
        <TargetStageSheet
          {...props}
          onSubmit={(targetStageId) => removeStage(targetStageId)}
          onClose={() => setIsInUse(false)}
        />
      )}
    </>
  );
}
