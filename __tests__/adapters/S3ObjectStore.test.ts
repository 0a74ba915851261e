import { describeObjectStoreContract } from '@/__tests__/support/objectStoreContract';
import { readObjectStoreConfig } from '@/functions/src/config';
import { S3ObjectStore } from '@/functions/src/services/implementations/S3ObjectStore';

const store = new S3ObjectStore(readObjectStoreConfig(process.env));

describeObjectStoreContract(() => store);
