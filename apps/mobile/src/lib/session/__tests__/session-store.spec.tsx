import AsyncStorage from "@react-native-async-storage/async-storage";
import * as SecureStore from "expo-secure-store";
import { TEST_SESSION } from "../../../../testing/render-signed-in";
import { authApi } from "../../api/resources/auth";
import { restoreSession, sessionStore, signIn, signOut } from "../session-store";

jest.mock("expo-secure-store", () => {
  const valuesByKey = new Map();
  return {
    getItemAsync: jest.fn(async (key) => valuesByKey.get(key) ?? null),
    setItemAsync: async (key, value) => void valuesByKey.set(key, value),
    deleteItemAsync: async (key) => void valuesByKey.delete(key),
  };
});

const LOGIN = { companyCode: "test", account: "olivia", password: "secret-password" };

beforeEach(() => {
  jest.spyOn(authApi, "signIn").mockResolvedValue({ ...TEST_SESSION, token: "secret-token" });
  jest.spyOn(authApi, "signOut").mockReturnValue(new Promise(() => undefined));
});
afterEach(() => signOut());

test("the token goes to the secure store, and no secret to AsyncStorage", async () => {
  await signIn(LOGIN);
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(entries)).not.toContain("secret");
  expect(await SecureStore.getItemAsync("roundbook.token")).toBe("secret-token");
});

test("sign-out deletes the token although the server never answers", async () => {
  await signIn(LOGIN);
  await signOut();
  expect(await SecureStore.getItemAsync("roundbook.token")).toBeNull();
});

test("an unreadable secure store starts the app signed out", async () => {
  sessionStore.setValue({ isRestored: false });
  jest.mocked(SecureStore.getItemAsync).mockRejectedValueOnce(new Error("Could not decrypt"));
  await restoreSession();
  expect(sessionStore.getValue()).toEqual({ isRestored: true });
});
