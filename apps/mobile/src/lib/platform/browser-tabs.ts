import { Platform } from "react-native";

// A phone runs one copy of the app and gives no warning before it is closed, so these do nothing there.

function addWindowListener<Type extends keyof WindowEventMap>(
  type: Type,
  listener: (event: WindowEventMap[Type]) => void,
): () => void {
  if (Platform.OS !== "web") return () => undefined;
  window.addEventListener(type, listener);
  return () => window.removeEventListener(type, listener);
}

/** Reports each storage key that another tab changes. Returns the function that unsubscribes. */
export function subscribeToOtherTabs(listener: (storageKey: string) => void): () => void {
  return addWindowListener("storage", ({ key }) => key && listener(key));
}

/** Makes the browser ask before the tab closes or reloads, until the returned function is called. */
export function preventTabClose(): () => void {
  return addWindowListener("beforeunload", (event) => event.preventDefault());
}

/**
 * Holds the browser's Back and Forward until `confirmLeaving` agrees. The router follows them with
 * a reset of its root, which usePreventRemove in a nested screen never sees.
 */
export function guardHistoryButtons(confirmLeaving: () => Promise<boolean>): () => void {
  // Older browsers lack the Navigation API.
  if (Platform.OS !== "web" || !window.navigation) return () => undefined;
  const { navigation } = window;
  const holdTraversal = (event: NavigateEvent): void => {
    if (event.navigationType !== "traverse" || !event.userInitiated || !event.cancelable) return;
    const { key } = event.destination;
    event.preventDefault();
    void confirmLeaving().then((isConfirmed) => isConfirmed && navigation.traverseTo(key));
  };
  navigation.addEventListener("navigate", holdTraversal);
  return () => navigation.removeEventListener("navigate", holdTraversal);
}
