import { Platform } from "react-native";

/** The web app is served by the API's own origin. A phone build has the address compiled in. */
export function getServerUrl(): string {
  if (Platform.OS === "web") return window.location.origin;
  const serverUrl = String(process.env.EXPO_PUBLIC_SERVER_URL ?? "");
  if (!serverUrl.startsWith("https://")) {
    throw new Error(`EXPO_PUBLIC_SERVER_URL must be an https URL, got "${serverUrl}"`);
  }
  return serverUrl.replace(/\/$/, "");
}
