import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Program } from '../../api/programs';
import { Button, Notice, Text } from '../../components';
import { useIsOffline } from '../../hooks';
import { layout } from '../../theme';
import { styles } from './styles';
import type { ProgramEditorState } from './useProgramEditor';

const ASSIGN_LABELS = { draft: 'assign', assigned: 'changes', archived: 'restore' } as const;

export function EditorFooter({ editor, status }: { editor: ProgramEditorState; status: Program['status'] }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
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
            isDisabled={isOffline}
            onPress={() => saveProgram('draft')}
            style={styles.footerButton}
          />
        )}
        <Button
          label={t(`programs.save.${ASSIGN_LABELS[status]}`)}
          isLoading={pendingStatus === 'assigned'}
          isDisabled={isOffline || (status === 'assigned' && !hasChanges)}
          onPress={() => saveProgram('assigned')}
          style={styles.footerButton}
        />
      </View>
      {isOffline && (
        <Text variant="small" color="textSecondary" align="center">
          {t('common.offline.actionDisabled')}
        </Text>
      )}
    </>
  );
}
