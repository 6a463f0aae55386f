export function serverAddress(): string {
  const address = process.env.EXPO_PUBLIC_API_URL;
  if (!address)
    throw new Error('Set EXPO_PUBLIC_API_URL to the address of Petrel’s server, then build again.');
  return address;
}
