export const MAX_FILE_BYTES = 25 * 1024 * 1024;
export const MAX_PAGE_COUNT = 20;
export const MAX_IMAGE_PIXELS = 110_000_000;
/** A read fails after this long without progress, so a long scan on a slow phone still completes. */
export const IDLE_TIMEOUT_MS = 60_000;
