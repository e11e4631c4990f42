import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Meal } from '../../api/programs';
import { Badge, Card, Text } from '../../components';
import { layout } from '../../theme';
import { styles } from './styles';

export function MealCard({ meal, isNext }: { meal: Meal; isNext: boolean }) {
  const { t } = useTranslation();
  return (
    <Card tone={isNext ? 'primary' : 'neutral'} style={styles.meal}>
      <View style={layout.rowBetween}>
        <Text variant="bodyStrong" style={layout.shrink}>
          {meal.name}
        </Text>
        <Badge
          label={isNext ? `${t('programs.nextMeal')} · ${meal.time}` : meal.time}
          icon="clock-outline"
          tone={isNext ? 'primary' : undefined}
        />
      </View>
      {meal.items ? (
        <Text color="textBody" selectable>
          {meal.items}
        </Text>
      ) : null}
    </Card>
  );
}
