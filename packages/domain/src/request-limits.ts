export const DEFAULT_PAGE_SIZE = 50;
export const MAX_PAGE_SIZE = 200;
export const MAX_BODY_BYTES = 512 * 1024;
export const MAX_BODY_DEPTH = 8;
export const MAX_OBJECT_KEYS = 100;
