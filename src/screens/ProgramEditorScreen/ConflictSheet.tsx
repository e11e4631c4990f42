import { useTranslation } from 'react-i18next';

import { BottomSheet, Button, Text } from '../../components';
import type { ProgramEditorState } from './useProgramEditor';

export function ConflictSheet({ editor }: { editor: ProgramEditorState }) {
  const { t } = useTranslation();
  const { conflict, dismissConflict, saveProgram, loadProgram } = editor;
  if (!conflict) {
    return null;
  }
  const { latest, status } = conflict;

  return (
    <BottomSheet
      title={t('programs.conflict.title')}
      onDismiss={dismissConflict}
      footer={
        <>
          <Button
            label={t(status === 'draft' ? 'programs.conflict.overwriteDraft' : 'programs.conflict.overwriteAssigned')}
            requiresNetwork
            onPress={() => {
              dismissConflict();
              void saveProgram(status, latest.updatedAt);
            }}
          />
          <Button
            label={t('programs.conflict.reload')}
            variant="danger"
            onPress={() => {
              dismissConflict();
              loadProgram(latest);
            }}
          />
        </>
      }
    >
      <Text color="textBody">{t('programs.conflict.message')}</Text>
    </BottomSheet>
  );
}
