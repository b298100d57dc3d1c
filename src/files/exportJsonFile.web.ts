/** Hands `data` to the user as a file, through the browser's downloads. */
export async function exportJsonFile(fileName: string, data: unknown): Promise<void> {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(new Blob([JSON.stringify(data)], { type: "application/json" }));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}
