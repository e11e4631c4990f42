import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';
import { Divider } from 'react-native-paper';

import type { ClientRecord } from '../../api/records';
import { Card, Icon, StatTile, Text, Touchable, useSnackbar } from '../../components';
import { layout } from '../../theme';
import { formatNumber, formatPhone } from '../../utils';
import { EMPTY_VALUE } from './metrics';
import { styles } from './styles';

function PhoneRow({ phone }: { phone: string | null }) {
  const { t } = useTranslation();
  const { showError } = useSnackbar();

  if (!phone) {
    return (
      <View style={[layout.row, styles.summaryRow]}>
        <Icon name="phone-lock-outline" color="textSecondary" />
        <Text variant="caption" color="textSecondary" style={layout.fill}>
          {t('records.details.phoneHidden')}
        </Text>
      </View>
    );
  }
  return (
    <Touchable
      role="link"
      aria-label={t('records.details.call', { phone: formatPhone(phone) })}
      onPress={() => Linking.openURL(`tel:${phone}`).catch(() => showError(t('records.details.callFailed')))}
      style={[layout.row, styles.summaryRow]}
    >
      <Icon name="phone-outline" color="primary" />
      <Text variant="label" color="primary">
        {formatPhone(phone)}
      </Text>
    </Touchable>
  );
}

export function RecordSummary({ record: { age, heightCm, bmi, goal, phone } }: { record: ClientRecord }) {
  const { t } = useTranslation();
  return (
    <>
      <View style={layout.rowTight}>
        <StatTile label={t('records.details.age')} value={age === null ? EMPTY_VALUE : String(age)} />
        <View style={styles.wideTile}>
          <StatTile label={t('records.details.height')} value={heightCm === null ? EMPTY_VALUE : `${heightCm} cm`} />
        </View>
        <StatTile label={t('records.details.bmi')} value={bmi === null ? EMPTY_VALUE : formatNumber(bmi, 1)} />
      </View>
      <Card style={styles.summaryCard}>
        <View style={[layout.row, styles.summaryRow]}>
          <Icon name="bullseye-arrow" color="textSecondary" />
          <Text variant="bodySmall" color={goal ? 'textBody' : 'textSecondary'} style={layout.fill}>
            {goal ?? t('records.details.noGoal')}
          </Text>
        </View>
        <Divider bold />
        <PhoneRow phone={phone} />
      </Card>
    </>
  );
}
