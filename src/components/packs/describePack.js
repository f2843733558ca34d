import { formatBytes } from '../../utils/formatBytes.js';

/** Rounds up to two significant digits, so that freeing the stated amount is always enough. */
function roundUpBytes(sizeBytes) {
  const step = Math.max(100, 10 ** (Math.floor(Math.log10(sizeBytes)) - 1));
  return Math.ceil(sizeBytes / step) * step;
}

function describeTimeLeft(seconds, t) {
  if (seconds > 55) return t('packs:status.minutesLeft', { minutes: Math.round(seconds / 60) });
  return t('packs:status.secondsLeft', { seconds: Math.ceil(seconds / 5) * 5 });
}

/** Returns "74 of 118 MB · about 20 s left", or the name of another phase. */
export function describeProgress(pack, { t, i18n }) {
  const { phase, receivedBytes, sizeBytes, remainingSeconds } = pack;
  if (phase !== 'transferring') return t(`packs:status.${phase}`);
  const total = formatBytes(sizeBytes, i18n.language);
  const [unitSuffix] = /\s\S+$/.exec(total);
  const received = formatBytes(receivedBytes, i18n.language).replace(unitSuffix, '');
  const amount = t('packs:status.transferring', { received, total });
  return remainingSeconds ? `${amount} · ${describeTimeLeft(remainingSeconds, t)}` : amount;
}

/** Returns the `{ title, hint }` of a pack's or the catalog's failure. `hint` may be empty. */
export function describeFailure({ failure, progress = 0, state }, { t, i18n, isConnected }) {
  const { reason, status, missingBytes, limit } = failure;
  const isOffline = reason === 'connectionLost' && !isConnected;
  const values = {
    status,
    percent: Math.floor(progress * 100),
    size: missingBytes && formatBytes(roundUpBytes(missingBytes), i18n.language),
    limit: limit && formatBytes(limit, i18n.language),
  };
  const hints = [
    t(`packs:hints.${isOffline ? 'offline' : reason}`, { ...values, defaultValue: '' }),
    state === 'ready' && t('packs:hints.stillInstalled'),
  ];
  return {
    title: t(`packs:failures.${isOffline && progress === 0 ? 'offline' : reason}`, values),
    hint: hints.filter(Boolean).join(' '),
  };
}
