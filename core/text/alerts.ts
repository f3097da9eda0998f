import { defineText } from './define-text.ts';

export const alertsText = defineText({ en: {}, hi: {} });
