import { reloadAppAsync } from "expo";
import type { ReactNode } from "react";
import { Button } from "@/components/controls/Button";
import { ThemeProvider } from "@/components/theme/ThemeProvider";
import { SignInFrame } from "../sign-in/SignInFrame";

/** Replaces a screen that threw or did not download. It can replace the root layout and its theme too. */
export function ErrorScreen(): ReactNode {
  return (
    <ThemeProvider>
      <SignInFrame
        title="This screen could not open"
        subtitle="Your drafts and unsent work are still on this device."
      >
        <Button label="Restart Roundbook" onPress={reloadAppAsync} />
      </SignInFrame>
    </ThemeProvider>
  );
}
