import type { ColorName } from "../theme/palette";

export const TONES = {
  neutral: { text: "body", fill: "fill" },
  info: { text: "info", fill: "info-fill" },
  success: { text: "success", fill: "success-fill" },
  warning: { text: "warning", fill: "warning-fill" },
  danger: { text: "danger", fill: "danger-fill" },
} satisfies Record<string, { text: ColorName; fill: ColorName }>;

export type Tone = keyof typeof TONES;
