import { defineText } from './define-text.ts';

export const commonText = defineText({ en: {}, hi: {} });
