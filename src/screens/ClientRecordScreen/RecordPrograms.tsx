import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useProgramList } from '../../api/programs';
import { Button, Card, EmptyState, MedicalDisclaimer, QueryView, Text } from '../../components';
import { PROGRAM_STATUS_TONES, ProgramStatusBadge } from '../../components/programs';
import { layout } from '../../theme';
import { formatProgramPeriod } from '../../utils/programs';

export function RecordPrograms({ recordId }: { recordId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const programs = useProgramList(recordId);

  return (
    <QueryView query={programs}>
      {({ items }) =>
        items.length === 0 ? (
          <EmptyState
            icon="food-apple-outline"
            title={t('programs.record.emptyTitle')}
            message={t('programs.record.emptyMessage')}
          />
        ) : (
          <>
            {items.map((program) => (
              <Card
                key={program.id}
                stripeTone={PROGRAM_STATUS_TONES[program.status]}
                onPress={() => navigation.navigate('ProgramEditor', { recordId, programId: program.id })}
                style={layout.row}
              >
                <View style={layout.fill}>
                  <Text variant="bodyStrong" numberOfLines={2}>
                    {program.title}
                  </Text>
                  <Text variant="caption" color="textSecondary">
                    {formatProgramPeriod(program)}
                  </Text>
                </View>
                <ProgramStatusBadge status={program.status} />
              </Card>
            ))}
            {programs.hasNextPage && (
              <Button
                label={t('programs.showMore')}
                variant="text"
                isLoading={programs.isFetchingNextPage}
                requiresNetwork
                onPress={programs.fetchNextPage}
              />
            )}
            <MedicalDisclaimer />
          </>
        )
      }
    </QueryView>
  );
}
