import type { FormatChoiceDto } from "@roundbook/backend/imports/dto/import-request.dto";
import type { FormatQuestionDto } from "@roundbook/backend/imports/dto/inspection.dto";
import { IMPORT_FIELD_LABELS } from "@roundbook/domain/import-fields";
import type { ValueFormat } from "@roundbook/domain/imports";
import type { ReactNode } from "react";
import { View } from "react-native";
import { OptionRow } from "@/components/controls/OptionRow";
import { Card } from "@/components/display/Card";
import { Text } from "@/components/display/Text";
import { useTheme } from "@/components/theme/use-theme";
import { formatFullDate } from "@/lib/format/dates";
import { formatNumber } from "@/lib/format/numbers";

const FORMAT_DETAILS: Record<
  ValueFormat,
  { detail: string; formatValue: (value: string) => string }
> = {
  dayFirst: { detail: "The day comes first", formatValue: formatFullDate },
  monthFirst: { detail: "The month comes first", formatValue: formatFullDate },
  decimalPoint: { detail: "A point marks decimals, a comma thousands", formatValue: formatNumber },
  decimalComma: { detail: "A comma marks decimals, a point thousands", formatValue: formatNumber },
};

type FormatQuestionCardProps = {
  question: FormatQuestionDto;
  formats: FormatChoiceDto[];
  onChange: (formats: FormatChoiceDto[]) => void;
};

export function FormatQuestionCard({
  question,
  formats,
  onChange,
}: FormatQuestionCardProps): ReactNode {
  const { tw } = useTheme();
  const { field, row, example, readings } = question;
  const title = `What does “${example}” mean?`;
  const otherFormats = formats.filter((choice) => choice.field !== field);
  return (
    <Card title={title} style={tw`grow`}>
      <Text variant="meta">
        {IMPORT_FIELD_LABELS[field]}, row {row}. Your answer applies to the whole column.
      </Text>
      <View role="radiogroup" aria-label={title} style={tw`gap-2`}>
        {readings.map(({ format, value }) => {
          const { detail, formatValue } = FORMAT_DETAILS[format];
          return (
            <View key={format} style={tw`rounded-md border border-control`}>
              <OptionRow
                option={{ value: format, label: formatValue(value), detail }}
                isSelected={formats.some(
                  (choice) => choice.field === field && choice.format === format,
                )}
                onPress={() => onChange([...otherFormats, { field, format }])}
              />
            </View>
          );
        })}
      </View>
    </Card>
  );
}
