import { router } from "expo-router";
import type { ReactNode } from "react";
import { Button } from "@/components/controls/Button";
import { SignInFrame } from "../sign-in/SignInFrame";

export function NotFoundScreen(): ReactNode {
  return (
    <SignInFrame
      title="Page not found"
      subtitle="This address does not lead to a screen in Roundbook."
    >
      <Button label="Go to Home" onPress={() => router.replace("/")} />
    </SignInFrame>
  );
}
