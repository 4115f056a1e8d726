import { palettes, typography } from '..';

function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((pair) => {
    const value = parseInt(pair, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...pair) {
  const [darker, lighter] = pair.map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const INK_ON = {
  text: ['ground', 'surface', 'stage', 'muted', 'primarySoft', 'dangerSoft'],
  textSecondary: ['ground', 'surface', 'stage', 'muted', 'primarySoft'],
  primary: ['ground', 'surface', 'stage', 'primarySoft', 'dangerSoft'],
  accent: ['ground', 'surface'],
  danger: ['ground', 'surface', 'dangerSoft'],
  onFill: ['primary', 'accent', 'danger'],
};

describe.each(Object.entries(palettes))('%s', (_scheme, colors) => {
  test.each(Object.entries(INK_ON))('%s meets WCAG AA on %j', (ink, grounds) => {
    expect(
      grounds.filter((ground) => contrast(colors[ink], colors[ground]) < 4.5)
    ).toEqual([]);
  });

  test('the edge of a control can be seen', () => {
    expect(contrast(colors.outline, colors.ground)).toBeGreaterThanOrEqual(3);
    expect(contrast(colors.outline, colors.surface)).toBeGreaterThanOrEqual(3);
  });
});

test('no type is under 14 pt', () => {
  expect(Math.min(...Object.values(typography).map(({ fontSize }) => fontSize))).toBe(14);
});
