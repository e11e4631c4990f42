import { i18n } from '../../src/i18n';
import { createPdfFileName } from '../../src/pdf/fileName';
import { CONTENT_RIGHT } from '../../src/pdf/PageCanvas';
import { buildProgramPdf } from '../../src/pdf/programPdf';
import { BREAKFAST, createProgram, LUNCH } from '../support/programs';
import { readPageTexts, readPdf } from './readPdf';

const TURKISH_TEXT = 'İıŞşĞğ ₺';

const buildWithItems = (items, overrides = {}) =>
  buildProgramPdf(createProgram({ mealsByDay: [[{ ...BREAKFAST, items }]], ...overrides }));

test('Turkish letters and the lira sign are extracted unchanged, in both weights', async () => {
  const [texts] = readPageTexts(await buildWithItems(TURKISH_TEXT, { title: TURKISH_TEXT }));

  expect(texts.filter((text) => text === TURKISH_TEXT)).toHaveLength(2);
});

test('each Turkish letter and the lira sign is visible on the rasterized page, in both weights', async () => {
  const characters = [...TURKISH_TEXT.replace(' ', '')];
  const meals = characters.map((character) => ({ name: character, time: '08:00', items: character }));

  const [runs] = readPdf(await buildProgramPdf(createProgram({ mealsByDay: [meals] })), { rasterize: true });

  const visibleRuns = runs.filter(({ text, darkPixelCount }) => characters.includes(text) && darkPixelCount > 5);
  expect(visibleRuns.map(({ text }) => text)).toEqual(characters.flatMap((character) => [character, character]));
});

test.each([
  ['an emoji', '1 elma 🍎', '1 elma \uFFFD'],
  ['a lone surrogate', 'su \uD83C', 'su \uFFFD'],
  ['a letter with an unsupported accent', 'Phở', 'Pho'],
  ['decomposed letters', 'yog\u0306urt', 'yoğurt'],
  ['a tab and a zero-width space', '1\tel\u200Bma', '1 elma'],
  ['symbols and fractions', '≈150 g → 1⅓ kase', '~150 g -> 1⅓ kase'],
  ['PDF syntax', '(a) \\ ) Tj ET', '(a) \\ ) Tj ET'],
])('items with %s are exported', async (_description, items, expectedText) => {
  expect(readPageTexts(await buildWithItems(items))[0]).toContain(expectedText);
});

test('a word longer than a line is split inside the margins, and loses no character', async () => {
  const runs = readPdf(await buildWithItems('W'.repeat(1000), { title: 'M'.repeat(100) })).flat();

  expect(runs.filter(({ x, width }) => x + width > CONTENT_RIGHT + 1)).toEqual([]);
  expect(
    runs
      .map(({ text }) => text)
      .filter((text) => text.startsWith('WW'))
      .join(''),
  ).toBe('W'.repeat(1000));
});

test('a meal taller than a page continues under a repeated heading', async () => {
  const lines = Array.from({ length: 60 }, (_, index) => `line ${index}`);

  const pages = readPageTexts(await buildWithItems(lines.join('\n')));

  expect(pages[1]).toContain('Day 1 (continued)');
  expect(pages.flat().filter((text) => text.startsWith('line '))).toEqual(lines);
});

test("the document is in the client's language, not the app's", async () => {
  await i18n.changeLanguage('en');

  const [texts] = readPageTexts(await buildWithItems('1 yumurta', { clientLocale: 'tr' }));

  expect(texts).toEqual(expect.arrayContaining(['1. gün', '1 Mart Pazartesi', 'Dyt. Elif Aydın']));
});

describe('a 90-day program with 6 meals a day', () => {
  let pages;

  beforeAll(async () => {
    const meals = [BREAKFAST, LUNCH, BREAKFAST, LUNCH, BREAKFAST, LUNCH];
    pages = readPageTexts(await buildProgramPdf(createProgram({ mealsByDay: Array(90).fill(meals) })));
  });

  test('lists every day once, in order', () => {
    const expectedHeadings = Array.from({ length: 90 }, (_, index) => `Day ${index + 1}`);

    expect(pages.flat().filter((text) => text.startsWith('Day '))).toEqual(expectedHeadings);
  });

  test('ends every page with the disclaimer and the page number', () => {
    const disclaimer = i18n.t('common.medicalDisclaimer', { lng: 'en' });

    expect(pages.map((texts) => texts.slice(-2))).toEqual(
      pages.map((_, index) => [disclaimer, `${index + 1} / ${pages.length}`]),
    );
  });
});

test.each([
  ['Mart programı', 'Mart programı.pdf'],
  ['..gizli\nplan', 'gizli plan.pdf'],
  ['...', 'Kivam.pdf'],
  ['🍎'.repeat(100), `${'🍎'.repeat(60)}.pdf`],
])('the title %j gives the file name %j', (title, expectedName) => {
  expect(createPdfFileName(title)).toBe(expectedName);
});
