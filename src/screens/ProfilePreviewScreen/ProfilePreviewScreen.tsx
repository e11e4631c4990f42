import { useTranslation } from 'react-i18next';

import { useProfile } from '../../api/profile';
import { useCurrentUser } from '../../auth';
import { Notice, Screen } from '../../components';
import { DietitianProfileView } from '../DietitianProfileScreen';

export function ProfilePreviewScreen() {
  const { t } = useTranslation();
  const { id } = useCurrentUser();
  const isPublished = useProfile().data?.published;
  const message = t(isPublished ? 'profile.preview.published' : 'profile.preview.unpublished');

  return (
    <Screen
      title={t('profile.preview.title')}
      footer={<Notice tone="info" icon="eye-outline" message={message} />}
      isScrollable={false}
    >
      <DietitianProfileView dietitianId={id} />
    </Screen>
  );
}
