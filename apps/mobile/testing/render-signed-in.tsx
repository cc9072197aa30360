import AsyncStorage from "@react-native-async-storage/async-storage";
import { QueryClientProvider } from "@tanstack/react-query";
import { renderRouter } from "expo-router/testing-library";
import type { ReactElement } from "react";
import { FeedbackHost } from "@/components/overlays/FeedbackHost";
import { type Account, openAccount } from "@/lib/session/account";
import { AccountContext } from "@/lib/session/account-context";

export const TEST_SESSION = {
  user: {
    id: "user-1",
    companyId: "company-1",
    account: "olivia",
    displayName: "Olivia Owner",
    role: "sales",
    mustChangePassword: false,
    mustSetUpTwoStep: false,
  },
  company: { code: "test", name: "Test Supply", timeZone: "UTC", weekStart: 1, currency: "USD" },
  subscriptionStatus: "active",
} as const;

let account: Account;

beforeEach(async () => {
  await AsyncStorage.clear();
  account = await openAccount(TEST_SESSION, { token: "token", onAccessError: jest.fn() });
});
afterEach(() => account.close());

export function getTestAccount(): Account {
  return account;
}

/** Renders `element` as a route of a signed-in app. Mock the API with jest.spyOn on a resource. */
export function renderSignedIn(element: ReactElement) {
  const Route = () => (
    <AccountContext value={account}>
      <QueryClientProvider client={account.queryClient}>
        <FeedbackHost />
        {element}
      </QueryClientProvider>
    </AccountContext>
  );
  return renderRouter({ index: Route });
}
