import { getPrivateFileEndpoint, getPublicFileEndpoint } from "@tonada/core/contract/mediaFile";
import { randomBytes } from "node:crypto";
import { copyFile, mkdir, rename, rm, writeFile } from "node:fs/promises";
import path from "node:path";
import { hashContent } from "../hashing";
import { ApiError } from "../http/ApiError";

export function getPublicFileUrl(fileName: string): string {
  return getPublicFileEndpoint.path.replace(":fileName", fileName);
}

export function getPrivateFileUrl(fileName: string): string {
  return getPrivateFileEndpoint.path.replace(":fileName", fileName);
}

function throwStorageError(cause: unknown): never {
  const message =
    "No podemos guardar ni borrar archivos ahora. Inténtalo de nuevo en unos minutos.";
  throw new ApiError(503, "storage_unavailable", message, { cause });
}

function createRandomName(): string {
  return randomBytes(16).toString("hex");
}

/** Readers never see a partial file, even if the process is killed during the write. */
async function writeFileAtomically(filePath: string, content: Uint8Array): Promise<void> {
  const temporaryPath = `${filePath}.${createRandomName()}.tmp`;
  await mkdir(path.dirname(filePath), { recursive: true });
  try {
    await writeFile(temporaryPath, content, { flush: true });
    await rename(temporaryPath, filePath);
  } finally {
    await rm(temporaryPath, { force: true });
  }
}

/**
 * Files in a directory that several server processes may share. File names are opaque, and
 * `extension` (without a dot) sets the content type. A failed write throws a 503.
 */
export class MediaStore {
  readonly publicDirectory: string;
  /** Videos, posters and takes, which only a signed URL reaches. */
  readonly protectedDirectory: string;

  constructor(readonly rootDirectory: string) {
    this.publicDirectory = path.join(rootDirectory, "public");
    this.protectedDirectory = path.join(rootDirectory, "protected");
  }

  getPublicFilePath(fileName: string): string {
    return path.join(this.publicDirectory, fileName);
  }

  getProtectedFilePath(fileName: string): string {
    return path.join(this.protectedDirectory, fileName);
  }

  getPrivateDirectory(userId: string): string {
    return path.join(this.rootDirectory, "private", userId);
  }

  getPrivateFilePath(userId: string, fileName: string): string {
    return path.join(this.getPrivateDirectory(userId), fileName);
  }

  /** Returns the file name, which is a hash of `content`, so a URL's content never changes. */
  async savePublicFile(content: Uint8Array, extension: string): Promise<string> {
    const fileName = `${hashContent(content)}.${extension}`;
    await writeFileAtomically(this.getPublicFilePath(fileName), content).catch(throwStorageError);
    return fileName;
  }

  /** Returns the file name, which is random. */
  async savePrivateFile(userId: string, content: Uint8Array, extension: string): Promise<string> {
    const fileName = `${createRandomName()}.${extension}`;
    const filePath = this.getPrivateFilePath(userId, fileName);
    await writeFileAtomically(filePath, content).catch(throwStorageError);
    return fileName;
  }

  /** Copies the file at `sourcePath`. Returns the file name, which is random. */
  async saveProtectedFile(sourcePath: string, extension: string): Promise<string> {
    const fileName = `${createRandomName()}.${extension}`;
    await mkdir(this.protectedDirectory, { recursive: true }).catch(throwStorageError);
    await copyFile(sourcePath, this.getProtectedFilePath(fileName)).catch(throwStorageError);
    return fileName;
  }

  async removeProtectedFiles(fileNames: readonly string[]): Promise<void> {
    for (const fileName of fileNames) {
      await rm(this.getProtectedFilePath(fileName), { force: true }).catch(throwStorageError);
    }
  }

  async removePrivateFile(userId: string, fileName: string): Promise<void> {
    await rm(this.getPrivateFilePath(userId, fileName), { force: true }).catch(throwStorageError);
  }

  async removePrivateDirectory(userId: string): Promise<void> {
    const directory = this.getPrivateDirectory(userId);
    await rm(directory, { recursive: true, force: true }).catch(throwStorageError);
  }
}
