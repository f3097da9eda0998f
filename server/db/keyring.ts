import { createCipheriv, createDecipheriv, createHmac, randomBytes } from 'node:crypto';
import { freeBuffer } from '../free-buffer.ts';
import type { Settings } from '../settings.ts';
import type { Tables } from './tables/index.ts';

const VERSION_BYTES = 2;
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

/** `table.column` for each column whose name ends in `Encrypted`. */
export type EncryptedColumn = {
  [Table in keyof Tables]: `${Table}.${Extract<keyof Tables[Table], `${string}Encrypted`>}`;
}[keyof Tables];

/** `rowId` is the row's primary key. A value copied to another row or column does not decrypt. */
export interface Keyring {
  currentVersion: number;
  encrypt(column: EncryptedColumn, rowId: string, plaintext: Uint8Array | string): Buffer;
  decrypt(column: EncryptedColumn, rowId: string, ciphertext: Buffer): Buffer;
  /** A keyed hash, for finding or comparing a value without storing it. */
  hash(purpose: string, value: string): string;
}

/** AES-256-GCM. Returns nonce, ciphertext and tag, in that order. */
export function encryptBytes(
  key: Buffer,
  associatedData: string,
  plaintext: Uint8Array | string,
): Buffer {
  const nonce = randomBytes(NONCE_BYTES);
  const cipher = createCipheriv('aes-256-gcm', key, nonce).setAAD(Buffer.from(associatedData));
  const ciphertext = cipher.update(plaintext);
  const encrypted = Buffer.concat([nonce, ciphertext, cipher.final(), cipher.getAuthTag()]);
  freeBuffer(ciphertext);
  return encrypted;
}

export function decryptBytes(key: Buffer, associatedData: string, encrypted: Buffer): Buffer {
  const nonce = encrypted.subarray(0, NONCE_BYTES);
  const decipher = createDecipheriv('aes-256-gcm', key, nonce, { authTagLength: TAG_BYTES })
    .setAAD(Buffer.from(associatedData))
    .setAuthTag(encrypted.subarray(-TAG_BYTES));
  const plaintext = decipher.update(encrypted.subarray(NONCE_BYTES, -TAG_BYTES));
  decipher.final();
  return plaintext;
}

/**
 * Encrypts under the first key in ENCRYPTION_KEYS, whose version the first two bytes of each value
 * record. Listing a new key last lets every process read it before any process writes with it.
 */
export function createKeyring(
  settings: Pick<Settings, 'ENCRYPTION_KEYS' | 'HASH_SECRET'>,
): Keyring {
  const keysByVersion = new Map(settings.ENCRYPTION_KEYS.map(({ version, key }) => [version, key]));
  const [currentVersion = 0] = keysByVersion.keys();
  const versionPrefix = Buffer.alloc(VERSION_BYTES);
  versionPrefix.writeUInt16BE(currentVersion);

  function getKey(version: number): Buffer {
    const key = keysByVersion.get(version);
    if (!key) throw new Error(`ENCRYPTION_KEYS has no key with version ${version}`);
    return key;
  }

  return {
    currentVersion,
    encrypt(column, rowId, plaintext) {
      const encrypted = encryptBytes(getKey(currentVersion), `${column}:${rowId}`, plaintext);
      return Buffer.concat([versionPrefix, encrypted]);
    },
    decrypt(column, rowId, ciphertext) {
      const key = getKey(ciphertext.readUInt16BE());
      return decryptBytes(key, `${column}:${rowId}`, ciphertext.subarray(VERSION_BYTES));
    },
    hash(purpose, value) {
      return createHmac('sha256', settings.HASH_SECRET)
        .update(`${purpose}:${value}`)
        .digest('base64url');
    },
  };
}
