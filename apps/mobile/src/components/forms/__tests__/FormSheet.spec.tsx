import { fireEventAsync, screen, waitFor } from "@testing-library/react-native";
import { Modal, Platform } from "react-native";
import { ApiError } from "@/lib/api/api-error";
import { pickDate } from "../../../../testing/pick-date";
import { renderSignedIn } from "../../../../testing/render-signed-in";
import { DateField } from "../DateField";
import { FormSheet } from "../FormSheet";
import { TextField } from "../TextField";
import { useAppForm } from "../use-app-form";

const INITIAL_VALUES = { summary: "", dueOn: "2027-03-01", updatedAt: "version-1" };

function NoteForm({ onSubmit = jest.fn(), onClose = jest.fn(), fetchLatestValues = undefined }) {
  const form = useAppForm({ values: INITIAL_VALUES, onSubmit, fetchLatestValues });
  return (
    <FormSheet form={form} title="Note" draftKey="note" onClose={onClose}>
      <TextField
        form={form}
        name="summary"
        rule={{ label: "Summary", required: true, maxLength: 20 }}
      />
      <DateField form={form} name="dueOn" label="Due" />
    </FormSheet>
  );
}

const typeSummary = (text) => fireEventAsync.changeText(screen.getByLabelText("Summary"), text);
const pressButton = async (name) =>
  fireEventAsync.press(await screen.findByRole("button", { name }));

test("a missing required field blocks the submit", async () => {
  const onSubmit = jest.fn();
  renderSignedIn(<NoteForm onSubmit={onSubmit} />);
  await pressButton("Save");
  await screen.findByText("Summary is required");
  expect(onSubmit).not.toHaveBeenCalled();
});

test("the native picker's day is submitted as a date-only value", async () => {
  const onSubmit = jest.fn();
  const onClose = jest.fn();
  renderSignedIn(<NoteForm onSubmit={onSubmit} onClose={onClose} />);
  await typeSummary("Met the buyer");
  await pressButton("Due: 1 Mar 2027");
  await pickDate(new Date(2027, 2, 5, 23, 30));
  await pressButton("Save");
  await waitFor(() => expect(onClose).toHaveBeenCalled());
  expect(onSubmit.mock.calls[0][0].dueOn).toBe("2027-03-05");
});

test("Reload after a conflict keeps the typed text and takes the other changes", async () => {
  const conflict = new ApiError({
    status: 409,
    code: "conflict",
    message: "Changed by someone else",
  });
  const onSubmit = jest.fn().mockRejectedValueOnce(conflict);
  const onClose = jest.fn();
  const latestValues = { summary: "Their text", dueOn: "2027-04-01", updatedAt: "version-2" };
  renderSignedIn(
    <NoteForm onSubmit={onSubmit} onClose={onClose} fetchLatestValues={async () => latestValues} />,
  );
  await typeSummary("My text");
  await pressButton("Save");
  await pressButton("Reload");
  await screen.findByText("Their text");
  await pressButton("Save");
  await waitFor(() => expect(onClose).toHaveBeenCalled());
  expect(onSubmit.mock.calls[1][0]).toEqual({ ...latestValues, summary: "My text" });
});

test("typed text is restored when the form mounts again", async () => {
  const { unmount } = renderSignedIn(<NoteForm />);
  await typeSummary("Half a sentence");
  unmount();
  renderSignedIn(<NoteForm />);
  expect(await screen.findByDisplayValue("Half a sentence")).toBeOnTheScreen();
});

test("closing a changed form asks first", async () => {
  const onClose = jest.fn();
  renderSignedIn(<NoteForm onClose={onClose} />);
  await typeSummary("Unsaved");
  await pressButton("Cancel");
  await pressButton("Keep editing");
  expect(onClose).not.toHaveBeenCalled();
});

test("a question over a sheet is a second native modal on Android only", async () => {
  renderSignedIn(<NoteForm />);
  await typeSummary("Unsaved");
  await pressButton("Cancel");
  await screen.findByText("Discard your changes?");
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(Platform.OS === "android" ? 2 : 1);
});
