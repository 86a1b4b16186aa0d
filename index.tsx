import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { createNativeServices } from '@/platform/native';
import { createRootComponent } from '@/root';

registerRootComponent(createRootComponent(createNativeServices()));
