import { deduplicateTags, MAX_TAG_COUNT, TAG_RULE } from "@roundbook/domain/customers";
import { foldText } from "@roundbook/domain/search";
import { validateText } from "@roundbook/domain/text-rules";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Chip } from "@/components/controls/Chip";
import { Input } from "@/components/controls/Input";
import { FieldFrame } from "@/components/forms/FieldFrame";
import type { AppForm } from "@/components/forms/use-app-form";
import { useFormField } from "@/components/forms/use-form-field";
import { useTheme } from "@/components/theme/use-theme";
import { useTags } from "./customer-queries";
import { type CustomerValues, parseTags, TAG_SEPARATOR, toCustomerFields } from "./customer-values";

const MAX_SUGGESTION_COUNT = 5;

function validateTags(tags: string[]): string | undefined {
  if (tags.length > MAX_TAG_COUNT) return `A customer can have at most ${MAX_TAG_COUNT} tags`;
  return tags.map((tag) => validateText(TAG_RULE, tag)).find(Boolean);
}

export function TagsField({ form }: { form: AppForm<CustomerValues> }): ReactNode {
  const { tw } = useTheme();
  const knownTags = useTags();
  const input = useFormField({ form, name: "newTag" });
  const field = useFormField<CustomerValues, string[]>({ form, name: "tags" }, (_tags, values) =>
    validateTags(toCustomerFields(values).tags),
  );
  const suggestions = knownTags
    .filter(
      (tag) => !field.value.includes(tag) && foldText(tag).includes(foldText(input.value.trim())),
    )
    .slice(0, MAX_SUGGESTION_COUNT);

  const addTags = (tags: string[]): void => {
    // Reusing a known spelling keeps "North" and "north" from becoming two filters.
    const spellings = tags.map(
      (tag) => knownTags.find((knownTag) => foldText(knownTag) === foldText(tag)) ?? tag,
    );
    input.onChange("");
    field.onChange(deduplicateTags([...field.value, ...spellings]));
  };
  const removeTag = (removedTag: string): void =>
    field.onChange(field.value.filter((tag) => tag !== removedTag));

  return (
    <FieldFrame label="Tags" error={field.error} theirValue={field.theirValue?.join(", ")}>
      <Input
        ref={field.registerInput}
        label="Tags"
        placeholder="Separate tags with commas"
        autoCapitalize="none"
        submitBehavior="submit"
        value={input.value}
        onChangeText={(text) =>
          TAG_SEPARATOR.test(text) ? addTags(parseTags(text)) : input.onChange(text)
        }
        onSubmitEditing={() => addTags(parseTags(input.value))}
        hasError={Boolean(field.error)}
      />
      <View style={tw`flex-row flex-wrap gap-x-2`}>
        {field.value.map((tag) => (
          <Chip key={tag} label={tag} action="remove" isActive onPress={() => removeTag(tag)} />
        ))}
        {suggestions.map((tag) => (
          <Chip key={tag} label={`+ ${tag}`} action="apply" onPress={() => addTags([tag])} />
        ))}
      </View>
    </FieldFrame>
  );
}
