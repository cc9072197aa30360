import AsyncStorage from "@react-native-async-storage/async-storage";
import { router } from "expo-router";
import { useEffect, useState } from "react";
import { showToast } from "@/components/overlays/feedback";
import { noticesApi } from "@/lib/api/resources/notices";
import { useIsOnline } from "@/lib/offline/connectivity";
import { JsonStorage } from "@/lib/offline/json-storage";
import { type PushChannel, type PushMessage, useServices } from "@/lib/services";

// The permission belongs to the device, so a denial outlasts sign-out and holds for every user.
const pushStorage = new JsonStorage<boolean>(AsyncStorage, "push");
const DENIAL_KEY = "isDenied";

async function registerUnlessDenied(push: PushChannel): Promise<string | null> {
  if (await pushStorage.readValue(DENIAL_KEY)) return null;
  const token = await push.register();
  if (token === null) await pushStorage.saveValue(DENIAL_KEY, true);
  return token;
}

function showMessage({ title, body, eventId }: PushMessage): void {
  const action = eventId
    ? { label: "Open", onPress: () => router.push(`/events/${eventId}`) }
    : undefined;
  showToast(`${title}: ${body}`, { action });
}

/** Registers the device for the signed-in user, and shows its messages. */
export function usePushChannel(): void {
  const { push } = useServices();
  const isOnline = useIsOnline();
  const [unsavedToken, setUnsavedToken] = useState<string | null>(null);

  // The inbox works without push, so failures stay silent: registration repeats at the next
  // start, and saving the token at the next reconnect.
  useEffect(() => {
    if (!push) return;
    registerUnlessDenied(push).then(setUnsavedToken, () => undefined);
    return push.onMessage(showMessage);
  }, [push]);

  useEffect(() => {
    if (!unsavedToken || !isOnline) return;
    noticesApi.savePushToken(unsavedToken).then(
      () => setUnsavedToken(null),
      () => undefined,
    );
  }, [unsavedToken, isOnline]);
}
