const GROUPED_WITH_COMMAS_PATTERN = /^[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/;
const GROUPED_WITH_PERIODS_PATTERN = /^[1-9]\d{0,2}(\.\d{3})+(,\d*)?$/;

/**
 * Parses a number in any of the common notations: "1,200", "1 200", "2.5" or "2,5". Returns NaN for other text.
 * "1.200" is 1200 when `isCount`, and 1.2 otherwise.
 */
export function parseAmount(text: string, isCount: boolean): number {
  let digits = text.normalize('NFKC').replace(/\s/g, '');
  if (GROUPED_WITH_COMMAS_PATTERN.test(digits)) {
    digits = digits.replaceAll(',', '');
  } else if (GROUPED_WITH_PERIODS_PATTERN.test(digits) && (isCount || digits.includes(','))) {
    digits = digits.replaceAll('.', '');
  }
  return /^(\d+[.,]?\d*|[.,]\d+)$/.test(digits) ? Number(digits.replace(',', '.')) : NaN;
}
