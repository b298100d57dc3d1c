export async function appendRecording(
  formData: FormData,
  fieldName: string,
  uri: string,
): Promise<void> {
  const response = await fetch(uri);
  formData.append(fieldName, await response.blob(), "recording");
}

export function deleteRecording(uri: string): void {
  URL.revokeObjectURL(uri);
}
