import { muscleColors, nutrientColors, palette, PILL_TINT, tones, washes } from '..';

const channels = hex => [1, 3, 5].map(at => parseInt(hex.slice(at, at + 2), 16));
const over = (top, opacity, ground) =>
  channels(top).map((value, index) => value * opacity + channels(ground)[index] * (1 - opacity));

function luminance(color) {
  const [red, green, blue] = (typeof color === 'string' ? channels(color) : color)
    .map(value => value / 255)
    .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(a, b) {
  const [light, dark] = [luminance(a), luminance(b)].sort((x, y) => y - x);
  return (light + 0.05) / (dark + 0.05);
}

const { onBright, muted, ...colouredTones } = tones;
const COLOURED = Object.entries({ ...colouredTones, ...nutrientColors, ...muscleColors });
const GROUNDS = [palette.page, palette.card, palette.raised];
const weakest = (color, grounds) => Math.min(...grounds.map(ground => contrast(color, ground)));

test.each([...COLOURED, ['muted', muted]])('%s text reads on every ground', (_, color) => {
  expect(weakest(color, GROUNDS)).toBeGreaterThanOrEqual(4.5);
});

test.each(COLOURED)('%s text reads on its own chip', (_, color) => {
  const chips = GROUNDS.map(ground => over(color, PILL_TINT, ground));
  expect(weakest(color, chips)).toBeGreaterThanOrEqual(4.5);
});

test.each(['plain', 'soft', 'mint', 'gold', 'amber'])('%s text reads on every wash', tone => {
  const brightest = Object.values(washes).map(wash => over(wash.color, wash.strength, wash.base));
  expect(weakest(tones[tone], brightest)).toBeGreaterThanOrEqual(4.5);
});

test('text reads on solid fills and in the corner glow', () => {
  expect(weakest(onBright, [palette.mint, palette.gold, palette.yellow])).toBeGreaterThan(4.5);
  expect(weakest(palette.ink, [palette.redFill, palette.track])).toBeGreaterThan(4.5);
  expect(contrast(palette.gold, palette.goldDeep)).toBeGreaterThan(4.5);
  expect(contrast(palette.mint, over(palette.mint, 0.2, palette.page))).toBeGreaterThan(4.5);
});

test("a control's outline stands out from every ground", () => {
  expect(weakest(palette.outline, GROUNDS)).toBeGreaterThanOrEqual(3);
});
