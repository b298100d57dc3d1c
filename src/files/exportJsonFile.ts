import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

/** Hands `data` to the user as a file, through the system's share sheet. */
export async function exportJsonFile(fileName: string, data: unknown): Promise<void> {
  // Not deleted afterwards, because on Android the receiving app may read it later.
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  file.write(JSON.stringify(data));
  await shareAsync(file.uri, { mimeType: "application/json", UTI: "public.json" });
}
