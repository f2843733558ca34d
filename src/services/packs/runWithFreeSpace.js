import { AppError } from '../../utils/AppError.js';
import { isDiskFullError } from './packFailures.js';

/**
 * Runs `writeFiles` if `requiredBytes` are free. A shortage before or during the write rejects with
 * `noSpace`, whose `missingBytes` is the amount that the user has to free.
 */
export async function runWithFreeSpace({ fileSystem, requiredBytes }, writeFiles) {
  const createError = (missingBytes) =>
    new AppError('noSpace', `requiredBytes=${requiredBytes}, missingBytes=${missingBytes}`, {
      missingBytes,
    });
  const freeBytes = await fileSystem.getFreeBytes();
  if (freeBytes < requiredBytes) throw createError(requiredBytes - freeBytes);
  try {
    await writeFiles();
  } catch (error) {
    // The reported free space includes blocks that apps cannot use, so it is no guide here.
    throw isDiskFullError(error) ? createError(requiredBytes) : error;
  }
}
