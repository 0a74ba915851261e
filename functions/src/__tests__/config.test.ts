import { readObjectStoreConfig } from '@/functions/src/config';

const VARIABLES = {
  OBJECT_STORE_ENDPOINT: 'https://objects.example',
  OBJECT_STORE_REGION: 'eu',
  OBJECT_STORE_BUCKET: 'media',
  OBJECT_STORE_ACCESS_KEY_ID: 'id',
  OBJECT_STORE_SECRET_ACCESS_KEY: 'secret',
};

test('names a missing variable', () => {
  expect(() => readObjectStoreConfig({ ...VARIABLES, OBJECT_STORE_BUCKET: undefined })).toThrow(
    'Invalid configuration: OBJECT_STORE_BUCKET is not set',
  );
});

test('names an invalid variable', () => {
  expect(() => readObjectStoreConfig({ ...VARIABLES, OBJECT_STORE_ENDPOINT: 'objects' })).toThrow(
    'OBJECT_STORE_ENDPOINT is invalid',
  );
});
