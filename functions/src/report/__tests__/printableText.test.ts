import { insertBreakOpportunities, toPrintableText } from '../pdf/printableText';

test.each(['Ẹ̀gúsí, ŋmɛ, ʻōhiʻa, cây sồi', 'Δρυς', 'Ґрунт і луг', '½ m² → 5 °C ≥ 3 € ✓'])(
  'preserves the supported text "%s"',
  text => expect(toPrintableText(text)).toBe(text.normalize('NFC')),
);

test.each([
  ['北側に植えた。24本', '[?]24[?]'],
  ['شجرة قرب النهر', '[?]'],
  ['नीम (Neem)', '[?] (Neem)'],
  ['Survived: 👎', 'Survived: [?]'],
  ['👩‍🌾 🕷️ 🇰🇪 crew', '[?] crew'],
])('replaces the unsupported runs of "%s"', (text, expectedText) => {
  expect(toPrintableText(text)).toBe(expectedText);
});

test('replaces a run that spans break opportunities with one marker', () => {
  expect(toPrintableText(insertBreakOpportunities('草'.repeat(50)))).toBe('[?]');
});

test('joins lines with a separator', () => {
  expect(toPrintableText('North edge\n\nWatered\n')).toBe('North edge · Watered');
});
