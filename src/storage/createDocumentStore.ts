import { Directory, File, Paths } from "expo-file-system";
import type { DocumentStore } from "./DocumentStore";

const TEMPORARY_FILE_NAME = "write.tmp";

// File paths are URIs, so a percent sign in a name would be decoded on its way to the disk.
function encodeFileName(key: string): string {
  return key.replace(/[^a-zA-Z0-9-]/g, (character) => `_${character.charCodeAt(0).toString(16)}_`);
}

function decodeFileName(fileName: string): string {
  return fileName.replace(/_([0-9a-f]+)_/g, (_match, hex: string) =>
    String.fromCharCode(parseInt(hex, 16)),
  );
}

/** One file per key, in a directory of the app's documents. */
export function createDocumentStore(name: string): DocumentStore {
  const directory = new Directory(Paths.document, name);
  const getFile = (key: string): File => new File(directory, encodeFileName(key));

  return {
    async getItem(key) {
      const file = getFile(key);
      // `text()` reads on another thread, where `setItem` or `clear` could delete the file first.
      return file.exists ? file.textSync() : null;
    },
    async setItem(key, value) {
      directory.create({ intermediates: true, idempotent: true });
      // Written under another name first, so that a killed app leaves no truncated value.
      const temporaryFile = new File(directory, TEMPORARY_FILE_NAME);
      temporaryFile.write(value);
      const file = getFile(key);
      if (file.exists) file.delete();
      temporaryFile.move(file);
    },
    async removeItem(key) {
      const file = getFile(key);
      if (file.exists) file.delete();
    },
    async listKeys() {
      if (!directory.exists) return [];
      return directory
        .list()
        .filter((entry) => entry.name !== TEMPORARY_FILE_NAME)
        .map((entry) => decodeFileName(entry.name));
    },
    async clear() {
      if (directory.exists) directory.delete();
    },
  };
}
