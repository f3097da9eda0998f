import { setUpEnvironment } from '../../support/environment.ts';
import { testFileStoreContract } from '../../support/file-store-contract.ts';

const environment = setUpEnvironment();

testFileStoreContract(() => environment.context.ports.fileStore);
