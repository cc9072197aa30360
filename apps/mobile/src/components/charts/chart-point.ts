export type ChartPoint = {
  key: string;
  label: string;
  value: number;
  /** Drawn beside the mark, so it is short: "$96K". */
  valueLabel: string;
  /** Replaces `valueLabel` for screen readers: "$96,250". */
  exactValueLabel?: string;
  onPress?: () => void;
};

export type ChartProps = {
  points: ChartPoint[];
  /** Shown when every value is zero. */
  emptyMessage: string;
  /** Makes the whole chart one button. Its points must then have no `onPress`. */
  action?: { label: string; onPress: () => void };
};

/** "Lead: $96,250" */
export function describePoint({ label, valueLabel, exactValueLabel }: ChartPoint): string {
  return `${label}: ${exactValueLabel ?? valueLabel}`;
}

/** The top of the value axis. It is never zero, for which the chart library would draw -1 to 1. */
export function getMaxValue(points: readonly ChartPoint[]): number {
  return Math.max(0, ...points.map(({ value }) => value)) || 1;
}
