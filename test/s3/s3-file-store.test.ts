import { testFileStoreContract } from '../support/file-store-contract.ts';
import { setUpBucket } from './bucket.ts';

const { fileStore } = await setUpBucket();

testFileStoreContract(() => fileStore);
