/** The address as it is requested, or null if it is no web address. */
export function webAddress(address: string, base?: URL): URL | null {
  const url = URL.parse(address.replace(/^webcals?:/i, 'https:'), base?.href);
  return url && /^https?:$/.test(url.protocol) ? url : null;
}
