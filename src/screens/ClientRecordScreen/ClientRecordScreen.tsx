import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { hasErrorCode } from '../../api';
import { useNotes } from '../../api/notes';
import { useRecord } from '../../api/records';
import { Button, QueryView, Screen, Skeleton } from '../../components';
import { useIsOffline } from '../../hooks';
import type { ScreenProps } from '../../navigation';
import { layout } from '../../theme';
import { RecordContent } from './RecordContent';

function RecordSkeleton() {
  return (
    <>
      <View style={layout.columns}>
        <Skeleton height={74} />
        <Skeleton height={74} />
        <Skeleton height={74} />
      </View>
      <Skeleton height={96} />
      <Skeleton height={46} />
      <Skeleton height={240} />
    </>
  );
}

export function ClientRecordScreen({ route, navigation }: ScreenProps<'ClientRecord'>) {
  const { recordId } = route.params;
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const record = useRecord(recordId);
  // Loaded with the record, so that the notes are cached for offline use before their tab is opened.
  useNotes(recordId);

  if (record.data && !hasErrorCode(record.error, 'not_found')) {
    return <RecordContent record={record.data} />;
  }
  return (
    <Screen
      title={t('records.title')}
      footer={
        isOffline && (
          <Button label={t('records.notes.add')} onPress={() => navigation.navigate('NoteEditor', { recordId })} />
        )
      }
    >
      <QueryView query={record} skeleton={<RecordSkeleton />}>
        {() => null}
      </QueryView>
    </Screen>
  );
}
