import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ProgramSummary } from '../../api/programs';
import { Avatar, Card, Icon, Text } from '../../components';
import { ProgramPhaseBadge } from '../../components/programs';
import { layout } from '../../theme';
import { formatDietitianName } from '../../utils';
import { findTodayIndex, formatProgramPeriod, getProgramPhase } from '../../utils/programs';
import { styles } from './styles';
import { TodayMeals } from './TodayMeals';

interface ProgramCardProps {
  summary: ProgramSummary;
  now: Date;
  onPress(): void;
}

export function ProgramCard({ summary, now, onPress }: ProgramCardProps) {
  const { t } = useTranslation();
  const { id, title, dietitian, dayCount } = summary;
  const todayIndex = findTodayIndex(summary, now);
  const isActive = todayIndex !== undefined;

  return (
    <Card tone={isActive ? 'primary' : 'neutral'} onPress={onPress} style={layout.stack}>
      <View style={layout.rowBetween}>
        <ProgramPhaseBadge phase={getProgramPhase(summary, now)} />
        {isActive && (
          <Text variant="label" color="primary">
            {t('programs.dayProgress', { number: todayIndex + 1, total: dayCount })}
          </Text>
        )}
      </View>
      <View>
        <Text variant="value">{title}</Text>
        <Text variant="caption" color="textSecondary">
          {formatProgramPeriod(summary)}
        </Text>
      </View>
      {isActive && (
        <>
          <View style={styles.progressTrack}>
            <View style={[styles.progressBar, { flex: (todayIndex + 1) / dayCount }]} />
          </View>
          <TodayMeals programId={id} dayIndex={todayIndex} now={now} />
        </>
      )}
      <View style={layout.rowTight}>
        <Avatar name={dietitian.fullName} photoUrl={dietitian.photoUrl} size={32} />
        <Text variant="label" color="textBody" numberOfLines={1} style={layout.fill}>
          {formatDietitianName(dietitian)}
        </Text>
        <Icon name="chevron-right" size={22} color="textSecondary" />
      </View>
    </Card>
  );
}
