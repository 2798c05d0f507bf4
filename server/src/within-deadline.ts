/** Shorter than the 15 s for which the app waits, so that a person always gets our answer. */
export const DEADLINE_MS = 10_000;

/** Gives up on a provider that neither answers nor fails. */
export function withinDeadline<Result>(call: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error('The provider did not answer in time')), DEADLINE_MS);
    call.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}
