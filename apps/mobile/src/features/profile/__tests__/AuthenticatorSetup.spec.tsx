import { fireEventAsync, screen } from "@testing-library/react-native";
import { Linking } from "react-native";
import { renderSignedIn } from "../../../../testing/render-signed-in";
import { AuthenticatorSetup } from "../AuthenticatorSetup";

const SETUP = { secret: "GEZDGNBV", uri: "otpauth://totp/Roundbook:olivia?secret=GEZDGNBV" };

async function pressAuthenticatorLink() {
  renderSignedIn(<AuthenticatorSetup setup={SETUP} onConfirmed={jest.fn()} />);
  await fireEventAsync.press(screen.getByRole("button", { name: "Use an app on this device" }));
}

test("the link hands the otpauth URI to the phone", async () => {
  const openUrl = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
  await pressAuthenticatorLink();
  expect(openUrl).toHaveBeenCalledWith(SETUP.uri);
});

test("a phone without an authenticator app says so", async () => {
  jest.spyOn(Linking, "openURL").mockRejectedValue(new Error("No Activity found"));
  await pressAuthenticatorLink();
  expect(await screen.findByText("This device has no authenticator app")).toBeOnTheScreen();
});
