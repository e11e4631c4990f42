import { useTranslation } from 'react-i18next';

import { useNow } from '../../api';
import { usePrefetchPrograms, useProgramList } from '../../api/programs';
import { EmptyState, MedicalDisclaimer, PagedList, Screen, Skeleton } from '../../components';
import { InboxButton } from '../../components/InboxButton';
import { useRefetchOnFocus } from '../../hooks';
import { useOpenTab, type ScreenProps } from '../../navigation';
import { getProgramPhase } from '../../utils/programs';
import { ProgramCard } from './ProgramCard';

const PHASE_ORDER = ['active', 'upcoming', 'ended'];

export function ProgramsScreen({ navigation }: ScreenProps<'Programs'>) {
  const openTab = useOpenTab();
  const { t } = useTranslation();
  const now = useNow();
  const programs = useProgramList();
  usePrefetchPrograms(programs);
  useRefetchOnFocus(programs.refetch);

  const items = programs.data?.items ?? [];
  const itemsByPhase = PHASE_ORDER.flatMap((phase) => items.filter((item) => getProgramPhase(item, now) === phase));

  return (
    <Screen title={t('common.tabs.Programs')} actions={<InboxButton />} isScrollable={false}>
      <PagedList
        query={programs.data ? { ...programs, data: { items: itemsByPhase } } : programs}
        keyExtractor={(program) => program.id}
        renderItem={({ item }) => (
          <ProgramCard
            summary={item}
            now={now}
            onPress={() => navigation.navigate('Program', { programId: item.id })}
          />
        )}
        skeleton={
          <>
            <Skeleton height={300} />
            <Skeleton height={120} />
          </>
        }
        ListFooterComponent={items.length > 0 ? <MedicalDisclaimer /> : null}
        emptyState={
          <EmptyState
            icon="food-apple-outline"
            title={t('programs.list.emptyTitle')}
            message={t('programs.list.emptyMessage')}
            action={{ label: t('programs.list.emptyAction'), onPress: () => openTab('Search') }}
          />
        }
      />
    </Screen>
  );
}
