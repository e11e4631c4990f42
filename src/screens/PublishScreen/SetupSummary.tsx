import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Profile } from '../../api/profile';
import { ListGroup, ListRow } from '../../components';

interface SetupSummaryProps {
  profile: Profile;
  onOpenStep(name: 'ProfileEdit' | 'WorkingHours'): void;
}

export function SetupSummary({ profile, onOpenStep }: SetupSummaryProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const missingLabels = profile.missingFields.map((field) => t(`profile.fields.${field}`)).join(', ');

  const getStepProps = (isComplete: boolean, warning: string) =>
    isComplete
      ? ({ icon: 'check', tone: 'primary', subtitle: t('profile.onboarding.stepComplete') } as const)
      : ({ icon: 'exclamation-thick', tone: 'warning', subtitle: warning } as const);

  return (
    <ListGroup>
      <ListRow
        title={t('profile.onboarding.profileStep')}
        {...getStepProps(!missingLabels, t('profile.onboarding.missingFields', { fields: missingLabels }))}
        onPress={() => onOpenStep('ProfileEdit')}
      />
      <ListRow
        title={t('workingHours.title')}
        {...getStepProps(profile.hasWorkingHours, t('workingHours.empty'))}
        onPress={() => onOpenStep('WorkingHours')}
      />
      <ListRow
        icon="eye-outline"
        title={t('profile.preview.open')}
        onPress={() => navigation.navigate('ProfilePreview')}
      />
    </ListGroup>
  );
}
