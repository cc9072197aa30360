import { DEFAULT_STAGES } from "@roundbook/domain/stages";
import { fireEventAsync, screen, waitFor } from "@testing-library/react-native";
import { api } from "@/lib/api/client";
import { opportunitiesApi } from "@/lib/api/resources/opportunities";
import { pickDate } from "../../../../testing/pick-date";
import { renderSignedIn } from "../../../../testing/render-signed-in";
import { BoardScreen } from "../BoardScreen";

const DATE_FIELD = { id: "sentOn", label: "Sent on", type: "date", options: [], required: true };
const CARD = {
  id: "opportunity-1",
  customerName: "Acme Tiles",
  ownerId: "user-1",
  title: "Showroom floors",
  amount: "10000.00",
  currency: "USD",
  stageId: "Lead",
  expectedClose: "2099-03-01",
  closedAt: null,
  quietDays: null,
  updatedAt: "version-1",
};
const stages = DEFAULT_STAGES.map((stage, sortOrder) => ({
  ...stage,
  id: stage.name,
  sortOrder,
  fields: [DATE_FIELD],
  tools: [],
}));
const columns = stages.map((stage) => ({
  ...stage,
  stageId: stage.id,
  count: 0,
  total: "0.00",
  items: stage.id === CARD.stageId ? [CARD] : [],
  nextCursor: null,
}));

const pressControl = async (role, name) =>
  fireEventAsync.press(await screen.findByRole(role, { name }));

test("Move to… submits a report with a date from the native picker", async () => {
  jest.spyOn(api, "getAllPages").mockResolvedValue(stages);
  jest.spyOn(opportunitiesApi, "getBoard").mockResolvedValue({ columns });
  const moveOpportunity = jest.spyOn(opportunitiesApi, "moveOpportunity").mockResolvedValue(CARD);
  renderSignedIn(<BoardScreen />);

  await pressControl("button", "Move Showroom floors to…");
  await pressControl("radio", "Proposal");
  await pressControl("button", "Sent on: not set");
  await pickDate(new Date(2027, 0, 7, 23, 30));
  await pressControl("button", "Submit and move");

  await waitFor(() => expect(moveOpportunity).toHaveBeenCalled());
  expect(moveOpportunity.mock.calls[0]).toMatchObject([
    CARD.id,
    { stageId: "Proposal", updatedAt: "version-1", answers: { sentOn: "2027-01-07" } },
  ]);
});
