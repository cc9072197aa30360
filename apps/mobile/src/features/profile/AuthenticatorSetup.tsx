import type { TwoStepSetupDto } from "@roundbook/backend/profile/dto/profile.dto";
import CopyIcon from "lucide-react-native/icons/copy";
import ExternalLinkIcon from "lucide-react-native/icons/external-link";
import type { ReactNode } from "react";
import { View } from "react-native";
import QRCode from "react-native-qrcode-svg";
import { Button } from "@/components/controls/Button";
import { IconButton } from "@/components/controls/IconButton";
import { Text } from "@/components/display/Text";
import { FormError } from "@/components/forms/FormError";
import { useAppForm } from "@/components/forms/use-app-form";
import { useTheme } from "@/components/theme/use-theme";
import { profileApi } from "@/lib/api/resources/profile";
import { copyText } from "@/lib/platform/clipboard";
import { openAuthenticator } from "@/lib/platform/open-link";
import { AuthenticatorCodeField } from "../sign-in/AuthenticatorCodeField";

type AuthenticatorSetupProps = {
  setup: TwoStepSetupDto;
  onConfirmed: (recoveryCodes: string[]) => void;
};

export function AuthenticatorSetup({ setup, onConfirmed }: AuthenticatorSetupProps): ReactNode {
  const { tw } = useTheme();
  const form = useAppForm({
    values: { code: "" },
    onSubmit: async (values) =>
      onConfirmed((await profileApi.confirmTwoStep(values)).recoveryCodes),
  });
  return (
    <>
      <Text variant="strong">1. Scan this with an authenticator app</Text>
      {/* Black on white in both themes: not every scanner reads an inverted code. */}
      <View
        accessible
        role="img"
        aria-label="QR code"
        style={tw`self-center overflow-hidden rounded-lg border border-line`}
      >
        <QRCode value={setup.uri} size={176} quietZone={16} ecl="L" />
      </View>
      <Button
        variant="secondary"
        icon={ExternalLinkIcon}
        label="Use an app on this device"
        onPress={() => openAuthenticator(setup.uri)}
      />
      <View style={tw`flex-row items-center rounded-lg bg-fill py-2 pl-3`}>
        <View style={tw`flex-1`}>
          <Text variant="meta" color="secondary">
            Or type this key
          </Text>
          <Text variant="label" color="main" selectable>
            {setup.secret.replace(/.{4}(?=.)/g, "$& ")}
          </Text>
        </View>
        <IconButton
          icon={CopyIcon}
          size={18}
          label="Copy key"
          onPress={() => copyText(setup.secret, "Key copied")}
        />
      </View>
      <Text variant="strong">2. Enter the 6 digits that it shows</Text>
      <AuthenticatorCodeField form={form} />
      <FormError form={form} />
      <Button
        label="Confirm code"
        onPress={form.submitValues}
        isBusy={form.isSubmitting}
        needsConnection
      />
    </>
  );
}
