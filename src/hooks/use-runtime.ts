import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { PlatformServices } from '@/platform/services';
import type { Runtime } from '@/runtime/runtime';
import type { ConnectionState, DeviceSnapshot, SessionState } from '@/stores';

interface RuntimeContextValue {
  runtime: Runtime;
  services: PlatformServices;
}

export const RuntimeContext = createContext<RuntimeContextValue | null>(null);

function useRuntimeContext(): RuntimeContextValue {
  const value = use(RuntimeContext);
  if (value === null) throw new Error('RuntimeContext has no provider');
  return value;
}

export function useRuntime(): Runtime {
  return useRuntimeContext().runtime;
}

export function useServices(): PlatformServices {
  return useRuntimeContext().services;
}

export function useSessionState<Value>(selector: (state: SessionState) => Value): Value {
  return useStore(useRuntime().stores.session, selector);
}

export function useDeviceState<Value>(selector: (state: DeviceSnapshot) => Value): Value {
  return useStore(useRuntime().stores.device, selector);
}

export function useConnectionState<Value>(selector: (state: ConnectionState) => Value): Value {
  return useStore(useRuntime().stores.connection, selector);
}

export function useIsOnline(): boolean {
  return useConnectionState((state) => state.hasNetwork && state.isServerReachable);
}
