/** The constraints of one text input. The form and the DTO share the same object. */
export type TextRule = {
  label: string;
  maxLength: number;
  minLength?: number;
  required?: boolean;
  /** An additional check of a non-empty value. Returns the error message. */
  validate?: (value: string) => string | undefined;
};

/** Returns the error message, or undefined when valid. Lengths are code points after trimming. */
export function validateText(rule: TextRule, value: unknown): string | undefined {
  const text = value ?? "";
  if (typeof text !== "string") return `${rule.label} must be text`;
  const length = [...text.trim()].length;
  if (length === 0) return rule.required ? `${rule.label} is required` : undefined;
  if (rule.minLength && length < rule.minLength) {
    return `${rule.label} needs at least ${rule.minLength} characters`;
  }
  if (length > rule.maxLength) return `${rule.label} can have at most ${rule.maxLength} characters`;
  return rule.validate?.(text.trim());
}
