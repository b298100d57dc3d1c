export interface OutgoingFile {
  name: string;
  mimeType: "application/json" | "application/pdf";
  content: string | Uint8Array<ArrayBuffer>;
}
