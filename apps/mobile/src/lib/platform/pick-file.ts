import { getDocumentAsync } from "expo-document-picker";

export type PickedFile = { name: string; size?: number; formValue: Blob };

/** Resolves to undefined when the user cancels. Any type is offered: phones label CSV files inconsistently. */
export async function pickFile(): Promise<PickedFile | undefined> {
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: true, base64: false });
  const [asset] = assets ?? [];
  if (!asset) return undefined;
  const { name, size, uri, file, mimeType } = asset;
  // React Native's FormData streams a file from its uri, and on Android requires a type.
  const nativeFile = { uri, name, type: mimeType ?? "application/octet-stream" };
  return { name, size, formValue: file ?? (nativeFile as unknown as Blob) };
}
