import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { act, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

/** Chooses `date` in the open picker: a dialog on Android, an inline view on iOS. */
export async function pickDate(date: Date) {
  const { onValueChange } =
    Platform.OS === "android"
      ? jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0]
      : screen.UNSAFE_getByType("DateTimePicker").props;
  await act(async () => onValueChange({}, date));
}
