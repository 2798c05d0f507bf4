import type { Download } from '@/services/client';

const addresses: string[] = [];

export async function handOverFile(name: string, { bytes, contentType }: Download): Promise<void> {
  const href = URL.createObjectURL(new Blob([bytes], { type: contentType }));
  addresses.push(href);
  Object.assign(document.createElement('a'), { href, download: name }).click();
}

export function forgetHandedOverFiles(): void {
  for (const address of addresses.splice(0)) URL.revokeObjectURL(address);
}
