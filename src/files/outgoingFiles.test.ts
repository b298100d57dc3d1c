import { printAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import type { OutgoingFile } from "./OutgoingFile";
import { exportFile, printPdf, removeOutgoingFiles } from "./outgoingFiles";

const mockWrite = jest.fn();
const mockDeleteDirectory = jest.fn();

jest.mock("expo-print", () => ({ printAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn(async () => {}) }));
jest.mock("expo-file-system", () => ({
  Paths: { cache: "file:///cache" },
  Directory: jest.fn((...segments) => ({
    exists: true,
    delete: () => mockDeleteDirectory(segments.join("/")),
  })),
  File: jest.fn((...segments) => ({
    uri: segments.join("/"),
    create: jest.fn(),
    write: mockWrite,
  })),
}));

const PDF: OutgoingFile = {
  name: "diploma.pdf",
  mimeType: "application/pdf",
  content: new Uint8Array([37, 80]),
};

it("shares a cached copy of the file with its type", async () => {
  await exportFile(PDF);
  expect(mockWrite).toHaveBeenCalledWith(PDF.content);
  expect(shareAsync).toHaveBeenCalledWith("file:///cache/outgoing/diploma.pdf", {
    mimeType: "application/pdf",
    UTI: "com.adobe.pdf",
  });
});

it("deletes the directory of the cached copies", async () => {
  await removeOutgoingFiles();
  expect(mockDeleteDirectory).toHaveBeenCalledWith("file:///cache/outgoing");
});

it("finishes even if the share sheet never reports back", async () => {
  jest.mocked(shareAsync).mockReturnValueOnce(new Promise(() => {}));
  await expect(exportFile(PDF)).resolves.toBeUndefined();
});

it("does not fail when the print dialog is closed", async () => {
  jest.mocked(printAsync).mockRejectedValue({ code: "ERR_PRINT_INCOMPLETE" });
  await expect(printPdf(PDF)).resolves.toBeUndefined();
});

it("reports any other print error", async () => {
  jest.mocked(printAsync).mockRejectedValue(new Error("Printer offline"));
  await expect(printPdf(PDF)).rejects.toThrow("Printer offline");
});
