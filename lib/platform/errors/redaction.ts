import type { Breadcrumb, ErrorEvent } from '@sentry/react-native';

const SENSITIVE_PATTERNS = [
  // URLs, e-mail addresses, JSON and double-quoted text
  /\b[a-z][\w+.-]*:\/\/\S+/gi,
  /\S+@\S+/g,
  /\{[\s\S]*\}|"[\s\S]*"/g,
  // Tokens and encoded polylines
  /\S{40,}/g,
  // Coordinates, sign-in codes and phone numbers
  /-?\d+\.\d+|\d{6,}/g,
];

function redactText(text: string | undefined): string | undefined {
  if (text === undefined) return undefined;
  return SENSITIVE_PATTERNS.reduce((result, pattern) => result.replace(pattern, '[redacted]'), text);
}

/** Keeps what happened and when. Messages and data hold URLs, console output and the labels of tapped rows. */
export function redactBreadcrumb({ type, category, level, timestamp, data }: Breadcrumb): Breadcrumb {
  const statusCode: unknown = data?.status_code;
  return {
    type,
    category,
    level,
    timestamp,
    data: typeof statusCode === 'number' ? { status_code: statusCode } : undefined,
  };
}

export function redactEvent(event: ErrorEvent): ErrorEvent {
  const exceptions = event.exception?.values?.map((exception) => ({
    ...exception,
    value: redactText(exception.value),
  }));
  return {
    ...event,
    message: redactText(event.message),
    exception: exceptions && { values: exceptions },
    // Breadcrumbs from the native SDKs do not pass through `beforeBreadcrumb`.
    breadcrumbs: event.breadcrumbs?.map(redactBreadcrumb),
    extra: undefined,
    request: undefined,
    user: undefined,
  };
}
