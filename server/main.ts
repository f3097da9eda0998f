import { existsSync } from 'node:fs';
import { CONSOLE_PAGE_FILE } from './http/console.ts';
import { createProductionPorts } from './production-ports.ts';
import { productionSettingsSchema } from './production-settings.ts';
import { readSettingsOrExit } from './settings.ts';
import { start } from './start.ts';

const settings = readSettingsOrExit(productionSettingsSchema);
if (settings.ROLE !== 'worker' && !existsSync(CONSOLE_PAGE_FILE)) {
  console.error(
    `The operations console is not built (${CONSOLE_PAGE_FILE} is missing): run npm run build`,
  );
  process.exit(1);
}

const ports = await createProductionPorts(settings);
const stopRequest = new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
const server = await start(settings, ports);

server.context.logger.info({ signal: await stopRequest }, 'stopping');
await server.stop();
await Promise.all([ports.fileStore.close(), ports.bureauClient.close()]);
