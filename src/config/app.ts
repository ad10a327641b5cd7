import { version } from '../../app.json';

export const APP_VERSION = version;

export const API_TIMEOUT_MS = 15_000;

export const MIN_PASSWORD_LENGTH = 8;
