import { defineText } from './define-text.ts';

export const applicationsText = defineText({ en: {}, hi: {} });
