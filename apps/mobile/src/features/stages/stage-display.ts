import type { StageFieldType, StageKind, StageToolKind } from "@roundbook/domain/stages";
import type { LucideIcon } from "lucide-react-native";
import FileTextIcon from "lucide-react-native/icons/file-text";
import LinkIcon from "lucide-react-native/icons/link";
import ListChecksIcon from "lucide-react-native/icons/list-checks";
import type { Tone } from "@/components/display/tones";

export const STAGE_TONES: Record<StageKind, Tone> = {
  open: "info",
  won: "success",
  lost: "danger",
};

export const FIELD_TYPE_LABELS: Record<StageFieldType, string> = {
  text: "Text",
  number: "Number",
  date: "Date",
  choice: "Single choice",
  checkbox: "Checkbox",
};

export const TOOL_KIND_LABELS: Record<StageToolKind, string> = {
  checklist: "Checklist",
  document: "Document",
  link: "Template link",
};

export const TOOL_ICONS: Record<StageToolKind, LucideIcon> = {
  checklist: ListChecksIcon,
  document: FileTextIcon,
  link: LinkIcon,
};
