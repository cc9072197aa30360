import { isIsoDate } from "@roundbook/domain/dates";
import { parseISO } from "date-fns/parseISO";
import { type ReactNode, useState } from "react";
import type { FieldValues } from "react-hook-form";
import { Platform, View } from "react-native";
import { formatDateTime, formatTime, toLocalDate } from "@/lib/format/dates";
import { DateInput } from "../controls/DateInput";
import { useTheme } from "../theme/use-theme";
import { FieldFrame } from "./FieldFrame";
import { type LabelledFieldProps, useLabelledField } from "./use-form-field";

type Parts = { date: string; time: string };

/** Shown in device time. The form's value is an ISO timestamp, or "" while a part is missing. */
export function DateTimeField<Values extends FieldValues>(
  props: LabelledFieldProps<Values> & { onPick?: (timestamp: string) => void },
): ReactNode {
  const { label, isRequired, hint, onPick } = props;
  const { tw } = useTheme();
  const { value, onChange, error, theirValue } = useLabelledField(props);
  const [incompleteParts, setIncompleteParts] = useState<Parts>({ date: "", time: "" });
  const parts = value
    ? { date: toLocalDate(parseISO(value)), time: formatTime(value) }
    : incompleteParts;

  const updateParts = ({ date, time }: Parts): void => {
    const timestamp = isIsoDate(date) && time ? parseISO(`${date}T${time}`).toISOString() : "";
    setIncompleteParts({ date, time });
    onChange(timestamp);
    if (timestamp) onPick?.(timestamp);
  };

  // iOS opens each picker under its input, and a picker needs the full width.
  const isStacked = Platform.OS === "ios";
  return (
    <FieldFrame
      label={label}
      isRequired={isRequired}
      hint={hint}
      error={error}
      theirValue={theirValue && formatDateTime(theirValue)}
    >
      <View style={tw.style("gap-2", !isStacked && "flex-row")}>
        <View style={!isStacked && tw`flex-1`}>
          <DateInput
            mode="date"
            label={`${label} date`}
            value={parts.date}
            onChange={(date) => updateParts({ ...parts, date })}
            hasError={Boolean(error)}
          />
        </View>
        <View style={!isStacked && tw`w-38`}>
          <DateInput
            mode="time"
            label={`${label} time`}
            value={parts.time}
            onChange={(time) => updateParts({ ...parts, time })}
            hasError={Boolean(error)}
          />
        </View>
      </View>
    </FieldFrame>
  );
}
