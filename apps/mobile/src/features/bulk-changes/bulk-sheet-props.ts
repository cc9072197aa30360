import type {
  BulkResultDto,
  CustomerSelectionDto,
} from "@roundbook/backend/bulk-changes/dto/bulk-change.dto";

export type BulkSheetProps = {
  selection: CustomerSelectionDto;
  subtitle: string;
  onChanged: (result: BulkResultDto) => void;
  onClose: () => void;
};
