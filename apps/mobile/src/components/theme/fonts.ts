import { PlusJakartaSans_400Regular } from "@expo-google-fonts/plus-jakarta-sans/400Regular";
import { PlusJakartaSans_500Medium } from "@expo-google-fonts/plus-jakarta-sans/500Medium";
import { PlusJakartaSans_600SemiBold } from "@expo-google-fonts/plus-jakarta-sans/600SemiBold";
import { Platform } from "react-native";

export const FONT_FILES = {
  PlusJakartaSans_400Regular,
  PlusJakartaSans_500Medium,
  PlusJakartaSans_600SemiBold,
};

// A browser falls back to a serif for scripts that the font lacks; a phone uses its system font.
const fallback = Platform.OS === "web" ? ", system-ui, sans-serif" : "";

/** Android picks a custom font's weight by family name, not by fontWeight. */
export const FONT_FAMILIES = {
  regular: `PlusJakartaSans_400Regular${fallback}`,
  medium: `PlusJakartaSans_500Medium${fallback}`,
  semibold: `PlusJakartaSans_600SemiBold${fallback}`,
};
