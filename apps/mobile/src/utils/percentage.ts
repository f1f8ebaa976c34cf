/** Formats a fraction from 0 to 1 as a whole percentage, such as "92%". */
export function formatPercentage(fraction: number): string {
  return `${Math.round(fraction * 100)}%`;
}
