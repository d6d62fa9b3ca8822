import { startPushWorker } from '../features/notifications/pushDelivery.js';

/** Each `startWorker(context)` creates its pg-boss queue and starts consuming it. */
export const QUEUE_WORKERS = [startPushWorker];
