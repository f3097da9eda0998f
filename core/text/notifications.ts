import { defineText } from './define-text.ts';

export const notificationsText = defineText({ en: {}, hi: {} });
