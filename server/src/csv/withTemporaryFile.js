import { randomUUID } from 'node:crypto';
import { open, unlink } from 'node:fs/promises';
import { join } from 'node:path';

/** Returns the result of `action(fileHandle)` for an empty file that exists only until then. */
export async function withTemporaryFile({ uploadDirectory }, action) {
  const path = join(uploadDirectory, `${randomUUID()}.csv`);
  const fileHandle = await open(path, 'wx+', 0o600);
  try {
    // The open handle keeps the content, and a crash leaves no file behind.
    await unlink(path);
    return await action(fileHandle);
  } finally {
    await fileHandle.close();
  }
}
