import { useQueryClient } from "@tanstack/react-query";
import KeyRoundIcon from "lucide-react-native/icons/key-round";
import LifeBuoyIcon from "lucide-react-native/icons/life-buoy";
import QrCodeIcon from "lucide-react-native/icons/qr-code";
import ShieldCheckIcon from "lucide-react-native/icons/shield-check";
import { type ReactNode, useState } from "react";
import { Card } from "@/components/display/Card";
import { QueryFallback } from "@/components/states/QueryFallback";
import { refreshQueries } from "@/lib/api/query-client";
import { useSession } from "@/lib/session/account-context";
import { SettingRow } from "../settings/SettingRow";
import { useUserSecurityQuery } from "../users/user-security-queries";
import { ChangePasswordSheet } from "./ChangePasswordSheet";
import { type TwoStepAction, TwoStepSheet } from "./TwoStepSheet";

export function OwnSecurityCard(): ReactNode {
  const queryClient = useQueryClient();
  const query = useUserSecurityQuery(useSession().user.id);
  const [sheet, setSheet] = useState<"password" | TwoStepAction>();
  const security = query.data;

  const closeSheet = (): void => {
    setSheet(undefined);
    void refreshQueries(queryClient);
  };

  return (
    <Card title="Sign-in" hasRows>
      <SettingRow
        icon={KeyRoundIcon}
        title="Password"
        subtitle="Changing it signs out your other devices"
        action={{
          label: "Change",
          accessibilityLabel: "Change password",
          onPress: () => setSheet("password"),
        }}
      />
      {!security && <QueryFallback query={query} />}
      {security?.hasTwoStep === false && (
        <SettingRow
          icon={ShieldCheckIcon}
          title="Two-step sign-in"
          subtitle="Off. Adds a code from an authenticator app."
          action={{
            label: "Set up",
            accessibilityLabel: "Set up two-step sign-in",
            onPress: () => setSheet("setUp"),
          }}
        />
      )}
      {security?.hasTwoStep && (
        <>
          <SettingRow
            icon={ShieldCheckIcon}
            title="Two-step sign-in"
            subtitle={security.requiresTwoStep ? "On. Your company requires it." : "On"}
            action={
              !security.requiresTwoStep && {
                label: "Turn off",
                accessibilityLabel: "Turn off two-step sign-in",
                onPress: () => setSheet("disable"),
              }
            }
          />
          <SettingRow
            icon={QrCodeIcon}
            title="Authenticator app"
            subtitle="Move it to a new phone"
            action={{
              label: "Replace",
              accessibilityLabel: "Replace authenticator app",
              onPress: () => setSheet("replaceAuthenticator"),
            }}
          />
          <SettingRow
            icon={LifeBuoyIcon}
            title="Recovery codes"
            subtitle={`${security.recoveryCodeCount} left`}
            action={{
              label: "Renew",
              accessibilityLabel: "Renew recovery codes",
              onPress: () => setSheet("replaceCodes"),
            }}
          />
        </>
      )}
      {sheet === "password" && <ChangePasswordSheet onClose={closeSheet} />}
      {sheet && sheet !== "password" && <TwoStepSheet action={sheet} onClose={closeSheet} />}
    </Card>
  );
}
