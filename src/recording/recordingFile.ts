import { File } from "expo-file-system";

export async function appendRecording(
  formData: FormData,
  fieldName: string,
  uri: string,
): Promise<void> {
  // React Native's FormData streams a file from this descriptor, which the DOM's types lack.
  const descriptor = { uri, name: "recording.m4a", type: "audio/mp4" };
  formData.append(fieldName, descriptor as unknown as Blob);
}

export function deleteRecording(uri: string): void {
  const file = new File(uri);
  if (file.exists) file.delete();
}
