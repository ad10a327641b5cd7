export const HOST = '127.0.0.1';

export const API_PORT = Number(process.env.API_PORT ?? 8000);

export const PREVIEW_PORT = Number(process.env.PREVIEW_PORT ?? 8080);

export const DATABASE_URL =
  process.env.DATABASE_URL ?? 'postgresql:///shiftline_dev';
