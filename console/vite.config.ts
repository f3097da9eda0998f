import { CONSOLE_PATH, NONCE_PLACEHOLDER } from '@app/core/api/staff.ts';
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

export default defineConfig({
  base: `${CONSOLE_PATH}/`,
  plugins: [react()],
  html: { cspNonce: NONCE_PLACEHOLDER },
  // The content security policy allows no data: URL.
  build: { assetsInlineLimit: 0, chunkSizeWarningLimit: 1000 },
});
