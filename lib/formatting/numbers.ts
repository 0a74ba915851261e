import { BYTES_PER_MEGABYTE } from '@/domain/limits';

const NUMBER_FORMAT = new Intl.NumberFormat('en-US');

export function formatNumber(value: number): string {
  return NUMBER_FORMAT.format(value);
}

/** "1 photo", "1,284 fans". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

export function formatMegabytes(byteCount: number): string {
  const megabytes = byteCount / BYTES_PER_MEGABYTE;
  return megabytes < 100 ? megabytes.toFixed(1) : formatNumber(Math.round(megabytes));
}

export function formatByteCount(byteCount: number): string {
  if (byteCount < BYTES_PER_MEGABYTE) return `${Math.ceil(byteCount / 1000)} KB`;
  if (byteCount < 1000 * BYTES_PER_MEGABYTE) return `${formatMegabytes(byteCount)} MB`;
  return `${(byteCount / (1000 * BYTES_PER_MEGABYTE)).toFixed(1)} GB`;
}

/** Joins the parts of a detail line, and skips the empty ones. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
