import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useInvalidateQueries, useNow } from '../../api';
import type { LedgerEntry } from '../../api/ledger';
import { Fab, Screen, SegmentedControl } from '../../components';
import { toMonthKey } from '../../utils';
import { EntrySheet } from './EntrySheet';
import { ExportReportButton } from './ExportReportButton';
import { LedgerList } from './LedgerList';
import { MonthStepper } from './MonthStepper';
import { ReportView } from './ReportView';

const VIEWS = ['accounting', 'report'] as const;

export function FinanceScreen() {
  const { t } = useTranslation();
  const currentMonth = toMonthKey(useNow(60_000));
  // Null follows the current month, also when it changes while the tab stays mounted.
  const [selectedMonth, setSelectedMonth] = useState<string | null>(null);
  const month = selectedMonth ?? currentMonth;
  const selectMonth = (nextMonth: string) => setSelectedMonth(nextMonth === currentMonth ? null : nextMonth);
  const [view, setView] = useState<(typeof VIEWS)[number]>('accounting');
  const [openSheet, setOpenSheet] = useState<{ entry?: LedgerEntry } | null>(null);
  const invalidate = useInvalidateQueries();
  const addEntry = () => setOpenSheet({});
  const isAccounting = view === 'accounting';

  return (
    <Screen
      title={t('finance.title')}
      isScrollable={!isAccounting}
      onRefresh={() => invalidate('reports')}
      actions={!isAccounting && <ExportReportButton month={month} />}
      fab={isAccounting && <Fab label={t('finance.entry.add')} onPress={addEntry} requiresNetwork />}
      toolbar={
        <>
          <SegmentedControl
            options={VIEWS.map((value) => ({ value, label: t(`finance.views.${value}`) }))}
            value={view}
            onChange={setView}
          />
          <MonthStepper month={month} maximumMonth={currentMonth} onChange={selectMonth} />
        </>
      }
    >
      {isAccounting ? (
        <LedgerList key={month} month={month} onAdd={addEntry} onEdit={(entry) => setOpenSheet({ entry })} />
      ) : (
        <ReportView month={month} currentMonth={currentMonth} onSelectMonth={selectMonth} />
      )}
      {openSheet && (
        <EntrySheet entry={openSheet.entry} month={month} onSaved={selectMonth} onDismiss={() => setOpenSheet(null)} />
      )}
    </Screen>
  );
}
