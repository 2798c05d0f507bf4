import * as SecureStore from 'expo-secure-store';

const KEY = 'relevo.token';

export const readToken = (): string | null => SecureStore.getItem(KEY);

export const keepToken = (token: string): Promise<void> => SecureStore.setItemAsync(KEY, token);

export const forgetToken = (): Promise<void> => SecureStore.deleteItemAsync(KEY);
