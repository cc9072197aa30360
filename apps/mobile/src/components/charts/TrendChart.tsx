import type { ReactNode } from "react";
import { Circle } from "react-native-svg";
import { useLazyModule } from "@/lib/lazy-module";
import { chartKitModule } from "./chart-kit";
import { type ChartProps, getMaxValue } from "./chart-point";
import { ColumnFrame } from "./ColumnFrame";
import { useChartTheme } from "./use-chart-theme";
import { ValueLabel } from "./ValueLabel";

const PLOT_PADDING = { top: 16, right: 18, bottom: 12, left: 10 };
// Keeps the highest point's label inside the drawing.
const AXIS_HEADROOM = 1.05;

/** A line over a tinted area, with each point's value above it. */
export function TrendChart(props: ChartProps): ReactNode {
  const { points } = props;
  const theme = useChartTheme();
  const { exports: chartKit } = useLazyModule(chartKitModule);
  // The two empty points extend the axis, which centres each dot in its column.
  const data = [
    { position: -0.5, value: null },
    ...points.map(({ value }, position) => ({ position, value })),
    { position: points.length - 0.5, value: null },
  ];
  return (
    <ColumnFrame
      {...props}
      plotPadding={PLOT_PADDING}
      renderPlot={(size) =>
        chartKit && (
          <chartKit.LineChart
            {...size}
            data={data}
            xKey="position"
            series={[{ yKey: "value", strokeWidth: 2 }]}
            yDomain={[0, getMaxValue(points) * AXIS_HEADROOM]}
            theme={theme}
            curve="linear"
            area
            areaFill={{ fromOpacity: 0.16, toOpacity: 0.08 }}
            labelStrategy="hide"
            yAxisLabelWidth={0}
            formatYLabel={() => ""}
            showHorizontalGridLines={false}
            renderDot={({ x, y, color, dataIndex }) => (
              <>
                <Circle cx={x} cy={y} r={4} fill={color} />
                <ValueLabel x={x} y={y - 9} text={points[dataIndex - 1]?.valueLabel} />
              </>
            )}
          />
        )
      }
    />
  );
}
