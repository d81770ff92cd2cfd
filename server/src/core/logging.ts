interface LoggedError {
  [key: string]: unknown;
  type: string;
  message: string;
  stack: string;
}

/**
 * Serialises `error` for the log. PostgreSQL and SMTP errors quote row values and addresses in
 * their messages, so an error that has a `code` is logged by that code instead.
 */
export function serializeError(error: Error): LoggedError {
  const stackFrames = (error.stack ?? '').replace(error.message, '');
  return {
    type: error.name,
    message: 'code' in error ? String(error.code) : error.message,
    stack: stackFrames,
    cause: error.cause instanceof Error ? serializeError(error.cause) : undefined,
  };
}
