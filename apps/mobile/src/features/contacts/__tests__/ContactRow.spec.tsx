import { fireEvent, screen } from "@testing-library/react-native";
import { Linking, Platform } from "react-native";
import { hideToast } from "@/components/overlays/feedback";
import { openAddress } from "@/lib/platform/open-link";
import { renderSignedIn } from "../../../../testing/render-signed-in";
import { ContactRow } from "../ContactRow";

const openURL = jest.spyOn(Linking, "openURL");

beforeEach(() => openURL.mockReset().mockResolvedValue(true));
afterAll(hideToast);

function pressContactButton(fields, label) {
  renderSignedIn(<ContactRow contact={{ id: "contact-1", name: "Dana", ...fields }} />);
  fireEvent.press(screen.getByLabelText(label));
}

test.each([
  ["(202) 555-0142", "tel:2025550142"],
  ["+44 (0)20 7946 0018", "tel:+442079460018"],
  ["+1 202.555.0142 ext. 12", "tel:+12025550142,12"],
  ["０３－５５５５－０１４２", "tel:0355550142"],
])("calling %s opens %s", (phone, expectedUrl) => {
  pressContactButton({ phone }, "Call Dana");
  expect(openURL).toHaveBeenCalledWith(expectedUrl);
});

test("an email address cannot add headers to the message", () => {
  pressContactButton({ email: "dana@acme.example?body=hi" }, "Email Dana");
  expect(openURL).toHaveBeenCalledWith("mailto:dana@acme.example%3Fbody%3Dhi");
});

test("a device without a phone app says so", async () => {
  openURL.mockRejectedValue(new Error("No activity found"));
  pressContactButton({ phone: "555" }, "Call Dana");
  expect(await screen.findByText("This device cannot make calls")).toBeOnTheScreen();
});

test("an address opens the platform's own maps app", () => {
  openAddress("14 Kiln Road\nLeeds");
  const prefix = Platform.OS === "ios" ? "https://maps.apple.com/" : "geo:0,0";
  expect(openURL).toHaveBeenCalledWith(`${prefix}?q=14%20Kiln%20Road%2C%20Leeds`);
});
