import { defineText } from './define-text.ts';

export const reportText = defineText({ en: {}, hi: {} });
