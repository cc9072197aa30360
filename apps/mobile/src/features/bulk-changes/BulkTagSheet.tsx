import { TAG_OPERATION_LABELS, type TagOperation } from "@roundbook/domain/bulk-changes";
import { TAG_RULE } from "@roundbook/domain/customers";
import { foldText } from "@roundbook/domain/search";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { Chip } from "@/components/controls/Chip";
import { toOptions } from "@/components/controls/options";
import { SegmentedControl } from "@/components/controls/SegmentedControl";
import { FormSheet } from "@/components/forms/FormSheet";
import { TextField } from "@/components/forms/TextField";
import { useAppForm } from "@/components/forms/use-app-form";
import { useTheme } from "@/components/theme/use-theme";
import { useTags } from "../customers/customer-queries";
import { useBulkTagMutation } from "./bulk-change-queries";
import type { BulkSheetProps } from "./bulk-sheet-props";

const MAX_SUGGESTION_COUNT = 8;

export function BulkTagSheet({ selection, onChanged, ...sheet }: BulkSheetProps): ReactNode {
  const { tw } = useTheme();
  const knownTags = useTags();
  const [operation, setOperation] = useState<TagOperation>("add");
  const { mutateAsync: tagCustomers } = useBulkTagMutation();
  const form = useAppForm({
    values: { tag: "" },
    onSubmit: ({ tag }) => {
      const knownSpelling = knownTags.find(
        (knownTag) => foldText(knownTag) === foldText(tag.trim()),
      );
      return tagCustomers({ ...selection, operation, tag: knownSpelling ?? tag }).then(onChanged);
    },
  });
  const typedText = foldText(form.fields.watch("tag").trim());
  const suggestions = knownTags
    .filter((tag) => foldText(tag).includes(typedText))
    .slice(0, MAX_SUGGESTION_COUNT);

  return (
    <FormSheet
      {...sheet}
      form={form}
      title="Tags"
      submitLabel={TAG_OPERATION_LABELS[operation]}
      needsConnection
    >
      <SegmentedControl
        label="Change"
        options={toOptions(TAG_OPERATION_LABELS)}
        value={operation}
        onChange={setOperation}
      />
      <TextField form={form} name="tag" rule={TAG_RULE} autoCapitalize="none" />
      <View style={tw`flex-row flex-wrap gap-x-2`}>
        {suggestions.map((tag) => (
          <Chip
            key={tag}
            label={tag}
            action="apply"
            onPress={() => form.fields.setValue("tag", tag, { shouldValidate: true })}
          />
        ))}
      </View>
    </FormSheet>
  );
}
