export interface OutgoingFile {
  name: string;
  mimeType: "application/json" | "application/pdf" | "application/octet-stream";
  content: string | Uint8Array<ArrayBuffer>;
}
