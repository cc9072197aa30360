import XIcon from "lucide-react-native/icons/x";
import type { PropsWithChildren, ReactNode } from "react";
import { KeyboardAvoidingView, Pressable, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconButton } from "../controls/IconButton";
import { Text } from "../display/Text";
import { SHADOWS } from "../theme/palette";
import { useTheme } from "../theme/use-theme";

export type ModalPanelProps = PropsWithChildren<{
  title: string;
  subtitle?: string;
  onClose: () => void;
  /** Buttons pinned under the scrolling content. */
  footer?: ReactNode;
}>;

/** A bottom sheet on a phone and a centred dialog on a wide screen, over a backdrop. */
export function ModalPanel({
  title,
  subtitle,
  onClose,
  footer,
  children,
}: ModalPanelProps): ReactNode {
  const { tw, isWide } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <>
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={onClose}
        style={tw`absolute inset-0 bg-black/40`}
      />
      <KeyboardAvoidingView
        behavior="padding"
        pointerEvents="box-none"
        style={[
          tw.style("flex-1", isWide ? "items-center justify-center" : "justify-end"),
          { paddingTop: insets.top + 16 },
        ]}
      >
        <View
          style={[
            tw.style(
              "shrink border border-line bg-card",
              isWide ? "mb-4 w-130 rounded-2xl" : "rounded-t-2xl border-b-0",
            ),
            SHADOWS.lifted,
            { paddingBottom: isWide ? 8 : insets.bottom + 8 },
          ]}
        >
          <View style={tw`flex-row items-center gap-2 pb-2 pl-5 pr-2 pt-4`}>
            <View style={tw`flex-1`}>
              <Text variant="heading" role="heading" aria-level={2} numberOfLines={3}>
                {title}
              </Text>
              {subtitle ? (
                <Text variant="meta" numberOfLines={2}>
                  {subtitle}
                </Text>
              ) : null}
            </View>
            <IconButton icon={XIcon} size={20} label="Close" onPress={onClose} />
          </View>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            style={tw`grow-0`}
            contentContainerStyle={tw`gap-3 px-5 pb-3 pt-1`}
          >
            {children}
          </ScrollView>
          {footer ? <View style={tw`flex-row gap-2 px-5 py-3`}>{footer}</View> : null}
        </View>
      </KeyboardAvoidingView>
    </>
  );
}
