import { defineText } from './define-text.ts';

export const kfsText = defineText({ en: {}, hi: {} });
