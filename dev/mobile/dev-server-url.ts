import Constants from "expo-constants";
import { Platform } from "react-native";

/** The API runs on the host that served the bundle, so a phone on the same network reaches it. */
export function getDevServerUrl(): string {
  // An export of this entry, as the browser tests use, is served by the API itself.
  if (!__DEV__) return window.location.origin;
  const host =
    Platform.OS === "web" ? window.location.hostname : Constants.expoConfig?.hostUri?.split(":")[0];
  return `http://${host}:${process.env.EXPO_PUBLIC_DEV_API_PORT}`;
}
