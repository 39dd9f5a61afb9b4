export { APP_LOAD_TIMEOUT_MS, type AppSession } from './appSession';
export { SMALL_PORTUGUESE_PHONE, STANDARD_PHONE, type Device } from './device';
export { startPreview, type Preview, type SessionOptions } from './startPreview';
