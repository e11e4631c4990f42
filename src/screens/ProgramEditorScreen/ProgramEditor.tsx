import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getServerNow } from '../../api';
import { IconButton, MedicalDisclaimer, Screen, Touchable } from '../../components';
import { DayStrip, ProgramHeading, ProgramStatusBadge } from '../../components/programs';
import { useUnsavedChangesGuard } from '../../hooks';
import { buildProgramPdf, usePdfExport } from '../../pdf';
import { findTodayIndex } from '../../utils/programs';
import { ConflictSheet } from './ConflictSheet';
import { CopyActions } from './CopyActions';
import { DayEditor } from './DayEditor';
import { DetailsSheet } from './DetailsSheet';
import { EditorFooter } from './EditorFooter';
import { serializeDraft } from './programDraft';
import { ProgramMenu } from './ProgramMenu';
import type { EditorSubject } from './useProgramDraft';
import { useProgramEditor } from './useProgramEditor';

export function ProgramEditor({ clientName, ...subject }: EditorSubject & { clientName: string }) {
  const { t } = useTranslation();
  const editor = useProgramEditor(subject);
  const allowLeaving = useUnsavedChangesGuard(editor.hasChanges);
  const { exportPdf, isExporting } = usePdfExport();
  const [isEditingDetails, setIsEditingDetails] = useState(false);
  const { program, recordId } = subject;
  const { draft, dayIndex } = editor;
  const status = program?.status ?? 'draft';

  async function exportDraft() {
    // A stored PDF belongs to a program, and only the saved program carries the client's language.
    const savedProgram = program ?? (await editor.saveProgram('draft'));
    if (savedProgram) {
      exportPdf({
        title: draft.title,
        buildBytes: () => buildProgramPdf({ ...savedProgram, ...serializeDraft(draft) }),
        storeAs: { programId: savedProgram.id },
      });
    }
  }

  return (
    <Screen
      title={t('programs.title')}
      actions={
        <>
          <IconButton
            icon="file-pdf-box"
            label={t('pdf.export')}
            isLoading={isExporting}
            requiresNetwork={!program}
            onPress={exportDraft}
          />
          {program && (
            <ProgramMenu
              program={program}
              recordId={recordId}
              hasChanges={editor.hasChanges}
              allowLeaving={allowLeaving}
            />
          )}
        </>
      }
      footer={<EditorFooter editor={editor} status={status} />}
    >
      <Touchable
        aria-label={`${draft.title}, ${t(`programs.status.${status}`)}: ${t('programs.details.edit')}`}
        onPress={() => setIsEditingDetails(true)}
      >
        <ProgramHeading
          program={draft}
          personName={clientName}
          badge={<ProgramStatusBadge status={status} />}
          isEditable
        />
      </Touchable>
      <DayStrip
        startDate={draft.startDate}
        mealCounts={draft.days.map((meals) => meals.length)}
        selectedIndex={dayIndex}
        todayIndex={status === 'assigned' ? findTodayIndex(draft, getServerNow()) : undefined}
        onSelect={editor.selectDay}
      />
      <DayEditor key={dayIndex} editor={editor} />
      <CopyActions editor={editor} />
      <MedicalDisclaimer />
      {isEditingDetails && <DetailsSheet editor={editor} onDismiss={() => setIsEditingDetails(false)} />}
      <ConflictSheet editor={editor} />
    </Screen>
  );
}
