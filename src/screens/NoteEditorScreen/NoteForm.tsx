import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useRecord } from '../../api/records';
import { Button, IconButton, Input, Notice, Screen, Text } from '../../components';
import { formatNoteTime, NoteDraftBadge } from '../../components/NoteCard';
import type { NoteDraft } from '../../offline/noteDraft';
import { layout } from '../../theme';
import { styles } from './styles';
import { MAX_NOTE_LENGTH, useNoteEditor } from './useNoteEditor';

export function NoteForm({ initialDraft }: { initialDraft: NoteDraft }) {
  const { t } = useTranslation();
  const clientName = useRecord(initialDraft.recordId).data?.client.fullName;
  const editor = useNoteEditor(initialDraft);
  const { draft, error, isUnsent } = editor;

  return (
    <Screen
      title={clientName ?? t(initialDraft.base ? 'records.notes.editTitle' : 'records.notes.newTitle')}
      isScrollable={false}
      contentStyle={styles.content}
      actions={
        (isUnsent || draft.base) && (
          <IconButton
            icon="trash-can-outline"
            label={t(isUnsent ? 'records.notes.discard' : 'records.notes.delete')}
            color="danger"
            onPress={editor.removeText}
            isLoading={editor.isDeleting}
            requiresNetwork={!isUnsent}
          />
        )
      }
      footer={
        draft.refusalReason !== 'recordDeleted' && (
          <Button
            label={t(draft.refusalReason ? 'records.notes.keepAsNew' : 'common.save')}
            onPress={editor.saveNote}
            isLoading={editor.isSaving}
          />
        )
      }
    >
      <View style={[layout.rowBetween, styles.heading]}>
        <Text variant="label" style={layout.shrink}>
          {formatNoteTime(draft.createdAt)}
        </Text>
        <NoteDraftBadge draft={draft} />
      </View>
      <Notice message={draft.refusalReason && t(`records.notes.refusal.${draft.refusalReason}`)} />
      <Notice message={editor.hasStorageError ? t('records.notes.storageFailed') : null} />
      <Input
        aria-label={t('records.notes.label')}
        placeholder={t('records.notes.placeholder')}
        value={draft.body}
        onChangeText={editor.changeBody}
        autoFocus={initialDraft.body === ''}
        multiline
        style={[styles.input, Boolean(error) && styles.invalidInput]}
      />
      <View style={layout.rowBetween}>
        <Text
          variant="caption"
          color={error ? 'danger' : 'textSecondary'}
          role={error ? 'alert' : undefined}
          style={layout.shrink}
        >
          {error ?? t('records.notes.storedLocally')}
        </Text>
        <Text variant="small" color="textSecondary">
          {`${draft.body.length}/${MAX_NOTE_LENGTH}`}
        </Text>
      </View>
    </Screen>
  );
}
