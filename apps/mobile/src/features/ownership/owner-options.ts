import type { Option } from "@/components/controls/options";

export const NO_OWNER_OPTION: Option = {
  value: "",
  label: "No owner",
  detail: "In the pool, where anyone can claim it",
};
