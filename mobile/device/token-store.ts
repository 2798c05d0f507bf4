import * as SecureStore from 'expo-secure-store';

const KEY = 'relevo.token';

/** Runs at module load, where an exception would crash every launch, so an unreadable token counts as none. */
export function readToken(): string | null {
  try {
    return SecureStore.getItem(KEY);
  } catch (error) {
    console.warn('Could not read the session token', error);
    return null;
  }
}

/** `THIS_DEVICE_ONLY` prevents an iOS backup from restoring the token on another device. */
export function saveToken(token: string): Promise<void> {
  return SecureStore.setItemAsync(KEY, token, {
    keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
  });
}

export const forgetToken = (): Promise<void> => SecureStore.deleteItemAsync(KEY);
