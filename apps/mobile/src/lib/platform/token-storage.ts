import AsyncStorage from "@react-native-async-storage/async-storage";
import * as SecureStore from "expo-secure-store";
import { Platform } from "react-native";
import { subscribeToOtherTabs } from "./browser-tabs";

const TOKEN_KEY = "roundbook.token";

// A browser has no keychain; there AsyncStorage is the origin's localStorage.
const isWeb = Platform.OS === "web";

export function readToken(): Promise<string | null> {
  return isWeb ? AsyncStorage.getItem(TOKEN_KEY) : SecureStore.getItemAsync(TOKEN_KEY);
}

export function saveToken(token: string): Promise<void> {
  return isWeb
    ? AsyncStorage.setItem(TOKEN_KEY, token)
    : SecureStore.setItemAsync(TOKEN_KEY, token);
}

export function deleteToken(): Promise<void> {
  return isWeb ? AsyncStorage.removeItem(TOKEN_KEY) : SecureStore.deleteItemAsync(TOKEN_KEY);
}

/** Calls `listener` when another browser tab signs in or out. */
export function subscribeToToken(listener: () => void): () => void {
  return subscribeToOtherTabs((storageKey) => storageKey === TOKEN_KEY && listener());
}
