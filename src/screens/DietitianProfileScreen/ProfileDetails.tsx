import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schema } from '../../api';
import { Avatar, Badge, SectionHeader, Skeleton, StatTile, Text } from '../../components';
import { Rating } from '../../components/Rating';
import { MODE_ICONS } from '../../constants/modes';
import { layout, radius } from '../../theme';
import { formatDietitianName, formatMoney } from '../../utils';
import { formatLocation, listOfferedModes } from '../../utils/dietitians';
import { RatingSummary } from './RatingSummary';
import { styles } from './styles';

const AVATAR_SIZE = 104;

export function ProfileDetails({ dietitian }: { dietitian: Schema<'DietitianRead'> }) {
  const { t } = useTranslation();

  return (
    <View style={layout.stack}>
      <View style={styles.identity}>
        <Avatar name={dietitian.fullName} photoUrl={dietitian.photoUrl} size={AVATAR_SIZE} />
        <View>
          <Text variant="value" role="heading" align="center" style={styles.name}>
            {formatDietitianName(dietitian)}
          </Text>
          <Text variant="bodySmall" color="textSecondary" align="center">
            {formatLocation(dietitian)}
          </Text>
        </View>
        <View style={[layout.wrap, layout.center]}>
          <Rating average={dietitian.ratingAvg} count={dietitian.ratingCount} />
          {dietitian.licenseVerified && (
            <Badge tone="info" icon="check-decagram" label={t('dietitian.licenseVerified')} />
          )}
        </View>
      </View>

      <View style={layout.columns}>
        {listOfferedModes(dietitian).map(({ mode, price }) => (
          <StatTile key={mode} icon={MODE_ICONS[mode]} label={t(`common.mode.${mode}`)} value={formatMoney(price)} />
        ))}
      </View>
      <Text variant="caption" color="textSecondary">
        {t('dietitian.sessionLength', { count: dietitian.slotMinutes })}
        {dietitian.modes.includes('in_person') && ` ${t('dietitian.addressHint')}`}
      </Text>

      <SectionHeader title={t('dietitian.about')} />
      <Text color="textBody">{dietitian.bio}</Text>
      <View style={layout.wrap}>
        {dietitian.specialties.map((specialty) => (
          <Badge key={specialty} label={t(`specialties.${specialty}`)} />
        ))}
      </View>

      <SectionHeader title={t('dietitian.reviews.title')} />
      {dietitian.ratingCount > 0 && <RatingSummary dietitian={dietitian} />}
    </View>
  );
}

export function ProfileDetailsSkeleton() {
  return (
    <>
      <View style={styles.identity}>
        <Skeleton width={AVATAR_SIZE} height={AVATAR_SIZE} borderRadius={radius.full} />
        <Skeleton width="55%" height={26} />
        <Skeleton width="35%" height={16} />
      </View>
      <View style={layout.columns}>
        <Skeleton height={112} />
        <Skeleton height={112} />
      </View>
      <Skeleton width="30%" height={22} />
      <Skeleton height={96} />
    </>
  );
}
