import { ApiError } from './api-error';
import { call } from './client';

/** Finds out whether the API answers. The client records the result in the connection store. */
export async function probeApi(): Promise<void> {
  await call('GET', '/health').catch((error: unknown) => {
    if (!(error instanceof ApiError)) throw error;
  });
}
