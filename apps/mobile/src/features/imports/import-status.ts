import type { ImportSummaryDto } from "@roundbook/backend/imports/dto/import.dto";
import type { Tone } from "@/components/display/tones";

export function isRunning({ status, undoStatus }: ImportSummaryDto): boolean {
  return status === "running" || undoStatus === "running";
}

export function describeStatus({ status, undoStatus }: ImportSummaryDto): {
  label: string;
  tone: Tone;
} {
  if (undoStatus === "running") return { label: "Undoing", tone: "info" };
  if (undoStatus === "done") return { label: "Undone", tone: "neutral" };
  if (status === "running") return { label: "Importing", tone: "info" };
  return status === "done"
    ? { label: "Imported", tone: "success" }
    : { label: "Failed", tone: "danger" };
}
