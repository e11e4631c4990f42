import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Program } from '../../api/programs';
import { Button, Notice } from '../../components';
import { layout } from '../../theme';
import type { ProgramEditorState } from './useProgramEditor';

const ASSIGN_LABELS = { draft: 'assign', assigned: 'changes', archived: 'restore' } as const;

export function EditorFooter({ editor, status }: { editor: ProgramEditorState; status: Program['status'] }) {
  const { t } = useTranslation();
  const { saveProgram, pendingStatus, hasChanges, saveError } = editor;

  return (
    <>
      <Notice message={saveError} />
      <View style={layout.columns}>
        {status === 'draft' && (
          <Button
            label={t('programs.save.draft')}
            variant="secondary"
            isLoading={pendingStatus === 'draft'}
            requiresNetwork
            onPress={() => saveProgram('draft')}
            style={layout.fill}
          />
        )}
        <Button
          label={t(`programs.save.${ASSIGN_LABELS[status]}`)}
          isLoading={pendingStatus === 'assigned'}
          isDisabled={status === 'assigned' && !hasChanges}
          requiresNetwork
          onPress={() => saveProgram('assigned')}
          style={layout.fill}
        />
      </View>
    </>
  );
}
