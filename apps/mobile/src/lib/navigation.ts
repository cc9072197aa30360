import { type Href, router } from "expo-router";

/** `fallback` applies when the screen was opened directly, by a link or a page reload. */
export function goBack(fallback: Href = "/"): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}
