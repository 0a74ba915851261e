import type { FirebaseOptions } from 'firebase/app';
import { z } from 'zod';
import { parseEnvironment } from '@/domain/parseEnvironment';

const environmentSchema = z.object({
  EXPO_PUBLIC_API_URL: z
    .string()
    .regex(/^https:\/\/\S+[^/\s]$/, 'expected an https URL without a trailing slash'),
  EXPO_PUBLIC_FIREBASE_API_KEY: z.string().min(1),
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: z.string().min(1),
  EXPO_PUBLIC_FIREBASE_APP_ID: z.string().min(1),
});

interface AppConfig {
  apiUrl: string;
  firebase: FirebaseOptions;
}

export function readAppConfig(): AppConfig {
  // Expo inlines only the variables that are written out in full.
  const environment = parseEnvironment(environmentSchema, {
    EXPO_PUBLIC_API_URL: process.env.EXPO_PUBLIC_API_URL,
    EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
  });
  return {
    apiUrl: environment.EXPO_PUBLIC_API_URL,
    firebase: {
      apiKey: environment.EXPO_PUBLIC_FIREBASE_API_KEY,
      projectId: environment.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
      appId: environment.EXPO_PUBLIC_FIREBASE_APP_ID,
    },
  };
}
