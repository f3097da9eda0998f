import { join } from 'node:path';

export const REPOSITORY_DIRECTORY = join(import.meta.dirname, '..');
export const PHONE_PROJECT_DIRECTORY = join(REPOSITORY_DIRECTORY, 'phone');
export const BROWSER_PROJECT_DIRECTORY = join(REPOSITORY_DIRECTORY, 'dev/phone');
