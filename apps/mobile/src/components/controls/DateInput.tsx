import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import CalendarIcon from "lucide-react-native/icons/calendar";
import ClockIcon from "lucide-react-native/icons/clock";
import XIcon from "lucide-react-native/icons/x";
import { type CSSProperties, type ReactNode, useState } from "react";
import { Keyboard, Platform, View } from "react-native";
import { formatFullDate, toLocalDate } from "@/lib/format/dates";
import { Icon } from "../display/Icon";
import { Text } from "../display/Text";
import { useTheme } from "../theme/use-theme";
import { IconButton } from "./IconButton";
import { useInputStyles } from "./Input";
import { Touchable } from "./Touchable";

export type DateInputProps = {
  label: string;
  mode: "date" | "time";
  /** "YYYY-MM-DD" or "HH:mm" according to `mode`, or "" for none. */
  value: string;
  onChange: (value: string) => void;
  isClearable?: boolean;
  hasError?: boolean;
};

// The native picker renders nothing in a browser, which has a picker of its own.
function BrowserDateInput({ label, mode, value, onChange, hasError }: DateInputProps): ReactNode {
  const { isDark } = useTheme();
  const styles = useInputStyles({ hasError });
  const layout = {
    flex: 1,
    minWidth: 0,
    height: 42,
    padding: "0 12px",
    border: 0,
    borderRadius: 6,
    background: "none",
  };
  return (
    <View style={styles.frame}>
      <input
        type={mode}
        aria-label={label}
        value={value}
        max={mode === "date" ? "2199-12-31" : undefined}
        onChange={(event) => onChange(event.target.value)}
        style={{
          ...(styles.text as CSSProperties),
          ...layout,
          colorScheme: isDark ? "dark" : "light",
        }}
      />
    </View>
  );
}

function NativeDateInput({
  label,
  mode,
  value,
  onChange,
  isClearable,
  hasError,
}: DateInputProps): ReactNode {
  const { tw, colors, isDark } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const styles = useInputStyles({ hasError, isFocused: isOpen });
  const isDate = mode === "date";
  const toValue = (date: Date): string => (isDate ? toLocalDate(date) : format(date, "HH:mm"));
  const pickerValue = value || toValue(new Date());
  const text = value && isDate ? formatFullDate(value) : value;

  const pickerProps = {
    mode,
    value: parseISO(isDate ? pickerValue : `2001-01-01T${pickerValue}`),
    onValueChange: (_event: unknown, date: Date): void => onChange(toValue(date)),
  };

  // Android shows a dialog. As a component, it would reset the user's choice on every render.
  const togglePicker = (): void => {
    Keyboard.dismiss();
    if (Platform.OS === "android") return DateTimePickerAndroid.open(pickerProps);
    // The iOS picker reports changes only, so the value that it opens on must be chosen here.
    if (!isOpen) onChange(pickerValue);
    setIsOpen(!isOpen);
  };
  const clearValue = (): void => {
    setIsOpen(false);
    onChange("");
  };

  return (
    <View>
      <View style={styles.frame}>
        <Touchable
          aria-label={`${label}: ${text || "not set"}`}
          onPress={togglePicker}
          style={tw`min-h-11 flex-1 flex-row items-center gap-2 px-3`}
        >
          <Text style={[styles.text, tw`flex-1`, !value && { color: colors.muted }]}>
            {text || `Choose a ${mode}`}
          </Text>
          <Icon icon={isDate ? CalendarIcon : ClockIcon} size={18} />
        </Touchable>
        {isClearable && value !== "" && (
          <IconButton icon={XIcon} size={16} label={`Clear ${label}`} onPress={clearValue} />
        )}
      </View>
      {isOpen && (
        <DateTimePicker
          {...pickerProps}
          display="spinner"
          themeVariant={isDark ? "dark" : "light"}
        />
      )}
    </View>
  );
}

export const DateInput = Platform.OS === "web" ? BrowserDateInput : NativeDateInput;
