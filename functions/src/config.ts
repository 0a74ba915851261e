import { z } from 'zod';
import type { PushGatewayConfig } from './services/implementations/HttpPushSender';
import type { MediaServerConfig } from './services/implementations/MediaMtxLiveGateway';
import type { S3Config } from './services/implementations/S3ObjectStore';
import { parseEnvironment } from '@/domain/parseEnvironment';

/** The variables that Secret Manager supplies. */
export const SECRET_NAMES = [
  'LIVE_CONTROL_TOKEN',
  'OBJECT_STORE_SECRET_ACCESS_KEY',
  'PUSH_GATEWAY_ACCESS_TOKEN',
];

const objectStoreSchema = z.object({
  OBJECT_STORE_ENDPOINT: z.url({ protocol: /^https?$/ }),
  OBJECT_STORE_REGION: z.string().min(1),
  OBJECT_STORE_BUCKET: z.string().min(1),
  OBJECT_STORE_ACCESS_KEY_ID: z.string().min(1),
  OBJECT_STORE_SECRET_ACCESS_KEY: z.string().min(1),
});

const pushGatewaySchema = z.object({
  PUSH_GATEWAY_URL: z.url({ protocol: /^https?$/ }),
  PUSH_GATEWAY_ACCESS_TOKEN: z.string().min(1),
  PUSH_IOS_TOPIC: z.string().min(1),
});

const baseUrlSchema = z.url({ protocol: /^https?$/ }).overwrite((url) => url.replace(/\/+$/, ''));

const mediaServerSchema = z.object({
  LIVE_STREAM_URL: baseUrlSchema,
  LIVE_CONTROL_URL: baseUrlSchema,
  LIVE_PLAYBACK_URL: baseUrlSchema,
  LIVE_CONTROL_TOKEN: z.string().min(32),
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

function readPushGatewayConfig(variables: Variables): PushGatewayConfig {
  const environment = parseEnvironment(pushGatewaySchema, variables);
  return {
    url: environment.PUSH_GATEWAY_URL,
    accessToken: environment.PUSH_GATEWAY_ACCESS_TOKEN,
    iosTopic: environment.PUSH_IOS_TOPIC,
  };
}

export function readMediaServerConfig(variables: Variables): MediaServerConfig {
  const environment = parseEnvironment(mediaServerSchema, variables);
  return {
    streamUrl: environment.LIVE_STREAM_URL,
    controlUrl: environment.LIVE_CONTROL_URL,
    playbackUrl: environment.LIVE_PLAYBACK_URL,
    controlToken: environment.LIVE_CONTROL_TOKEN,
  };
}

interface ServerConfig {
  /** The identity with which Cloud Tasks calls the task queues. */
  taskServiceAccount: string;
  mediaServer: MediaServerConfig;
  pushGateway: PushGatewayConfig;
  objectStore: S3Config;
}

export function readServerConfig(variables: Variables): ServerConfig {
  return {
    taskServiceAccount: parseEnvironment(z.object({ TASK_SERVICE_ACCOUNT: z.email() }), variables)
      .TASK_SERVICE_ACCOUNT,
    objectStore: readObjectStoreConfig(variables),
    pushGateway: readPushGatewayConfig(variables),
    mediaServer: readMediaServerConfig(variables),
  };
}
