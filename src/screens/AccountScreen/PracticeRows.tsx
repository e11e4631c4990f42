import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useProfile } from '../../api/profile';
import { ListGroup, ListRow, SectionHeader } from '../../components';

export function PracticeRows() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: profile } = useProfile();
  const lacksWorkingHours = profile?.hasWorkingHours === false;

  return (
    <>
      <SectionHeader title={t('account.sections.practice')} />
      <ListGroup>
        <ListRow
          icon="card-account-details-outline"
          tone={profile?.published === false ? 'warning' : 'primary'}
          title={t('account.practice.profile')}
          subtitle={profile && t(profile.published ? 'account.practice.published' : 'account.practice.unpublished')}
          onPress={() => navigation.navigate('ProfileEdit')}
        />
        <ListRow
          icon="clock-outline"
          tone={lacksWorkingHours ? 'warning' : 'primary'}
          title={t('account.practice.workingHours')}
          subtitle={lacksWorkingHours ? t('account.practice.noWorkingHours') : null}
          onPress={() => navigation.navigate('WorkingHours')}
        />
      </ListGroup>
    </>
  );
}
