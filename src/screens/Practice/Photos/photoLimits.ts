export const MAX_PHOTO_COUNT = 10;
