import type { StageDto, StageFieldDto } from "@roundbook/backend/stages/dto/stage.dto";
import { STAGE_RULES, type StageFieldType } from "@roundbook/domain/stages";
import { type ReactNode, useState } from "react";
import { toOptions } from "@/components/controls/options";
import { CheckboxField } from "@/components/forms/CheckboxField";
import { FormSheet } from "@/components/forms/FormSheet";
import { SelectField } from "@/components/forms/SelectField";
import { TextField } from "@/components/forms/TextField";
import { useAppForm } from "@/components/forms/use-app-form";
import { stagesApi } from "@/lib/api/resources/stages";
import { generateId } from "@/lib/ids";
import { FormPreview } from "./FormPreview";
import { buildLineListRule, splitLines } from "./line-list";
import { RemoveItemButton } from "./RemoveItemButton";
import { FIELD_TYPE_LABELS } from "./stage-display";
import { fetchLatestItem, useStagesMutation } from "./stage-queries";

const TYPE_OPTIONS = toOptions(FIELD_TYPE_LABELS);
const CHOICES_RULE = buildLineListRule("Choices", STAGE_RULES.option);

type QuestionValues = {
  label: string;
  type: StageFieldType;
  required: boolean;
  options: string;
  updatedAt: string;
};

function toFormValues(field: Partial<StageFieldDto> = {}): QuestionValues {
  const { label = "", type = "text", required = false, options = [], updatedAt = "" } = field;
  return { label, type, required, options: options.join("\n"), updatedAt };
}

type StageFieldSheetProps = { stage: StageDto; field?: StageFieldDto; onClose: () => void };

export function StageFieldSheet({ stage, field, onClose }: StageFieldSheetProps): ReactNode {
  const [id] = useState(() => field?.id ?? generateId());
  const { mutateAsync: saveField } = useStagesMutation(
    ({ updatedAt, ...values }: QuestionValues) => {
      const body = { ...values, options: splitLines(values.options) };
      return field
        ? stagesApi.updateField(stage.id, id, { ...body, updatedAt })
        : stagesApi.createField(stage.id, { ...body, id });
    },
  );
  const form = useAppForm({
    values: toFormValues(field),
    onSubmit: (values) => saveField(values),
    fetchLatestValues: async () => toFormValues(await fetchLatestItem(id, ({ fields }) => fields)),
  });
  const { label, type, required, options } = form.fields.watch();
  const preview = {
    id,
    label: label.trim() || "Your question",
    type,
    required,
    options: [...new Set(splitLines(options))],
  };

  return (
    <FormSheet
      form={form}
      title={field ? "Edit question" : "New question"}
      subtitle={stage.name}
      needsConnection
      onClose={onClose}
    >
      <TextField form={form} name="label" rule={STAGE_RULES.fieldLabel} />
      <SelectField form={form} name="type" label="Answer type" isRequired options={TYPE_OPTIONS} />
      {type === "choice" && (
        <TextField form={form} name="options" rule={CHOICES_RULE} hint="One per line" multiline />
      )}
      <CheckboxField
        form={form}
        name="required"
        label="Required"
        hint={type === "checkbox" ? "The box must be ticked to enter the stage" : undefined}
      />
      <FormPreview questions={[preview]} />
      {field && (
        <RemoveItemButton
          label="Remove question"
          warning="Reports already submitted keep this question and its answers."
          removeItem={() => stagesApi.deleteField(stage.id, id)}
          onRemoved={onClose}
        />
      )}
    </FormSheet>
  );
}
