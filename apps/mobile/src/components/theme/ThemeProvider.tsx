import { DarkTheme, DefaultTheme, ThemeProvider as NavigationThemeProvider } from "expo-router";
import { type PropsWithChildren, type ReactNode, useMemo, useSyncExternalStore } from "react";
import { Appearance, useWindowDimensions } from "react-native";
import { DARK_THEME, LIGHT_THEME, ThemeContext, WIDE_BREAKPOINT } from "./use-theme";

// react-native-web's useColorScheme resubscribes on every render, and so can miss a change.
function subscribeToColorScheme(listener: () => void): () => void {
  const subscription = Appearance.addChangeListener(listener);
  return () => subscription.remove();
}

export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const isDark = useSyncExternalStore(
    subscribeToColorScheme,
    () => Appearance.getColorScheme() === "dark",
  );
  const isWide = useWindowDimensions().width >= WIDE_BREAKPOINT;
  const theme = useMemo(
    () => ({ ...(isDark ? DARK_THEME : LIGHT_THEME), isWide }),
    [isDark, isWide],
  );
  const navigationTheme = useMemo(() => {
    const base = theme.isDark ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: theme.colors.page } };
  }, [theme]);

  return (
    <ThemeContext value={theme}>
      <NavigationThemeProvider value={navigationTheme}>{children}</NavigationThemeProvider>
    </ThemeContext>
  );
}
