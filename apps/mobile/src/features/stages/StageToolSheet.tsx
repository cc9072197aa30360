import type { StageDto, StageToolDto } from "@roundbook/backend/stages/dto/stage.dto";
import { STAGE_RULES, type StageToolKind } from "@roundbook/domain/stages";
import { type ReactNode, useState } from "react";
import { toOptions } from "@/components/controls/options";
import { FormSheet } from "@/components/forms/FormSheet";
import { SelectField } from "@/components/forms/SelectField";
import { TextField } from "@/components/forms/TextField";
import { useAppForm } from "@/components/forms/use-app-form";
import { stagesApi } from "@/lib/api/resources/stages";
import { generateId } from "@/lib/ids";
import { buildLineListRule, splitLines } from "./line-list";
import { RemoveItemButton } from "./RemoveItemButton";
import { TOOL_KIND_LABELS } from "./stage-display";
import { fetchLatestItem, useStagesMutation } from "./stage-queries";

const KIND_OPTIONS = toOptions(TOOL_KIND_LABELS);
const ITEMS_RULE = buildLineListRule("Items", STAGE_RULES.checklistItem);

type ToolValues = {
  title: string;
  kind: StageToolKind;
  url: string;
  checklistItems: string;
  updatedAt: string;
};

function toFormValues(tool: Partial<StageToolDto> = {}): ToolValues {
  const { title = "", kind = "checklist", url, checklistItems = [], updatedAt = "" } = tool;
  return { title, kind, url: url ?? "", checklistItems: checklistItems.join("\n"), updatedAt };
}

type StageToolSheetProps = { stage: StageDto; tool?: StageToolDto; onClose: () => void };

export function StageToolSheet({ stage, tool, onClose }: StageToolSheetProps): ReactNode {
  const [id] = useState(() => tool?.id ?? generateId());
  const { mutateAsync: saveTool } = useStagesMutation(
    ({ title, kind, url, checklistItems, updatedAt }: ToolValues) => {
      const body =
        kind === "checklist"
          ? { title, kind, checklistItems: splitLines(checklistItems) }
          : { title, kind, url };
      return tool
        ? stagesApi.updateTool(stage.id, id, { ...body, updatedAt })
        : stagesApi.createTool(stage.id, { ...body, id });
    },
  );
  const form = useAppForm({
    values: toFormValues(tool),
    onSubmit: (values) => saveTool(values),
    fetchLatestValues: async () => toFormValues(await fetchLatestItem(id, ({ tools }) => tools)),
  });

  return (
    <FormSheet
      form={form}
      title={tool ? "Edit tool" : "New tool"}
      subtitle={stage.name}
      needsConnection
      onClose={onClose}
    >
      <TextField form={form} name="title" rule={STAGE_RULES.toolTitle} />
      <SelectField form={form} name="kind" label="Kind" isRequired options={KIND_OPTIONS} />
      {form.fields.watch("kind") === "checklist" ? (
        <TextField
          key="checklistItems"
          form={form}
          name="checklistItems"
          rule={ITEMS_RULE}
          hint="One per line. A reworded item starts unticked."
          multiline
        />
      ) : (
        <TextField
          key="url"
          form={form}
          name="url"
          rule={STAGE_RULES.url}
          placeholder="https://"
          keyboardType="url"
          autoCapitalize="none"
          autoCorrect={false}
        />
      )}
      {tool && (
        <RemoveItemButton
          label="Remove tool"
          warning="It disappears from every opportunity, with any ticks."
          removeItem={() => stagesApi.deleteTool(stage.id, id)}
          onRemoved={onClose}
        />
      )}
    </FormSheet>
  );
}
