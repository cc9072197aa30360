import type { StageDto } from "@roundbook/backend/stages/dto/stage.dto";
import { STAGE_LIMITS, STAGE_RULES } from "@roundbook/domain/stages";
import { type ReactNode, useState } from "react";
import { DecimalField } from "@/components/forms/DecimalField";
import { FormSheet } from "@/components/forms/FormSheet";
import { TextField } from "@/components/forms/TextField";
import { useAppForm } from "@/components/forms/use-app-form";
import { stagesApi } from "@/lib/api/resources/stages";
import { parseOptionalNumber } from "@/lib/format/numbers";
import { generateId } from "@/lib/ids";
import { fetchLatestItem, useStagesMutation } from "./stage-queries";

type StageValues = { name: string; percent: string; quietDays: string; updatedAt: string };

function toFormValues(stage?: StageDto): StageValues {
  return {
    name: stage?.name ?? "",
    percent: String(stage?.percent ?? ""),
    quietDays: String(stage?.quietDays ?? ""),
    updatedAt: stage?.updatedAt ?? "",
  };
}

export function StageSheet({
  stage,
  onClose,
}: {
  stage?: StageDto;
  onClose: () => void;
}): ReactNode {
  const [id] = useState(() => stage?.id ?? generateId());
  const { mutateAsync: saveStage } = useStagesMutation(
    ({ name, percent, quietDays, updatedAt }: StageValues) => {
      const body = {
        name,
        percent: Number(percent),
        quietDays: parseOptionalNumber(quietDays),
      };
      return stage
        ? stagesApi.updateStage(id, { ...body, updatedAt })
        : stagesApi.createStage({ ...body, id });
    },
  );
  const form = useAppForm({
    values: toFormValues(stage),
    onSubmit: (values) => saveStage(values),
    fetchLatestValues: async () => toFormValues(await fetchLatestItem(id, (latest) => [latest])),
  });

  return (
    <FormSheet
      form={form}
      title={stage ? "Edit stage" : "New stage"}
      needsConnection
      onClose={onClose}
    >
      <TextField form={form} name="name" rule={STAGE_RULES.name} />
      {(!stage || stage.kind === "open") && (
        <>
          <DecimalField
            form={form}
            name="percent"
            label="Percentage"
            isRequired
            hint="The chance of winning from this stage, 0 to 100. It sets the weighted value."
          />
          <DecimalField
            form={form}
            name="quietDays"
            label="Quiet days"
            hint={`Flags an opportunity after this many days (1 to ${STAGE_LIMITS.quietDays}) with no stage move and no visit to its customer. Leave it empty for no flag.`}
          />
        </>
      )}
    </FormSheet>
  );
}
