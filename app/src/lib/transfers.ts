/** With no progress for this long, an upload or a download has failed. */
export const STALL_MS = 90_000;

type Report = (bytes: number, totalBytes: number) => void;

/**
 * Runs a blob-util transfer, and cancels it if it stalls. On Android the library
 * sets no limit on sending or on reading to a file, so a dead connection would
 * hold up every later transfer.
 */
export async function watchTransfer<Reply>(
  start: (report: Report) => Promise<Reply> & {cancel: () => unknown},
  onProgress: (fraction: number) => void,
  signal?: AbortSignal,
): Promise<Reply> {
  if (signal?.aborted) throw new Error('The transfer was stopped');
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isOver = false;
  function giveUpLater(): void {
    clearTimeout(timer);
    timer = setTimeout(() => transfer.cancel(), STALL_MS);
  }
  const transfer = start((bytes, totalBytes) => {
    if (isOver) return;
    giveUpLater();
    if (totalBytes > 0) onProgress(bytes / totalBytes);
  });
  const stop = (): unknown => transfer.cancel();
  signal?.addEventListener('abort', stop);
  giveUpLater();
  try {
    return await transfer;
  } finally {
    isOver = true;
    signal?.removeEventListener('abort', stop);
    clearTimeout(timer);
  }
}
