import { Share } from 'react-native';

/** Opens the system share sheet. The URL is part of `message` because Android ignores the `url` field. */
export async function shareLink(text: string, url: string): Promise<{ isCopied: boolean }> {
  await Share.share({ message: `${text}\n${url}` });
  return { isCopied: false };
}
