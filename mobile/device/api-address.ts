export function apiAddress(): string {
  const address = process.env.EXPO_PUBLIC_API_URL;
  if (!address) throw new Error('Set EXPO_PUBLIC_API_URL to the address of the API when building the app.');
  return address.replace(/\/$/, '');
}
