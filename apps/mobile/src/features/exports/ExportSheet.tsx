import type { SpreadsheetFormat, TransferKind } from "@roundbook/domain/transfer";
import DownloadIcon from "lucide-react-native/icons/download";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { Button } from "@/components/controls/Button";
import { OptionRow } from "@/components/controls/OptionRow";
import type { Option } from "@/components/controls/options";
import { Notice } from "@/components/display/Notice";
import { Sheet } from "@/components/overlays/Sheet";
import { useTheme } from "@/components/theme/use-theme";
import { useExportMutation } from "./export-queries";

const FORMAT_OPTIONS: Option<SpreadsheetFormat>[] = [
  { value: "xlsx", label: "Excel workbook", detail: "For Excel, Numbers and Google Sheets" },
  { value: "csv", label: "CSV file", detail: "For other programs and very large lists" },
];

type ExportSheetProps = {
  kind: TransferKind;
  /** The query parameters of the list on screen, as its API route takes them. */
  filters?: object;
  onClose: () => void;
};

export function ExportSheet({ kind, filters = {}, onClose }: ExportSheetProps): ReactNode {
  const { tw } = useTheme();
  const [format, setFormat] = useState<SpreadsheetFormat>("xlsx");
  const { mutate, isPending, error } = useExportMutation();
  const isFiltered = Object.entries(filters).some(([name, value]) => name !== "sort" && value);

  return (
    <Sheet
      title={`Export ${kind}`}
      subtitle={isFiltered ? "All that match the current filters" : "All that you may see"}
      onClose={onClose}
      footer={
        <Button
          label="Download"
          icon={DownloadIcon}
          needsConnection
          isBusy={isPending}
          onPress={() => mutate({ kind, format, filters }, { onSuccess: onClose })}
          style={tw`flex-1`}
        />
      }
    >
      {error && <Notice tone="danger" message={error.message} />}
      <View role="radiogroup" aria-label="File format">
        {FORMAT_OPTIONS.map((option) => (
          <OptionRow
            key={option.value}
            option={option}
            isSelected={option.value === format}
            onPress={() => setFormat(option.value)}
          />
        ))}
      </View>
    </Sheet>
  );
}
