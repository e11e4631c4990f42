import { useTranslation } from 'react-i18next';

import { useProgram } from '../../api/programs';
import { useRecord } from '../../api/records';
import { QueryView, Screen } from '../../components';
import { ProgramSkeleton } from '../../components/programs';
import type { ScreenProps } from '../../navigation';
import { ProgramEditor } from './ProgramEditor';

export function ProgramEditorScreen({ route }: ScreenProps<'ProgramEditor'>) {
  const { recordId, programId, sourceProgramId } = route.params;
  const { t } = useTranslation();
  const recordQuery = useRecord(recordId);
  const programQuery = useProgram(programId ?? sourceProgramId);
  const isProgramMissing = Boolean(programId ?? sourceProgramId) && !programQuery.data;
  const program = programId ? programQuery.data : undefined;
  const client = program?.client ?? recordQuery.data?.client;

  if (isProgramMissing || !client) {
    return (
      <Screen title={t('programs.title')}>
        <QueryView<unknown> query={isProgramMissing ? programQuery : recordQuery} skeleton={<ProgramSkeleton />}>
          {() => null}
        </QueryView>
      </Screen>
    );
  }
  return (
    <ProgramEditor
      recordId={recordId}
      clientName={client.fullName}
      program={program}
      source={programId ? undefined : programQuery.data}
    />
  );
}
