import { i18n } from '../../src/i18n';
import { buildReportPdf } from '../../src/pdf/reportPdf';
import { readPageTexts } from './readPdf';

const MONTHS = ['2026-10', '2026-11', '2026-12', '2027-01', '2027-02', '2027-03'];
const STATUS_COUNTS = {
  completed: 29,
  confirmed: 18,
  pending: 5,
  cancelled_by_client: 4,
  declined: 3,
  no_show: 2,
  cancelled_by_dietitian: 1,
};

function createReport({ income, expense, ...overrides }) {
  const totals = { income, expense, net: income - expense };
  return {
    month: '2027-03',
    ...totals,
    months: MONTHS.map((month) => ({ month, ...totals })),
    statusCounts: Object.entries(STATUS_COUNTS).map(([status, count]) => ({ status, count })),
    noShowRate: 2 / 31,
    hasStoredPdf: false,
    ...overrides,
  };
}

beforeEach(() => i18n.changeLanguage('tr'));

test('one page holds the totals, the six months, the status counts and the no-show rate', async () => {
  const pages = readPageTexts(
    await buildReportPdf(createReport({ income: 2_480_050, expense: 745_000 }), 'Elif Aydın'),
  );

  expect(pages).toHaveLength(1);
  const text = pages[0].join('|');
  expect(text).toContain('Mart 2027 raporu|Dyt. Elif Aydın|Gelir|₺24.800,50|Gider|₺7.450|Net|₺17.350,50');
  expect(text).toContain('Eki|Kas|Ara|Oca|Şub|Mar');
  expect(text).toContain('Tamamlandı|29|Onaylandı|18|Bekliyor|5|Danışan iptali|4');
  expect(text).toContain('Gelmeme oranı: %6');
});

test('a month without entries or appointments shows zeros and a dash', async () => {
  const report = createReport({ income: 0, expense: 0, statusCounts: [], noShowRate: null });

  const [texts] = readPageTexts(await buildReportPdf(report, 'Elif Aydın'));

  expect(texts).toEqual(expect.arrayContaining(['₺0', 'Gelmeme oranı: –', 'Bu ay için randevu yok.']));
});
