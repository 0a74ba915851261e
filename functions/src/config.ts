import { z } from 'zod';
import type { S3Config } from './services/implementations/S3ObjectStore';
import { parseEnvironment } from '@/domain/parseEnvironment';

/** The variables that Secret Manager supplies. */
export const SECRET_NAMES = ['OBJECT_STORE_SECRET_ACCESS_KEY'];

const objectStoreSchema = z.object({
  OBJECT_STORE_ENDPOINT: z.url({ protocol: /^https?$/ }),
  OBJECT_STORE_REGION: z.string().min(1),
  OBJECT_STORE_BUCKET: z.string().min(1),
  OBJECT_STORE_ACCESS_KEY_ID: z.string().min(1),
  OBJECT_STORE_SECRET_ACCESS_KEY: z.string().min(1),
});

type Variables = Record<string, string | undefined>;

export function readObjectStoreConfig(variables: Variables): S3Config {
  const environment = parseEnvironment(objectStoreSchema, variables);
  return {
    endpoint: environment.OBJECT_STORE_ENDPOINT,
    region: environment.OBJECT_STORE_REGION,
    bucket: environment.OBJECT_STORE_BUCKET,
    accessKeyId: environment.OBJECT_STORE_ACCESS_KEY_ID,
    secretAccessKey: environment.OBJECT_STORE_SECRET_ACCESS_KEY,
  };
}

export interface ServerConfig {
  objectStore: S3Config;
}

export function readServerConfig(variables: Variables): ServerConfig {
  return { objectStore: readObjectStoreConfig(variables) };
}
