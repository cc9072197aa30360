import { fireEvent, render, screen } from "@testing-library/react-native";
import { ScrollView } from "react-native";
import * as chartKit from "react-native-chart-kit/v2";
import { chartKitModule } from "../chart-kit";
import { ColumnChart } from "../ColumnChart";
import { ShareChart } from "../ShareChart";
import { TrendChart } from "../TrendChart";
import { ValueLabel } from "../ValueLabel";

// Jest runs CommonJS, which has no import().
chartKitModule.exports.setValue(chartKit);

function renderChart(Chart, values: number[], onPress = jest.fn()) {
  const points = values.map((value, index) => ({
    key: String(index),
    label: `Stage ${index}`,
    value,
    valueLabel: `$${value}`,
    onPress: () => onPress(index),
  }));
  render(<Chart points={points} emptyMessage="Nothing yet." />);
  fireEvent(screen.UNSAFE_getByType(ScrollView), "layout", {
    nativeEvent: { layout: { width: 320 } },
  });
}

describe.each([
  ["ColumnChart", ColumnChart],
  ["TrendChart", TrendChart],
])("%s", (_name, Chart) => {
  test("labels every value, zeros included", () => {
    renderChart(Chart, [5, 0, 9]);
    expect(screen.UNSAFE_getAllByType(ValueLabel).map(({ props }) => props.text)).toEqual([
      "$5",
      "$0",
      "$9",
    ]);
  });

  test("a zero's column can be pressed", () => {
    const onPress = jest.fn();
    renderChart(Chart, [5, 0, 9], onPress);
    fireEvent.press(screen.getByRole("button", { name: "Stage 1: $0" }));
    expect(onPress).toHaveBeenCalledWith(1);
  });

  test("shows the empty message when every value is zero", () => {
    renderChart(Chart, [0, 0]);
    expect(screen.getByText("Nothing yet.")).toBeVisible();
  });
});

test("ShareChart names its value for screen readers", () => {
  render(<ShareChart label="Share won" share={1} valueLabel="100%" />);
  expect(screen.getByLabelText("Share won: 100%")).toBeVisible();
});
