import { createContext, use } from "react";
import { create, type TailwindFn } from "twrnc";
import { type Colors, DARK_COLORS, LIGHT_COLORS } from "./palette";

export const WIDE_BREAKPOINT = 768;

export type Theme = {
  /** Tailwind classes. The palette's names are its colors: bg-card, border-line, text-muted. */
  tw: TailwindFn;
  colors: Colors;
  isDark: boolean;
  /** The window has room for the sidebar. */
  isWide: boolean;
};

function createTheme(colors: Colors, isDark: boolean): Theme {
  return { tw: create({ theme: { extend: { colors } } }), colors, isDark, isWide: false };
}

export const LIGHT_THEME = createTheme(LIGHT_COLORS, false);
export const DARK_THEME = createTheme(DARK_COLORS, true);

export const ThemeContext = createContext(LIGHT_THEME);

export function useTheme(): Theme {
  return use(ThemeContext);
}
