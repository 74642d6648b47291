/** Formats `value` with thousands separators and exactly `decimalCount` decimals. */
export function formatNumber(value: number, decimalCount = 0): string {
  const [integerDigits = '', fractionDigits] = Math.abs(value).toFixed(decimalCount).split('.');
  const sign = Number(value.toFixed(decimalCount)) < 0 ? '−' : '';
  const groupedDigits = integerDigits.replace(/\B(?=(\d{3})+$)/g, ',');
  return sign + groupedDigits + (fractionDigits === undefined ? '' : `.${fractionDigits}`);
}

/** Formats a `share` from 0 to 1 as a whole percentage. */
export function formatShare(share: number): string {
  return share > 0 && share < 0.005 ? '<1%' : `${formatNumber(share * 100)}%`;
}

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}
