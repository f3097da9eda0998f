// Deletes the scratch storage of a process that ended without disposing of it.
import assert from 'node:assert/strict';
import { deleteScratchStorage } from './scratch.ts';

const [scratchId = ''] = process.argv.slice(2);
assert.match(scratchId, /^[\da-f]+$/, 'scratchId must be hexadecimal');
await deleteScratchStorage(scratchId);
