import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useArchiveProgram, useDeleteProgram, type Program } from '../../api/programs';
import { BottomSheet, IconButton, ListGroup, ListRow, useConfirm, useSnackbar } from '../../components';
import { useIsOffline } from '../../hooks';
import type { ScreenProps } from '../../navigation';
import { useOpenStoredPdf } from '../../pdf';
import { formatDateTime } from '../../utils';
import { ClientPickerSheet } from './ClientPickerSheet';

interface ProgramMenuProps {
  program: Program;
  recordId: string;
  hasChanges: boolean;
  allowLeaving(): void;
}

export function ProgramMenu({ program, recordId, hasChanges, allowLeaving }: ProgramMenuProps) {
  const { t } = useTranslation();
  const navigation = useNavigation<ScreenProps<'ProgramEditor'>['navigation']>();
  const confirm = useConfirm();
  const { showMessage, showError } = useSnackbar();
  const isOffline = useIsOffline();
  const [openSheet, setOpenSheet] = useState<'menu' | 'clients'>();
  const archiveMutation = useArchiveProgram();
  const deleteMutation = useDeleteProgram();
  const { openStoredPdf, isOpening } = useOpenStoredPdf();
  const { id: programId, title, status, pdfExportedAt } = program;
  const saveFirstHint = hasChanges ? t('programs.actions.saveFirst') : undefined;
  const closeSheet = () => setOpenSheet(undefined);

  function confirmAction(action: 'archive' | 'delete') {
    closeSheet();
    return confirm({
      title: t(`programs.actions.${action}Title`),
      message: t(`programs.actions.${action}Message`),
      confirmLabel: t(`programs.actions.${action}`),
      isDestructive: true,
    });
  }

  async function archiveProgram() {
    if (await confirmAction('archive')) {
      archiveMutation.mutate(programId, {
        onSuccess: () => showMessage(t('programs.actions.archived')),
        onError: (error) => showError(error),
      });
    }
  }

  async function deleteDraft() {
    if (await confirmAction('delete')) {
      deleteMutation.mutate(programId, {
        onSuccess() {
          showMessage(t('programs.actions.deleted'));
          allowLeaving();
          if (navigation.isFocused()) {
            navigation.goBack();
          }
        },
        onError: (error) => showError(error),
      });
    }
  }

  return (
    <>
      <IconButton
        icon="dots-horizontal"
        label={t('programs.actions.open')}
        isLoading={archiveMutation.isPending || deleteMutation.isPending || isOpening}
        onPress={() => setOpenSheet('menu')}
      />
      <BottomSheet
        isVisible={openSheet === 'menu'}
        title={title}
        subtitle={isOffline ? t('common.offline.actionDisabled') : undefined}
        onDismiss={closeSheet}
      >
        <ListGroup>
          <ListRow
            icon="content-duplicate"
            title={t('programs.actions.duplicate')}
            subtitle={saveFirstHint ?? t('programs.actions.duplicateHint')}
            isDisabled={isOffline || hasChanges}
            onPress={() => setOpenSheet('clients')}
          />
          {pdfExportedAt && (
            <ListRow
              icon="file-document-outline"
              title={t('pdf.openStored')}
              subtitle={formatDateTime(pdfExportedAt)}
              isDisabled={isOffline}
              onPress={() => {
                closeSheet();
                openStoredPdf({ title, subject: { programId } });
              }}
            />
          )}
          {status === 'assigned' && (
            <ListRow
              icon="archive-outline"
              title={t('programs.actions.archive')}
              subtitle={saveFirstHint}
              isDisabled={isOffline || hasChanges}
              onPress={archiveProgram}
            />
          )}
          {status === 'draft' && (
            <ListRow
              icon="trash-can-outline"
              tone="danger"
              title={t('programs.actions.delete')}
              isDisabled={isOffline}
              onPress={deleteDraft}
            />
          )}
        </ListGroup>
      </BottomSheet>
      {openSheet === 'clients' && (
        <ClientPickerSheet
          currentRecord={{ id: recordId, client: program.client }}
          onSelect={(targetRecordId) => {
            closeSheet();
            navigation.replace('ProgramEditor', { recordId: targetRecordId, sourceProgramId: programId });
          }}
          onDismiss={closeSheet}
        />
      )}
    </>
  );
}
