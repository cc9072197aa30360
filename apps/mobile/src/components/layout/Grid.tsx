import { Children, type PropsWithChildren, type ReactElement, type ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { useTheme } from "../theme/use-theme";

// Beside the sidebar, a narrower window leaves too little room for more columns than a phone has.
const MULTI_COLUMN_BREAKPOINT = 1024;

export function useHasMultipleColumns(): boolean {
  return useWindowDimensions().width >= MULTI_COLUMN_BREAKPOINT;
}

type GridProps = PropsWithChildren<{ phoneColumns?: number; wideColumns: number }>;

/** Equal columns. Give a child `flex-grow` to make it as tall as its row. */
export function Grid({ phoneColumns = 1, wideColumns, children }: GridProps): ReactNode {
  const { tw, isWide } = useTheme();
  const columnCount = useHasMultipleColumns() ? wideColumns : phoneColumns;
  const halfGap = isWide ? 8 : 6;
  return (
    <View style={[tw`flex-row flex-wrap`, { margin: -halfGap }]}>
      {(Children.toArray(children) as ReactElement[]).map((child) => (
        <View key={child.key} style={{ width: `${100 / columnCount}%`, padding: halfGap }}>
          {child}
        </View>
      ))}
    </View>
  );
}
