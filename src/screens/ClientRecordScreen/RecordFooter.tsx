import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ClientRecord } from '../../api/records';
import { Button, Text, type ButtonProps } from '../../components';
import { useIsOffline } from '../../hooks';
import { layout } from '../../theme';
import { styles } from './styles';
import type { RecordTab } from './tabs';

interface RecordFooterProps {
  record: ClientRecord;
  tab: RecordTab;
  onAddMeasurement(): void;
}

export function RecordFooter({ record, tab, onAddMeasurement }: RecordFooterProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const params = { recordId: record.id };

  const followUpAction: ButtonProps = {
    label: t('records.appointments.bookFollowUp'),
    onPress: () => navigation.navigate('FollowUp', params),
    isDisabled: !record.canBookFollowUp,
    requiresNetwork: true,
  };
  const primaryActions: Record<RecordTab, ButtonProps> = {
    measurements: { label: t('records.measurements.add'), onPress: onAddMeasurement, requiresNetwork: true },
    notes: { label: t('records.notes.add'), onPress: () => navigation.navigate('NoteEditor', params) },
    programs: {
      label: t('records.newProgram'),
      onPress: () => navigation.navigate('ProgramEditor', params),
      requiresNetwork: true,
    },
    appointments: followUpAction,
  };
  const hasSecondaryAction = tab !== 'appointments' && record.canBookFollowUp && !isOffline;

  return (
    <>
      <View style={layout.columns}>
        {hasSecondaryAction && (
          <Button
            {...followUpAction}
            label={t('records.appointments.book')}
            accessibilityLabel={followUpAction.label}
            variant="secondary"
            style={styles.footerButton}
          />
        )}
        <Button {...primaryActions[tab]} style={styles.footerButton} />
      </View>
      {tab === 'appointments' && !record.canBookFollowUp && (
        <Text variant="small" color="textSecondary" align="center">
          {t('records.appointments.followUpUnavailable')}
        </Text>
      )}
    </>
  );
}
