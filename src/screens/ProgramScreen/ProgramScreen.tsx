import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '../../api';
import { useProgram } from '../../api/programs';
import { EmptyState, IconButton, MedicalDisclaimer, QueryView, Screen } from '../../components';
import { ProgramSkeleton } from '../../components/programs';
import { useOpenTab, type ScreenProps } from '../../navigation';
import { buildProgramPdf, usePdfExport } from '../../pdf';
import { ProgramDays } from './ProgramDays';

export function ProgramScreen({ route }: ScreenProps<'Program'>) {
  const openTab = useOpenTab();
  const { t } = useTranslation();
  const query = useProgram(route.params.programId);
  const { exportPdf, isExporting } = usePdfExport();
  const isUnavailable = hasErrorCode(query.error, 'not_found');
  const program = isUnavailable ? undefined : query.data;

  return (
    <Screen
      title={t('programs.title')}
      onRefresh={query.refetch}
      footer={program && <MedicalDisclaimer />}
      actions={
        program && (
          <IconButton
            icon="file-pdf-box"
            label={t('pdf.export')}
            isLoading={isExporting}
            onPress={() => exportPdf({ title: program.title, buildBytes: () => buildProgramPdf(program) })}
          />
        )
      }
    >
      {isUnavailable ? (
        <EmptyState
          icon="archive-outline"
          tone="neutral"
          title={t('programs.view.unavailableTitle')}
          message={t('programs.view.unavailableMessage')}
          action={{
            label: t('programs.view.unavailableAction'),
            variant: 'secondary',
            onPress: () => openTab('Programs'),
          }}
        />
      ) : (
        <QueryView query={query} skeleton={<ProgramSkeleton />}>
          {(data) => <ProgramDays key={data.id} program={data} />}
        </QueryView>
      )}
    </Screen>
  );
}
