import { AppError } from '../../utils/AppError.js';

// The download and zip modules name the cause of an I/O exception only in its message.
const DISK_FULL_MESSAGE = /ENOSPC|EDQUOT|No space left/;
const STORAGE_MESSAGE = /\b(EIO|EROFS|ENOENT|open failed)\b/;

export const isDiskFullError = (error) => DISK_FULL_MESSAGE.test(error.message);
export const isStorageError = (error) =>
  isDiskFullError(error) || STORAGE_MESSAGE.test(error.message);

/** Converts an error to `{ reason, ...details }`. Only storage adapters throw other than AppError. */
export function createFailure(error) {
  return error instanceof AppError
    ? { ...error.details, reason: error.code }
    : { reason: 'storageError' };
}

/** Returns the failure reason that rules out a request to the pack server, or null. */
export function findNetworkRestriction({ packsUrl, isConnected, isMetered }, isMeteredAllowed) {
  if (!packsUrl) return 'serverNotConfigured';
  if (!isConnected) return 'connectionLost';
  return isMetered && !isMeteredAllowed ? 'waitingForWifi' : null;
}

/** True if the download only waits for a usable connection. It then also survives a restart. */
export function isWaitingForConnection(failure) {
  return ['connectionLost', 'waitingForWifi'].includes(failure?.reason);
}

/** True if another server address or another network can resolve `failure`. */
export function isAddressFailure(failure) {
  const reasons = ['serverNotConfigured', 'unreachable', 'timeout', 'invalidResponse'];
  return reasons.includes(failure?.reason);
}
