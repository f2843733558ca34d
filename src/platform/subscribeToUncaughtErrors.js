import { createCrashReport } from '../services/crashReports/createCrashReport.js';

/** Returns an Error with the name, code and stack frames of `error`, but not its message. */
function redactError(error) {
  const { errorName, errorCode } = createCrashReport({ error });
  const stackLines = error instanceof Error ? (error.stack ?? '').split('\n') : [];
  const frames = stackLines.slice(String(error?.message).split('\n').length);
  return Object.assign(new Error(errorCode ?? ''), {
    name: errorName,
    stack: [errorName, ...frames].join('\n'),
  });
}

/** Calls the async `listener` with each uncaught error and each unhandled rejection. */
export function subscribeToUncaughtErrors(listener) {
  // A debug build shows both in LogBox, which needs the message and owns the rejection tracker.
  const isDebugBuild = process.env.NODE_ENV === 'development';
  const defaultHandler = ErrorUtils.getGlobalHandler();
  // The default handler ends the process, so it runs after the listener's write. It also copies
  // the message, which can quote user text, to the system log and the platform's crash report.
  ErrorUtils.setGlobalHandler((error, isFatal) =>
    listener(error).finally(() =>
      defaultHandler(isDebugBuild ? error : redactError(error), isFatal),
    ),
  );
  if (isDebugBuild) return;
  // React Native leaves rejections untracked in a release build.
  globalThis.HermesInternal.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_rejectionId, reason) => listener(reason),
    // Without this callback, Hermes logs a warning for a rejection that is handled late.
    onHandled() {},
  });
}
