import { Linking, Platform } from "react-native";
import { showToast } from "@/components/overlays/feedback";

function openUrl(url: string, failureMessage: string): void {
  Linking.openURL(url).catch(() => showToast(failureMessage, { isError: true }));
}

/** "+44 (0)20 7946 0018 ext. 12" dials +442079460018, pauses, then dials 12. */
function toDialString(phone: string): string {
  const text = phone.normalize("NFKC").replace(/(\+\d+\s*)\(0\)/, "$1");
  const [number = "", extension] = text.split(/(?<=\d)[\s,;(]*(?:ext|x|#)\D*/i);
  const parts = extension ? [number, extension] : [number];
  return parts.map((part) => part.replace(/[^\d+]/g, "")).join(",");
}

export function openPhone(phone: string): void {
  openUrl(`tel:${toDialString(phone)}`, "This device cannot make calls");
}

export function openEmail(email: string): void {
  // Encoding keeps a "?" in the address from adding recipients or a body.
  const address = email.split("@").map(encodeURIComponent).join("@");
  openUrl(`mailto:${address}`, "This device has no mail app");
}

export function openAuthenticator(otpauthUri: string): void {
  openUrl(otpauthUri, "This device has no authenticator app");
}

export function openCalendarSubscription(feedUrl: string): void {
  openUrl(
    feedUrl.replace(/^https?:/, "webcal:"),
    "No calendar app opened. Copy the address instead.",
  );
}

export function openAddress(address: string): void {
  const query = encodeURIComponent(address.replace(/\s*\n\s*/g, ", "));
  const url = Platform.select({
    ios: `https://maps.apple.com/?q=${query}`,
    android: `geo:0,0?q=${query}`,
    default: `https://www.openstreetmap.org/search?query=${query}`,
  });
  openUrl(url, "This device has no maps app");
}
