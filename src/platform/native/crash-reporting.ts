/**
 * Error messages can hold amounts, names and SQL parameters, and an HTTP error holds its request. So no event is
 * filtered: each is rebuilt from the few fields that say where the code failed and on what kind of device.
 */
import * as Sentry from '@sentry/react-native';
import { pick } from 'es-toolkit';

const IDENTIFIER_PATTERN = /^[a-z_$][\w$.#]*$/i;

function keepIdentifier(text: string | undefined): string | undefined {
  return text !== undefined && IDENTIFIER_PATTERN.test(text) ? text : undefined;
}

/** A stack starts with the error's message, and the parser can take a line of that for a frame. */
function isCodeFrame({ filename, lineno, colno }: Sentry.StackFrame): boolean {
  return /^app:\/\/\/[\w.]+$/.test(filename ?? '') && lineno !== undefined && colno !== undefined;
}

function sanitizeException({ type, mechanism, stacktrace }: Sentry.Exception): Sentry.Exception {
  const frames = (stacktrace?.frames ?? []).filter(isCodeFrame).map((frame) => ({
    ...pick(frame, ['filename', 'lineno', 'colno', 'in_app']),
    function: keepIdentifier(frame.function),
  }));
  return {
    type: keepIdentifier(type) ?? 'Error',
    mechanism: mechanism && pick(mechanism, ['type', 'handled']),
    stacktrace: frames.length > 0 ? { frames } : undefined,
  };
}

function sanitizeEvent(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  const { os = {}, device = {} } = event.contexts ?? {};
  return {
    ...pick(event, ['type', 'event_id', 'timestamp', 'level', 'platform']),
    ...pick(event, ['release', 'dist', 'environment', 'sdk', 'debug_meta']),
    exception: { values: event.exception?.values?.map(sanitizeException) },
    contexts: { os: pick(os, ['name', 'version']), device: pick(device, ['manufacturer', 'model']) },
  };
}

/** Does nothing without a `dsn`, and `reportError` then sends nothing. */
export function startCrashReporting(dsn: string | undefined): void {
  if (!dsn) return;
  Sentry.init({
    dsn,
    beforeSend: sanitizeEvent,
    sendDefaultPii: false,
    // The native SDKs honour this limit too, whereas `beforeBreadcrumb` would reach only JavaScript.
    maxBreadcrumbs: 0,
    // The native SDKs send these without calling `beforeSend`.
    enableNativeCrashHandling: false,
    enableNdk: false,
    enableAppHangTracking: false,
    enableWatchdogTerminationTracking: false,
    enableAutoSessionTracking: false,
  });
}

export function reportError(error: unknown): void {
  Sentry.captureException(error);
}
