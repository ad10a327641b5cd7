import type { Schemas } from './schemas';

export type AppNotification = Schemas['NotificationItem'];
