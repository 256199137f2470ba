const LAST_PHONE = 'askyonder-phone';
/** Long enough for the page being reloaded to let go of its phone. */
const HANDOVER_MS = 1000;

/** Holds the phone for as long as this page lives. False when another tab has it. */
const tryToHold = (phoneId: number, options: LockOptions) =>
  new Promise<boolean>(resolve => {
    navigator.locks
      .request(`phone-${phoneId}`, options, lock => {
        resolve(lock !== null);
        return lock && new Promise(() => {});
      })
      .catch(() => resolve(false));
  });

/** A reloaded tab keeps its phone, and a new one takes the first that no other tab is using. */
export async function claimPhone() {
  const last = Number(sessionStorage.getItem(LAST_PHONE));
  if (last && (await tryToHold(last, { signal: AbortSignal.timeout(HANDOVER_MS) }))) return last;

  let phoneId = 1;
  while (!(await tryToHold(phoneId, { ifAvailable: true }))) phoneId += 1;
  sessionStorage.setItem(LAST_PHONE, String(phoneId));
  return phoneId;
}
