import { useTranslation } from 'react-i18next';

import { useProfile, type Profile } from '../../api/profile';
import { Button, EmptyState, QueryView, Screen } from '../../components';
import { OnboardingProgress } from '../../components/practice';
import { usePublishing } from '../../hooks/usePublishing';
import { useOpenTab, type ScreenProps } from '../../navigation';
import { SetupSummary } from './SetupSummary';

function PublishStatus({ profile }: { profile: Profile }) {
  const { t } = useTranslation();
  if (profile.published) {
    const message = t(profile.hasWorkingHours ? 'profile.onboarding.liveHint' : 'profile.publishing.noHours');
    return <EmptyState icon="check-bold" title={t('profile.publishing.published')} message={message} />;
  }
  const isComplete = profile.missingFields.length === 0;
  const status = isComplete ? 'ready' : 'incomplete';
  return (
    <EmptyState
      icon={isComplete ? 'rocket-launch-outline' : 'clipboard-edit-outline'}
      tone={isComplete ? 'primary' : 'warning'}
      title={t(`profile.onboarding.${status}`)}
      message={t(`profile.onboarding.${status}Hint`)}
    />
  );
}

/** The last step of a new dietitian's setup. */
export function PublishScreen({ navigation, route }: ScreenProps<'Publish'>) {
  const { t } = useTranslation();
  const query = useProfile();
  const publishing = usePublishing();

  const openTab = useOpenTab();
  const openDashboard = () => openTab('Dashboard');
  const openStep = (name: 'ProfileEdit' | 'WorkingHours') => navigation.popTo(name, route.params);

  function renderFooter({ published, missingFields }: Profile) {
    if (published) {
      return <Button label={t('profile.onboarding.finish')} onPress={openDashboard} />;
    }
    return (
      <>
        {missingFields.length > 0 ? (
          <Button label={t('profile.onboarding.completeProfile')} onPress={() => openStep('ProfileEdit')} />
        ) : (
          <Button
            label={t('profile.onboarding.publish')}
            isLoading={publishing.isPending}
            requiresNetwork
            onPress={() => publishing.setPublished(true)}
          />
        )}
        <Button variant="text" label={t('profile.onboarding.later')} onPress={openDashboard} />
      </>
    );
  }

  return (
    <Screen
      title={t('profile.onboarding.publishTitle')}
      toolbar={route.params?.isOnboarding && <OnboardingProgress step="publish" />}
      footer={query.data && renderFooter(query.data)}
    >
      <QueryView query={query}>
        {(profile) => (
          <>
            <PublishStatus profile={profile} />
            <SetupSummary profile={profile} onOpenStep={openStep} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
