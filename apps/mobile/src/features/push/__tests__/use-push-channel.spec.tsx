import { act, screen, waitFor } from "@testing-library/react-native";
import { hideToast } from "@/components/overlays/feedback";
import { eventsApi } from "@/lib/api/resources/events";
import { noticesApi } from "@/lib/api/resources/notices";
import { ServicesContext } from "@/lib/services";
import { renderSignedIn } from "../../../../testing/render-signed-in";
import { InboxScreen } from "../../inbox/InboxScreen";
import { usePushChannel } from "../use-push-channel";

const INVITATION = {
  id: "event-1",
  title: "Site survey",
  type: "visit",
  organizerName: "Mia Manager",
  startAt: "2099-03-01T09:00:00.000Z",
  endAt: "2099-03-01T10:00:00.000Z",
  attendees: [{ userId: "user-1", status: "invited" }],
};

function PushListener() {
  usePushChannel();
  return null;
}

async function startApp(push, content = null) {
  const result = renderSignedIn(
    <ServicesContext value={{ serverUrl: "", push }}>
      <PushListener />
      {content}
    </ServicesContext>,
  );
  await act(() => jest.advanceTimersByTimeAsync(100));
  return result;
}

const createPush = (token) => ({
  register: jest.fn().mockResolvedValue(token),
  onMessage: jest.fn(() => jest.fn()),
});

beforeEach(() => {
  jest.spyOn(noticesApi, "savePushToken").mockClear().mockResolvedValue();
});

test("a granted token is saved on the server", async () => {
  await startApp(createPush("device-1"));
  await waitFor(() => expect(noticesApi.savePushToken).toHaveBeenCalledWith("device-1"));
});

test("after a denial, a restart does not ask again", async () => {
  const push = createPush(null);
  (await startApp(push)).unmount();
  await startApp(push);
  expect(push.register).toHaveBeenCalledTimes(1);
  expect(noticesApi.savePushToken).not.toHaveBeenCalled();
});

test("a failed registration is not taken for a denial", async () => {
  const push = createPush("device-1");
  push.register.mockRejectedValueOnce(new Error("No network"));
  (await startApp(push)).unmount();
  await startApp(push);
  expect(push.register).toHaveBeenCalledTimes(2);
});

test("after a denial, the inbox still lists invitations", async () => {
  jest.spyOn(eventsApi, "listInvitations").mockResolvedValue([INVITATION]);
  jest.spyOn(eventsApi, "listEvents").mockResolvedValue([INVITATION]);
  jest.spyOn(noticesApi, "listNotices").mockResolvedValue({ items: [], nextCursor: null });
  await startApp(createPush(null), <InboxScreen />);
  expect(await screen.findByRole("button", { name: "Accept Site survey" })).toBeOnTheScreen();
});

test("a message shows as a toast", async () => {
  const push = createPush("device-1");
  await startApp(push);
  const [handleMessage] = push.onMessage.mock.calls[0];
  act(() => handleMessage({ title: "Invitation", body: "Site survey", eventId: "event-1" }));
  expect(screen.getByText("Invitation: Site survey")).toBeOnTheScreen();
  act(hideToast);
});
