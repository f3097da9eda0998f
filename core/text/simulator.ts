import { defineText } from './define-text.ts';

export const simulatorText = defineText({ en: {}, hi: {} });
