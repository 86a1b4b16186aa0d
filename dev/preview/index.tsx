import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { TextInput } from 'react-native';

import { createConnectivityService } from '@/platform/native/connectivity';
import { cryptoService } from '@/platform/native/crypto';
import { systemClock } from '@/platform/native/system-clock';
import { createRootComponent } from '@/root';

import { BrowserDatePicker, BrowserImageViewer } from '../fakes/browser/components';
import { openBrowserDatabase } from '../fakes/browser/database';
import { browserFileService } from '../fakes/browser/files';
import { browserPickerService } from '../fakes/browser/pickers';
import { browserSecretStore } from '../fakes/browser/secrets';
import { browserSharingService } from '../fakes/browser/sharing';
import { getPorts } from '../ports';

registerRootComponent(
  createRootComponent({
    apiUrl: `http://${location.hostname}:${getPorts(Number(location.port)).api}`,
    deviceDescription: { label: 'Browser preview', kind: 'phone' },
    openDatabase: openBrowserDatabase,
    secrets: browserSecretStore,
    crypto: cryptoService,
    systemClock,
    files: browserFileService,
    connectivity: createConnectivityService(),
    reportError: (error) => reportError(error),
    pickers: browserPickerService,
    sharing: browserSharingService,
    DatePicker: BrowserDatePicker,
    ImageViewer: BrowserImageViewer,
    SheetTextInput: TextInput,
  }),
);
