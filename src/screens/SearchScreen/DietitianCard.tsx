import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schema } from '../../api';
import { Avatar, Badge, Card, Icon, Skeleton, Text, Touchable } from '../../components';
import { Rating } from '../../components/Rating';
import { layout, radius } from '../../theme';
import { formatMoney } from '../../utils';
import { formatLocation, selectOfferedMode } from '../../utils/dietitians';
import type { Filters } from './filters';
import { NextSlots } from './NextSlots';
import { styles } from './styles';

const AVATAR_SIZE = 60;
const MAX_TAG_COUNT = 2;
const NO_BREAK_SPACE = '\u00a0';

interface DietitianCardProps {
  dietitian: Schema<'DietitianSummary'>;
  /** Decide which price is shown, and which specialty comes first. */
  filters: Filters;
  onOpenProfile(dietitianId: string): void;
  onBookSlot(dietitianId: string, start: string): void;
}

export const DietitianCard = memo(function DietitianCardView({
  dietitian,
  filters,
  onOpenProfile,
  onBookSlot,
}: DietitianCardProps) {
  const { t } = useTranslation();
  const { id, fullName, modes, licenseVerified } = dietitian;
  const offer = selectOfferedMode(dietitian, filters.mode);
  const specialties = [...dietitian.specialties].sort(
    (first, second) => Number(second === filters.specialty) - Number(first === filters.specialty),
  );

  return (
    <Card style={styles.card}>
      <Touchable onPress={() => onOpenProfile(id)} style={layout.stack}>
        <View style={layout.columns}>
          <Avatar name={fullName} photoUrl={dietitian.photoUrl} size={AVATAR_SIZE} />
          <View style={styles.details}>
            <View style={styles.line}>
              <Text
                variant="bodyStrong"
                aria-label={licenseVerified ? `${fullName}, ${t('dietitian.licenseVerified')}` : fullName}
                style={styles.lineText}
              >
                {fullName}
                {licenseVerified && (
                  <>
                    {NO_BREAK_SPACE}
                    <Icon name="check-decagram" size={16} color="info" />
                  </>
                )}
              </Text>
              {offer && <Text variant="bodyStrong">{formatMoney(offer.price)}</Text>}
            </View>
            <View style={styles.line}>
              <Text variant="caption" color="textSecondary" style={styles.lineText}>
                {formatLocation(dietitian)}
              </Text>
              <Text variant="caption" color="textSecondary">
                {t('common.time.minutes', { count: dietitian.slotMinutes })}
              </Text>
            </View>
            <View style={styles.facts}>
              <Rating average={dietitian.ratingAvg} count={dietitian.ratingCount} />
              <Text variant="caption" color="textBody">
                {modes.length > 1 ? t('search.bothModes') : offer && t(`common.mode.${offer.mode}`)}
              </Text>
            </View>
          </View>
        </View>
        <View style={styles.tags}>
          {specialties.slice(0, MAX_TAG_COUNT).map((specialty) => (
            <Badge key={specialty} label={t(`specialties.${specialty}`)} />
          ))}
          {specialties.length > MAX_TAG_COUNT && <Badge label={`+${specialties.length - MAX_TAG_COUNT}`} />}
        </View>
      </Touchable>
      <NextSlots dietitian={dietitian} onPress={(start) => onBookSlot(id, start)} />
    </Card>
  );
});

export function DietitianCardSkeletons() {
  return [0, 1, 2].map((cardIndex) => (
    <Card key={cardIndex} style={styles.card}>
      <View style={layout.row}>
        <Skeleton width={AVATAR_SIZE} height={AVATAR_SIZE} borderRadius={radius.full} />
        <View style={[layout.fill, layout.stackTight]}>
          <Skeleton width="65%" height={16} />
          <Skeleton width="45%" height={12} />
          <Skeleton width="30%" height={12} />
        </View>
      </View>
      <Skeleton width="60%" height={24} />
      <View style={layout.rowTight}>
        {[0, 1, 2].map((slotIndex) => (
          <Skeleton key={slotIndex} height={46} borderRadius={radius.slot} />
        ))}
      </View>
    </Card>
  ));
}
