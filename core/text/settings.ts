import { defineText } from './define-text.ts';

export const settingsText = defineText({ en: {}, hi: {} });
