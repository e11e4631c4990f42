import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Schema } from '../../api';
import type { Profile } from '../../api/profile';
import { Button, IconButton, Notice, Screen, useSnackbar } from '../../components';
import { PhotoField } from '../../components/PhotoField';
import { OnboardingProgress } from '../../components/practice';
import { AboutFields } from './AboutFields';
import { LocationFields } from './LocationFields';
import { PublishCard } from './PublishCard';
import { SessionFields } from './SessionFields';
import { styles } from './styles';
import { useProfileEditor } from './useProfileEditor';

interface ProfileFormProps {
  title: string;
  profile: Profile;
  catalog: Schema<'CatalogRead'>;
  isOnboarding: boolean;
}

export function ProfileForm({ title, profile, catalog, isOnboarding }: ProfileFormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showMessage } = useSnackbar();
  const editor = useProfileEditor(profile);

  async function submitProfile() {
    if (!(await editor.saveChanges())) {
      return;
    }
    if (isOnboarding && navigation.isFocused()) {
      navigation.navigate('WorkingHours', { isOnboarding });
    } else {
      showMessage(t('profile.saved'));
    }
  }

  return (
    <Screen
      title={title}
      actions={<IconButton icon="eye-outline" label={t('profile.preview.open')} onPress={editor.openPreview} />}
      toolbar={isOnboarding && <OnboardingProgress step="profile" />}
      contentStyle={styles.content}
      footer={
        <>
          <Notice message={editor.form.submitError} />
          <Button
            label={t(isOnboarding ? 'common.continue' : 'common.save')}
            isLoading={editor.form.isSubmitting}
            requiresNetwork
            onPress={submitProfile}
          />
        </>
      }
    >
      {!isOnboarding && <PublishCard editor={editor} showsHoursWarning={!profile.hasWorkingHours} />}
      <PhotoField />
      <AboutFields editor={editor} specialties={catalog.specialties} />
      <LocationFields editor={editor} cities={catalog.cities} />
      <SessionFields editor={editor} />
      {isOnboarding && <PublishCard editor={editor} showsHoursWarning={false} />}
    </Screen>
  );
}
