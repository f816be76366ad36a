import type { Breadcrumb, ErrorEvent, Exception } from '@sentry/react-native';

// Both filters copy an allowlist of fields. A patient's name is free text, so
// no pattern could find it in a message.

const UUID_PATTERN = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/gi;
const SCRIPT_FILE_PATTERN = /\.(bundle|jsbundle|[jt]sx?)$/;

/** Keeps only HTTP breadcrumbs: method, status, and the URL without ids or query. */
export function filterBreadcrumb({
  type,
  category,
  timestamp,
  data,
}: Breadcrumb): Breadcrumb | null {
  if (
    type !== 'http' ||
    typeof data?.url !== 'string' ||
    !data.url.startsWith('http')
  ) {
    return null;
  }
  const url = data.url.replace(/[?#].*/, '').replace(UUID_PATTERN, ':id');
  return {
    type,
    category,
    timestamp,
    data: { method: data.method, status_code: data.status_code, url },
  };
}

function filterException({
  type,
  stacktrace,
  mechanism,
}: Exception): Exception {
  // The SDK can parse a line of a multi-line message as a stack frame.
  const frames = stacktrace?.frames?.filter(({ filename = '' }) =>
    SCRIPT_FILE_PATTERN.test(filename),
  );
  return { type, stacktrace: { frames }, mechanism };
}

/** Keeps error types, stack traces, and the release, OS and device model. */
export function filterEvent(event: ErrorEvent): ErrorEvent {
  const { os, device } = event.contexts ?? {};
  return {
    type: event.type,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    environment: event.environment,
    release: event.release,
    dist: event.dist,
    sdk: event.sdk,
    debug_meta: event.debug_meta,
    contexts: {
      os: { name: os?.name, version: os?.version },
      device: { brand: device?.brand, model: device?.model },
    },
    exception: {
      values: event.exception?.values?.map(filterException),
    },
    breadcrumbs: event.breadcrumbs?.flatMap(
      breadcrumb => filterBreadcrumb(breadcrumb) ?? [],
    ),
  };
}
