/** Limits that hold on every plan. `firestore.rules` repeats those that bound stored fields. */
export const MAX_GARMENT_COUNT = 5000;
export const MAX_NAME_LENGTH = 80;
export const MAX_REQUEST_LENGTH = 1000;
export const MAX_PROMPT_LENGTH = 200;
export const MAX_PHOTOS_PER_GARMENT = 5;
export const MAX_PHOTOS_PER_IMPORT = 100;
export const MAX_PHOTO_PIXEL_COUNT = 50_000_000;
export const MAX_MEDIA_BASE64_LENGTH = 950_000;
export const MAX_MEDIA_BYTE_COUNT = (MAX_MEDIA_BASE64_LENGTH / 4) * 3;
export const MAX_BATCH_COUNT = 20;
export const MAX_OUTFIT_ITEM_COUNT = 16;
export const MAX_LOAD_GARMENT_COUNT = 300;
export const MAX_TRIP_DAY_COUNT = 30;
export const FEEDBACK_CONTEXT_COUNT = 200;
export const FORECAST_RANGE_DAYS = 9;
