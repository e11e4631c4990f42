import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getServerNow } from '../api';
import type { Note } from '../api/notes';
import { getDraftStatus, getDraftText, type NoteDraft, type NoteDraftStatus } from '../offline/noteDraft';
import { layout, type Tone } from '../theme';
import { formatLongDay, formatTime } from '../utils';
import { Badge } from './Badge';
import { Card } from './Card';
import type { IconName } from './Icon';
import { Text } from './Text';

const MAX_LINE_COUNT = 8;

export const DRAFT_APPEARANCES: Record<NoteDraftStatus, { tone: Tone; icon: IconName }> = {
  unsaved: { tone: 'neutral', icon: 'pencil-outline' },
  queued: { tone: 'warning', icon: 'cloud-upload-outline' },
  refused: { tone: 'danger', icon: 'alert-circle-outline' },
};

export function formatNoteTime(createdAt: string): string {
  return `${formatLongDay(createdAt, getServerNow())} · ${formatTime(createdAt)}`;
}

export function NoteDraftBadge({ draft }: { draft: NoteDraft }) {
  const { t } = useTranslation();
  const status = getDraftStatus(draft);
  return status && <Badge label={t(`records.notes.status.${status}`)} {...DRAFT_APPEARANCES[status]} />;
}

export function NoteCard({ recordId, note }: { recordId: string; note: Note }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isEdited = Date.parse(note.updatedAt) > Date.parse(note.createdAt);

  return (
    <Card onPress={() => navigation.navigate('NoteEditor', { recordId, noteId: note.id })} style={layout.stackTight}>
      <Text variant="caption" color="textSecondary">
        {formatNoteTime(note.createdAt)}
        {isEdited && ` · ${t('records.notes.edited')}`}
      </Text>
      <Text color="textBody" numberOfLines={MAX_LINE_COUNT}>
        {note.body}
      </Text>
    </Card>
  );
}

interface NoteDraftCardProps {
  draft: NoteDraft;
  /** Replaces the date. */
  caption?: string;
  /** Called before the editor opens. */
  onOpen?(): void;
}

export function NoteDraftCard({ draft, caption = formatNoteTime(draft.createdAt), onOpen }: NoteDraftCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function openEditor() {
    onOpen?.();
    navigation.navigate('NoteEditor', { recordId: draft.recordId, noteId: draft.noteId });
  }

  return (
    <Card tone={draft.refusalReason ? 'danger' : 'neutral'} onPress={openEditor} style={layout.stackTight}>
      <View style={layout.wrap}>
        <NoteDraftBadge draft={draft} />
        <Text variant="caption" color="textSecondary">
          {caption}
        </Text>
      </View>
      <Text color="textBody" numberOfLines={MAX_LINE_COUNT}>
        {getDraftText(draft)}
      </Text>
      {draft.refusalReason && (
        <Text variant="caption" color="danger">
          {t(`records.notes.refusal.${draft.refusalReason}`)}
        </Text>
      )}
    </Card>
  );
}
