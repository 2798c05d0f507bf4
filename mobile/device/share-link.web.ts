/** Copies the URL, because many desktop browsers have no share sheet. */
export async function shareLink(_text: string, url: string): Promise<{ isCopied: boolean }> {
  await navigator.clipboard.writeText(url);
  return { isCopied: true };
}
