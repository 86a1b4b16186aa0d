import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { createNativeServices } from '@/platform/native';
import { startCrashReporting } from '@/platform/native/crash-reporting';
import { createRootComponent } from '@/root';

startCrashReporting(process.env.EXPO_PUBLIC_SENTRY_DSN);
registerRootComponent(createRootComponent(createNativeServices()));
