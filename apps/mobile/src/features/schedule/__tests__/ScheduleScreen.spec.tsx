import { fireEventAsync, screen } from "@testing-library/react-native";
import { eventsApi } from "@/lib/api/resources/events";
import { noticesApi } from "@/lib/api/resources/notices";
import { usersApi } from "@/lib/api/resources/users";
import { renderSignedIn } from "../../../../testing/render-signed-in";
import { ScheduleScreen } from "../ScheduleScreen";

test("today's event stays on screen through the animated change of each view", async () => {
  const event = {
    id: "event-1",
    title: "Site survey",
    type: "visit",
    startAt: new Date().toISOString(),
    endAt: new Date(Date.now() + 3_600_000).toISOString(),
    attendees: [{ userId: "user-1", status: "accepted" }],
  };
  jest.spyOn(eventsApi, "listEvents").mockResolvedValue([event]);
  jest.spyOn(eventsApi, "listInvitations").mockResolvedValue([]);
  jest.spyOn(noticesApi, "listNotices").mockResolvedValue({ items: [], nextCursor: null });
  jest.spyOn(usersApi, "listUsers").mockResolvedValue([]);
  renderSignedIn(<ScheduleScreen />);
  for (const name of ["Month", "Week", "Day"]) {
    await fireEventAsync.press(screen.getByRole("tab", { name }));
    await screen.findByRole("tab", { name, selected: true });
    expect((await screen.findAllByText("Site survey"))[0]).toBeOnTheScreen();
  }
});
