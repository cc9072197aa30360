import type { Href } from "expo-router";
import ChevronLeftIcon from "lucide-react-native/icons/chevron-left";
import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { goBack } from "@/lib/navigation";
import { IconButton } from "../controls/IconButton";
import { Text } from "../display/Text";
import { useTheme } from "../theme/use-theme";

// Room for a one-word title. Actions that leave less wrap onto a second line.
const MIN_TITLE_WIDTHS = { title: 128, heading: 100 };

export type ScreenHeaderProps = {
  /** A record screen omits it and draws its own heading in the content. */
  title?: string;
  /** A small line above the title. */
  overline?: string;
  /** Shows the back button. The route is used when there is no history to go back in. */
  backTo?: Href;
  /** The screen is in the sidebar, so it needs no back button on a wide screen. */
  isInSidebar?: boolean;
  actions?: ReactNode;
};

export function ScreenHeader({
  title,
  overline,
  backTo,
  isInSidebar,
  actions,
}: ScreenHeaderProps): ReactNode {
  const { tw, isWide } = useTheme();
  const hasBackButton = backTo !== undefined && !(isInSidebar && isWide);
  const titleVariant = hasBackButton && !isWide ? "heading" : "title";
  const { fontScale } = useWindowDimensions();
  const minWidth = title ? MIN_TITLE_WIDTHS[titleVariant] * fontScale : 0;
  return (
    <View style={tw`min-h-12 flex-row flex-wrap content-center items-center justify-end`}>
      {hasBackButton && (
        <View style={tw`-ml-3`}>
          <IconButton icon={ChevronLeftIcon} label="Back" onPress={() => goBack(backTo)} />
        </View>
      )}
      <View style={[tw`flex-1`, { minWidth }]}>
        {overline ? (
          <Text variant="meta" numberOfLines={1}>
            {overline}
          </Text>
        ) : null}
        {title ? (
          <Text variant={titleVariant} role="heading" numberOfLines={2}>
            {title}
          </Text>
        ) : null}
      </View>
      <View style={tw.style("flex-row items-center pl-2", isWide && "gap-2")}>{actions}</View>
    </View>
  );
}
