import { singleLineTextSchema } from '@domain/text';

export const UNSUPPORTED_TEXT_MARKER = '[?]';

/** Code points for which Inter has glyphs. pdfkit has no font fallback and no coverage query. */
const SUPPORTED_RANGES = {
  combiningMarks: '\u0300-\u0304\u0306-\u030A\u030C\u030F\u0313\u0315\u031B\u0323\u0326-\u0328',
  ascii: '\u0020-\u007E',
  latin: '\u00A0-\u0148\u014A-\u01C3\u01C5-\u0254\u0256-\u027B\u1E00-\u1E9B\u1E9D-\u1EFF',
  phonetic: '\u027E-\u0284\u0286-\u0290\u0292-\u02A4\u02A6-\u02FF',
  greek: '\u0384-\u038A\u038C\u038E-\u03A1\u03A3-\u03D7\u1F00-\u1FFE',
  cyrillic: '\u0400-\u0479\u0480-\u049D\u04A0-\u04FF',
  punctuation: '\u2010-\u2027\u2030-\u2055',
  numberForms: '\u2070\u2071\u2074-\u208E\u2150-\u217F',
  currency: '\u0E3F\u20A0-\u20AF\u20B1-\u20B5\u20B8-\u20BA\u20BC-\u20BF',
  symbols: '℃℅℉ℓ№™℮←-↙⇐⇒⇔∅∆∑−√∞≈≠≤≥①-⑨■□▪▲△▶▼◆○●◦☀★☆♡♥⚠✓✗❤',
};
const SUPPORTED_CLASS = Object.values(SUPPORTED_RANGES).join('');

/** pdfkit draws nothing for a default-ignorable code point, such as a zero-width space. */
const IGNORABLE_CLASS = '\\p{Default_Ignorable_Code_Point}';
const UNSUPPORTED_CHARACTER = `[^${SUPPORTED_CLASS}${IGNORABLE_CLASS}]`;
const UNSUPPORTED_RUN_PATTERN = new RegExp(
  `${UNSUPPORTED_CHARACTER}(?:[ ${IGNORABLE_CLASS}]*${UNSUPPORTED_CHARACTER})*`,
  'gu',
);

/** Returns `text` on one line, with `UNSUPPORTED_TEXT_MARKER` for each run that has no glyphs. */
export function toPrintableText(text: string): string {
  return singleLineTextSchema
    .parse(text.trim().replace(/\n\s*/g, ' · '))
    .replace(/\p{Variation_Selector}/gu, '')
    .replace(UNSUPPORTED_RUN_PATTERN, UNSUPPORTED_TEXT_MARKER);
}

/** pdfkit splits an overlong word by trial layouts, which multiplies its time and memory. */
export function insertBreakOpportunities(text: string): string {
  return text.replace(/\S{20}(?=[^\s\p{Mark}])/gu, '$&\u200B');
}
