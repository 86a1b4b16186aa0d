import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import * as Device from 'expo-device';

import { MAX_LENGTH } from '@/domain/limits';
import { i18n } from '@/locales';

import type { PlatformServices } from '../services';
import { createConnectivityService } from './connectivity';
import { reportError } from './crash-reporting';
import { cryptoService } from './crypto';
import { openEncryptedDatabase } from './database';
import { DatePicker } from './date-picker';
import { clearMediaCaches, fileService } from './files';
import { ImageViewer } from './image-viewer';
import { pickerService } from './pickers';
import { secretStore } from './secrets';
import { sharingService } from './sharing';
import { systemClock } from './system-clock';

function getApiUrl(): string {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl?.startsWith(__DEV__ ? 'http' : 'https://')) {
    throw new Error(`EXPO_PUBLIC_API_URL must be set, with https in a release build; got ${apiUrl}`);
  }
  return apiUrl;
}

export function createNativeServices(): PlatformServices {
  clearMediaCaches();
  return {
    apiUrl: getApiUrl(),
    deviceDescription: {
      label: Device.modelName?.slice(0, MAX_LENGTH.name) ?? i18n.t('unnamedDevice'),
      kind: Device.deviceType === Device.DeviceType.TABLET ? 'tablet' : 'phone',
    },
    openDatabase: openEncryptedDatabase,
    secrets: secretStore,
    crypto: cryptoService,
    systemClock,
    files: fileService,
    connectivity: createConnectivityService(),
    reportError,
    pickers: pickerService,
    sharing: sharingService,
    DatePicker,
    ImageViewer,
    SheetTextInput: BottomSheetTextInput,
  };
}
