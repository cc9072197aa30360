export const LIGHT_COLORS = {
  page: "#fafafa",
  card: "#ffffff",
  fill: "#f4f4f5",
  track: "#e4e4e7",
  divider: "#f4f4f5",
  line: "#e4e4e7",
  control: "#d4d4d8",
  input: "#8f8f99",
  main: "#18181b",
  body: "#3f3f46",
  secondary: "#52525c",
  muted: "#67676f",
  inverse: "#ffffff",
  accent: "#0369a1",
  "accent-mark": "#0284c7",
  "second-mark": "#0891b2",
  "accent-fill": "#e0f2fe",
  "call-mark": "#009966",
  "meeting-mark": "#7f22fe",
  info: "#193cb8",
  "info-fill": "#dbeafe",
  success: "#006045",
  "success-fill": "#d0fae5",
  warning: "#973c00",
  "warning-fill": "#fef3c6",
  "warning-line": "#ffd230",
  danger: "#c10007",
  "danger-fill": "#ffe2e2",
  star: "#e17100",
  "star-fill": "#ffb900",
};

export type Colors = typeof LIGHT_COLORS;

export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  page: "#09090b",
  card: "#18181b",
  fill: "#232326",
  track: "#2e2e33",
  divider: "#27272a",
  line: "#2e2e33",
  control: "#3f3f46",
  input: "#71717b",
  main: "#fafafa",
  body: "#e4e4e7",
  secondary: "#d4d4d8",
  muted: "#a1a1aa",
  inverse: "#ffffff",
  accent: "#7dd3fc",
  "accent-mark": "#38bdf8",
  "second-mark": "#22d3ee",
  "accent-fill": "#0b3049",
  "call-mark": "#00d492",
  "meeting-mark": "#a684ff",
  info: "#bedbff",
  "info-fill": "#162456",
  success: "#a4f4cf",
  "success-fill": "#00382a",
  warning: "#fee685",
  "warning-fill": "#461901",
  "warning-line": "#973c00",
  danger: "#ffa2a2",
  "danger-fill": "#460809",
  star: "#ffb900",
  "star-fill": "#ffb900",
};

export const GRADIENTS = {
  /** Dark enough for white text at WCAG AA. */
  action: ["#0369a1", "#0e7490"],
  /** For decoration only. */
  bright: ["#0ea5e9", "#06b6d4"],
} as const;

export const SHADOWS = {
  card: { boxShadow: "0 1px 2px rgba(0, 0, 0, 0.05)" },
  lifted: { boxShadow: "0 10px 15px -3px rgba(0, 0, 0, 0.18), 0 4px 6px -4px rgba(0, 0, 0, 0.1)" },
};
