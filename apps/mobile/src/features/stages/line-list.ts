import { STAGE_LIMITS, validateItemList } from "@roundbook/domain/stages";
import { type TextRule, validateText } from "@roundbook/domain/text-rules";

export function splitLines(text: string): string[] {
  return text
    .split("\n")
    .map((line) => line.trim())
    .filter(Boolean);
}

/** The rule of a text box that holds one list item per line. */
export function buildLineListRule(label: string, itemRule: TextRule): TextRule {
  return {
    label,
    required: true,
    maxLength: STAGE_LIMITS.listItems * (itemRule.maxLength + 1),
    validate: (text) => {
      const items = splitLines(text);
      return (
        validateItemList(label, items) ??
        items.map((item) => validateText(itemRule, item)).find(Boolean)
      );
    },
  };
}
