import { createReadStream } from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';
import { unzipSync } from 'fflate';
import { ImportError } from './importError.ts';

const bytesPerMegabyte = 1024 * 1024;
const maxInputBytes = 128 * bytesPerMegabyte;
const maxRowCount = 250_000;
const downloadTimeoutMs = 10 * 60_000;

/** npm runs a script in the package's directory, and sets INIT_CWD to where it was typed. */
export function resolveInputPath(inputPath: string): string {
  return path.resolve(process.env.INIT_CWD ?? '', inputPath);
}

/** Short rows fit the size limit in numbers that would exhaust the memory. */
export function assertRowCount(rowCount: number): void {
  if (rowCount <= maxRowCount) return;
  throw new ImportError(`The file exceeds the limit of ${maxRowCount} rows. Split it.`);
}

function createSizeError(maxBytes: number): ImportError {
  return new ImportError(
    `it exceeds the limit of ${maxBytes / bytesPerMegabyte} MB, which also applies after decompression`,
  );
}

async function openInput(location: string): Promise<AsyncIterable<Uint8Array>> {
  if (!/^https?:\/\//i.test(location)) return createReadStream(resolveInputPath(location));
  const response = await fetch(location, {
    headers: { 'user-agent': 'Teeward importer' },
    signal: AbortSignal.timeout(downloadTimeoutMs),
  });
  if (response.ok && response.body) return response.body;
  await response.body?.cancel();
  throw new ImportError(`the server answered with status ${response.status}`);
}

async function readBytes(location: string, maxBytes: number): Promise<Buffer> {
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for await (const chunk of await openInput(location)) {
    byteCount += chunk.length;
    if (byteCount > maxBytes) throw createSizeError(maxBytes);
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

function extractZip(bytes: Buffer, maxBytes: number): Uint8Array {
  let fileCount = 0;
  const files = unzipSync(bytes, {
    filter: ({ name, originalSize }) => {
      if (/^readme|^__MACOSX\/|\/$/i.test(name)) return false;
      if (originalSize > maxBytes) throw createSizeError(maxBytes);
      fileCount += 1;
      return fileCount === 1;
    },
  });
  const [file] = Object.values(files);
  if (file && fileCount === 1) return file;
  throw new ImportError(
    `it is a ZIP archive of ${fileCount} files, not one; save a spreadsheet as "CSV UTF-8"`,
  );
}

function decompressBytes(bytes: Buffer, maxBytes: number): Uint8Array {
  const signature = bytes.toString('hex', 0, 4);
  if (signature.startsWith('1f8b')) return gunzipSync(bytes, { maxOutputLength: maxBytes });
  return signature === '504b0304' ? extractZip(bytes, maxBytes) : bytes;
}

function describeReadError(error: NodeJS.ErrnoException, maxBytes: number): string {
  switch (error.code) {
    case 'ERR_BUFFER_TOO_LARGE':
      return createSizeError(maxBytes).message;
    case 'ERR_ENCODING_INVALID_ENCODED_DATA':
      return 'its encoding is not UTF-8; save it as UTF-8 ("CSV UTF-8" in a spreadsheet)';
    default:
      return error.cause instanceof Error ? error.cause.message : error.message;
  }
}

/** Reads a UTF-8 file or http(s) URL, which may be gzipped or a ZIP archive of one file. */
export async function readInputText(location: string, maxBytes = maxInputBytes): Promise<string> {
  try {
    const bytes = decompressBytes(await readBytes(location, maxBytes), maxBytes);
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (error) {
    const cause = describeReadError(error as NodeJS.ErrnoException, maxBytes);
    throw new ImportError(`Cannot read ${location}: ${cause}.`);
  }
}
