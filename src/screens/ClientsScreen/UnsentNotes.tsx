import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRecord } from '../../api/records';
import { BottomSheet, Card, Icon, Text } from '../../components';
import { NoteDraftCard } from '../../components/NoteCard';
import type { NoteDraft } from '../../offline/noteDraft';
import { useUnsentDrafts } from '../../offline/useNoteDrafts';
import { layout } from '../../theme';
import { styles } from './styles';

function ClientDraftCard({ draft, onOpen }: { draft: NoteDraft; onOpen(): void }) {
  const clientName = useRecord(draft.recordId).data?.client.fullName;
  return <NoteDraftCard draft={draft} caption={clientName} onOpen={onOpen} />;
}

/** Leads to every draft of the account, also one whose client record no longer exists. */
export function UnsentNotes() {
  const { t } = useTranslation();
  const drafts = useUnsentDrafts();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const tone = drafts.some((draft) => draft.refusalReason) ? 'danger' : 'warning';
  const label = t('records.notes.unsentCount', { count: drafts.length });
  const closeSheet = () => setIsSheetOpen(false);

  return (
    <>
      {drafts.length > 0 && (
        <Card
          tone={tone}
          accessibilityLabel={label}
          onPress={() => setIsSheetOpen(true)}
          style={[layout.row, styles.row]}
        >
          <Icon name="note-edit-outline" color={tone} />
          <Text variant="label" style={layout.fill}>
            {label}
          </Text>
          <Icon name="chevron-right" size={22} color="textSecondary" />
        </Card>
      )}
      <BottomSheet isVisible={isSheetOpen} title={t('records.notes.unsentTitle')} onDismiss={closeSheet}>
        {drafts.map((draft) => (
          <ClientDraftCard key={draft.id} draft={draft} onOpen={closeSheet} />
        ))}
        {drafts.length === 0 && <Text color="textSecondary">{t('records.notes.allSent')}</Text>}
      </BottomSheet>
    </>
  );
}
