import { printAsync } from "expo-print";
import { html } from "../../print/html";
import { printHtml } from "../print";

jest.mock("expo-print", () => ({ printAsync: jest.fn() }));

test("the system print dialog receives the document with its text escaped", async () => {
  await printHtml(html`<p>${"<b>A & B</b>"}</p>`);
  expect(printAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ html: "<p>&lt;b&gt;A &amp; B&lt;/b&gt;</p>" }),
  );
});

test("closing the dialog without printing is not an error", async () => {
  jest.mocked(printAsync).mockRejectedValueOnce({ code: "ERR_PRINT_INCOMPLETE" });
  await expect(printHtml(html`<p>Report</p>`)).resolves.toBeUndefined();
});

test("any other print failure reaches the caller", async () => {
  jest.mocked(printAsync).mockRejectedValueOnce(new Error("No printer"));
  await expect(printHtml(html`<p>Report</p>`)).rejects.toThrow("No printer");
});
