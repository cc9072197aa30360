import PlusIcon from "lucide-react-native/icons/plus";
import type { PropsWithChildren, ReactNode } from "react";
import { KeyboardAvoidingView, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Button } from "../controls/Button";
import { Fab, FAB_CLEARANCE } from "../controls/Fab";
import { useTheme } from "../theme/use-theme";
import { OfflineBanner } from "./OfflineBanner";
import { ScreenHeader, type ScreenHeaderProps } from "./ScreenHeader";
import { useRefreshControl } from "./use-refresh-control";

const MAX_WIDTHS = { narrow: 720, regular: 1200, full: undefined };

export type ScreenProps = PropsWithChildren<ScreenHeaderProps> & {
  /** The screen's "add" action: a floating button on a phone, a header button on a wide screen. */
  createAction?: { label: string; onPress: () => unknown };
  /** Buttons pinned to the bottom. */
  footer?: ReactNode;
  /** "form" scrolls without pull to refresh. With "fixed" the content scrolls itself, as a list does. */
  layout?: "scroll" | "form" | "fixed";
  width?: keyof typeof MAX_WIDTHS;
};

/** The frame of every signed-in screen: safe areas, header, Offline banner and keyboard avoidance. */
export function Screen({
  createAction,
  footer,
  layout = "scroll",
  width = "regular",
  children,
  ...header
}: ScreenProps): ReactNode {
  const { tw, isWide } = useTheme();
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl();
  const column = [
    tw.style("w-full self-center", isWide ? "px-6" : "px-4"),
    { maxWidth: MAX_WIDTHS[width] },
  ];
  const hasFab = createAction !== undefined && !isWide;
  // On a phone, a screen without a back button is a tab, and the tab bar covers the bottom inset.
  const bottomInset = header.backTo === undefined && !isWide ? 0 : insets.bottom;
  const actions = (
    <>
      {header.actions}
      {createAction && isWide && <Button icon={PlusIcon} {...createAction} />}
    </>
  );

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[
        tw`flex-1 bg-page`,
        {
          paddingTop: insets.top,
          paddingLeft: isWide ? 0 : insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      <View style={[column, tw.style("gap-1 pb-2", isWide ? "pt-5" : "pt-3")]}>
        <ScreenHeader {...header} actions={actions} />
        <OfflineBanner />
      </View>
      {layout === "fixed" ? (
        <View style={[column, tw`flex-1 gap-2`, { paddingBottom: footer ? 0 : bottomInset }]}>
          {children}
        </View>
      ) : (
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          refreshControl={layout === "scroll" ? refreshControl : undefined}
          contentContainerStyle={[
            column,
            tw.style("pt-1", isWide ? "gap-4" : "gap-3"),
            { paddingBottom: (hasFab ? FAB_CLEARANCE : 24) + (footer ? 0 : bottomInset) },
          ]}
        >
          {children}
        </ScrollView>
      )}
      {footer ? (
        <View style={[tw`border-t border-line bg-card`, { paddingBottom: bottomInset }]}>
          <View style={[column, tw`flex-row justify-end gap-2 py-3`]}>{footer}</View>
        </View>
      ) : (
        hasFab && <Fab {...createAction} bottomInset={bottomInset} />
      )}
    </KeyboardAvoidingView>
  );
}
