/** Returns the language tags of an Accept-Language header, highest quality value first. */
export function parseAcceptLanguage(header = ''): string[] {
  const entries = header.split(',').map((entry) => {
    const [tag = '', quality = '1'] = entry.split(/;\s*q=/i);
    return { tag, quality: Number(quality) };
  });
  return entries
    .filter(({ quality }) => quality > 0)
    .sort((a, b) => b.quality - a.quality)
    .map(({ tag }) => tag);
}
