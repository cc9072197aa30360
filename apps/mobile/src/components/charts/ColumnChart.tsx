import type { ReactNode } from "react";
import { Rect } from "react-native-svg";
import { useLazyModule } from "@/lib/lazy-module";
import { chartKitModule } from "./chart-kit";
import { type ChartProps, getMaxValue } from "./chart-point";
import { ColumnFrame } from "./ColumnFrame";
import { useChartTheme } from "./use-chart-theme";
import { ValueLabel } from "./ValueLabel";

const PLOT_PADDING = { top: 18, right: 14, bottom: 34, left: 10 };
const MIN_BAR_HEIGHT = 2;

/** Vertical bars with their values above them. A zero is drawn as a thin line. */
export function ColumnChart(props: ChartProps): ReactNode {
  const theme = useChartTheme();
  const { exports: chartKit } = useLazyModule(chartKitModule);
  return (
    <ColumnFrame
      {...props}
      plotPadding={PLOT_PADDING}
      renderPlot={(size) =>
        chartKit && (
          <chartKit.BarChart
            {...size}
            data={props.points}
            xKey="key"
            yKey="value"
            yDomain={[0, getMaxValue(props.points)]}
            theme={theme}
            barWidthRatio={0.66}
            showHorizontalGridLines={false}
            showXAxisLabels={false}
            showYAxisLabels={false}
            formatYLabel={() => ""}
            renderBar={({ bar }) => {
              const height = Math.max(bar.height, MIN_BAR_HEIGHT);
              const y = bar.baselineY - height;
              const fill = theme.series[bar.dataIndex % theme.series.length];
              return (
                <>
                  <Rect
                    x={bar.x}
                    y={y}
                    width={bar.width}
                    height={height}
                    rx={Math.min(4, height / 2)}
                    fill={fill}
                  />
                  <ValueLabel x={bar.x + bar.width / 2} y={y - 6} text={bar.raw?.valueLabel} />
                </>
              );
            }}
          />
        )
      }
    />
  );
}
