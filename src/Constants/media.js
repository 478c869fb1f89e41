const MEGABYTE = 1024 * 1024;

// The server enforces the same limits.
export const MAX_IMAGE_COUNT = 4;
export const MAX_FILE_BYTES = { image: 20 * MEGABYTE, video: 50 * MEGABYTE };
/** A clip that an editor shows as 1:00 usually lasts a few frames longer. */
export const MAX_VIDEO_SECONDS = 60.5;
/** The server deletes an upload that no post has used after a day. */
export const UPLOAD_LIFETIME_MS = 24 * 60 * 60 * 1000;
