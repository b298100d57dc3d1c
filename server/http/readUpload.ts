import type { FastifyRequest } from "fastify";
import { ApiError } from "./ApiError";

export interface UploadedFile {
  /** A temporary file, removed after the reply. It may be empty. */
  path: string;
  /** `fileName` and `mimeType` are the client's claims. */
  fileName: string;
  mimeType: string;
}

export interface Upload {
  file: UploadedFile;
  fields: Record<string, unknown>;
}

export const BYTES_PER_MEGABYTE = 1024 * 1024;
const MAX_FIELD_COUNT = 20;
const MAX_FIELD_BYTES = 10_000;

function createTooLargeError(maxFileBytes: number): ApiError {
  const megabytes = Math.round(maxFileBytes / BYTES_PER_MEGABYTE);
  return new ApiError(413, "too_large", `El archivo puede pesar hasta ${megabytes} MB.`);
}

function convertUploadError(cause: NodeJS.ErrnoException, maxFileBytes: number): ApiError {
  if (cause.code === "FST_REQ_FILE_TOO_LARGE") return createTooLargeError(maxFileBytes);
  const message = "No pudimos recibir el archivo. Inténtalo de nuevo.";
  return cause.syscall
    ? new ApiError(503, "storage_unavailable", message, { cause })
    : new ApiError(400, "invalid_upload", message);
}

/** Streams the multipart request's one file to disk. Text fields may come before or after it. */
export async function readUpload(
  request: FastifyRequest,
  fileField: string,
  maxFileBytes: number,
): Promise<Upload> {
  const maxRequestBytes = maxFileBytes + MAX_FIELD_COUNT * MAX_FIELD_BYTES;
  if (Number(request.headers["content-length"]) > maxRequestBytes) {
    throw createTooLargeError(maxFileBytes);
  }
  const limits = {
    files: 1,
    fileSize: maxFileBytes,
    fields: MAX_FIELD_COUNT,
    fieldSize: MAX_FIELD_BYTES,
  };
  const { files } = await request.saveRequestFiles({ limits }).catch((cause: Error) => {
    throw convertUploadError(cause, maxFileBytes);
  });
  const saved = files.find(({ fieldname }) => fieldname === fileField);
  if (!saved) throw new ApiError(400, "invalid_input", `Falta el archivo «${fileField}».`);

  const fields = Object.values(saved.fields)
    .flat()
    .flatMap((part) => (part?.type === "field" ? [[part.fieldname, part.value]] : []));
  return {
    file: { path: saved.filepath, fileName: saved.filename, mimeType: saved.mimetype },
    fields: Object.fromEntries(fields),
  };
}
