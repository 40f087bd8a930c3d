export const BYTES_PER_MEGABYTE = 1_000_000;

/** `1 photo`, `2 photos`. `noun` must form its plural with an "s". */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

/** `240 KB`, `2.3 MB`, `94 MB`, `1.2 GB`, in decimal units as phones show. */
export function formatByteSize(byteSize: number): string {
  let size = byteSize / 1000;
  let unit = 'KB';
  for (const largerUnit of ['MB', 'GB']) {
    if (Math.round(size) >= 1000) {
      size /= 1000;
      unit = largerUnit;
    }
  }
  const fractionDigitCount = unit !== 'KB' && size < 9.95 ? 1 : 0;
  return `${size.toFixed(fractionDigitCount)} ${unit}`;
}
