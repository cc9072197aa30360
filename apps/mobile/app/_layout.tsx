import { ErrorScreen } from "@/features/shell/ErrorScreen";

export { RootLayout as default } from "@/features/shell/RootLayout";

export const ErrorBoundary = ErrorScreen;

// A screen's own error leaves the tabs and the back gesture working.
export const unstable_settings = { screenErrorBoundary: ErrorScreen };
