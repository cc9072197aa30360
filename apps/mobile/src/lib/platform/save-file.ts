import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";
import { resolveRequest, sendRequest } from "../api/client";

// A phone writes the file to the app's cache and opens the share sheet, which offers "Save to
// Files". A browser downloads it.

const DOWNLOAD_TIMEOUT_MS = 10 * 60_000;

export type FileDescription = { fileName: string; mimeType: string };

function downloadInBrowser(content: string | ArrayBuffer, file: FileDescription): void {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(new Blob([content], { type: file.mimeType }));
  link.download = file.fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

function getCacheFile({ fileName }: FileDescription): File {
  return new File(Paths.cache, fileName.replace(/[^\p{L}\p{N}._-]+/gu, "-"));
}

export async function saveTextFile(text: string, file: FileDescription): Promise<void> {
  if (Platform.OS === "web") return downloadInBrowser(text, file);
  const cacheFile = getCacheFile(file);
  cacheFile.create({ overwrite: true });
  cacheFile.write(text);
  await shareAsync(cacheFile.uri, { mimeType: file.mimeType });
}

/** Saves the body of an authenticated GET to the API. */
export async function saveDownload(
  { url, params }: { url: string; params?: object },
  file: FileDescription,
): Promise<void> {
  if (Platform.OS === "web") {
    const content = await sendRequest<ArrayBuffer>({
      url,
      params,
      timeout: DOWNLOAD_TIMEOUT_MS,
      responseType: "arraybuffer",
      transformResponse: (body: ArrayBuffer, _headers, status): unknown =>
        status === 200 ? body : JSON.parse(new TextDecoder().decode(body)),
    });
    return downloadInBrowser(content, file);
  }

  // The native download streams to disk, so a large export never enters JavaScript's memory.
  const { uri, headers } = resolveRequest(url, params);
  const cacheFile = await File.downloadFileAsync(uri, getCacheFile(file), {
    headers,
    idempotent: true,
  }).catch((cause: unknown) => {
    throw new Error("The file could not be downloaded. Try again.", { cause });
  });
  await shareAsync(cacheFile.uri, { mimeType: file.mimeType });
}
