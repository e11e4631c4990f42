import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useNotes, type Note } from '../../api/notes';
import { EmptyState, PagedList, Skeleton, SwipeToDelete } from '../../components';
import { DRAFT_APPEARANCES, NoteCard, NoteDraftCard } from '../../components/NoteCard';
import { useIsOffline } from '../../hooks';
import { useRemoveNote } from '../../hooks/useRemoveNote';
import { getDraftStatus, type NoteDraft } from '../../offline/noteDraft';
import { useUnsentDrafts } from '../../offline/useNoteDrafts';
import { tones, type Tone } from '../../theme';
import { styles } from './styles';
import type { RecordTabProps } from './tabs';

interface TimelineEntryProps {
  tone: Tone;
  onDelete(): void;
  isDeleteDisabled?: boolean;
  children: ReactNode;
}

function TimelineEntry({ tone, onDelete, isDeleteDisabled, children }: TimelineEntryProps) {
  return (
    <View style={styles.timelineEntry}>
      <View style={styles.timelineRail} />
      <View style={[styles.timelineDot, { backgroundColor: tones[tone].color }]} />
      <SwipeToDelete onDelete={onDelete} isDisabled={isDeleteDisabled}>
        {children}
      </SwipeToDelete>
    </View>
  );
}

export function NotesTab({ record, header }: RecordTabProps) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const notes = useNotes(record.id);
  const drafts = useUnsentDrafts().filter(({ recordId }) => recordId === record.id);
  const { deleteNote, discardDraft } = useRemoveNote(record.id);
  // A draft of a listed note replaces that note's row, and the other drafts precede the list.
  const unlistedDrafts = drafts.filter(({ noteId }) => !notes.data?.items.some(({ id }) => id === noteId));

  function renderDraft(draft: NoteDraft) {
    const { tone } = DRAFT_APPEARANCES[getDraftStatus(draft) ?? 'unsaved'];
    return (
      <TimelineEntry key={draft.id} tone={tone} onDelete={() => discardDraft(draft.id)}>
        <NoteDraftCard draft={draft} />
      </TimelineEntry>
    );
  }

  function renderNote(note: Note) {
    const draft = drafts.find(({ noteId }) => noteId === note.id);
    return draft ? (
      renderDraft(draft)
    ) : (
      <TimelineEntry tone="primary" onDelete={() => deleteNote(note.id)} isDeleteDisabled={isOffline}>
        <NoteCard recordId={record.id} note={note} />
      </TimelineEntry>
    );
  }

  return (
    <PagedList
      query={notes}
      keyExtractor={(note) => note.id}
      renderItem={({ item }) => renderNote(item)}
      contentContainerStyle={styles.joinedRows}
      skeleton={[96, 120].map((height) => (
        <Skeleton key={height} height={height} />
      ))}
      ListHeaderComponent={
        <>
          <View style={styles.listHeader}>{header}</View>
          {unlistedDrafts.map(renderDraft)}
        </>
      }
      emptyState={
        drafts.length > 0 ? (
          <View />
        ) : (
          <EmptyState
            icon="note-text-outline"
            title={t('records.notes.emptyTitle')}
            message={t('records.notes.emptyMessage')}
          />
        )
      }
    />
  );
}
