import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { setCredentials, setServerUrl } from "../../api/client";
import { pickFile } from "../pick-file";
import { saveDownload } from "../save-file";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-file-system", () => ({
  Paths: { cache: "file:///cache" },
  File: Object.assign(
    jest.fn((directory, name) => ({ uri: `${directory}/${name}` })),
    { downloadFileAsync: jest.fn(async (_url, file) => file) },
  ),
}));

test("a picked file is uploaded from its uri, with a type even when the phone gives none", async () => {
  const asset = { name: "book.csv", uri: "file:///cache/1.csv", lastModified: 0 };
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });
  expect((await pickFile())?.formValue).toEqual({
    name: "book.csv",
    uri: "file:///cache/1.csv",
    type: "application/octet-stream",
  });
});

test("a download is fetched with the token into the cache, then shared", async () => {
  setServerUrl("https://roundbook.example");
  setCredentials({ token: "abc", onAccessError: jest.fn() });
  await saveDownload(
    { url: "/exports/customers", params: { q: "grün", tag: undefined } },
    { fileName: "a/b.csv", mimeType: "text/csv" },
  );
  expect(File.downloadFileAsync).toHaveBeenCalledWith(
    "https://roundbook.example/exports/customers?q=gr%C3%BCn",
    { uri: "file:///cache/a-b.csv" },
    { headers: { Authorization: "Bearer abc" }, idempotent: true },
  );
  expect(shareAsync).toHaveBeenCalledWith("file:///cache/a-b.csv", { mimeType: "text/csv" });
});
