import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { z } from 'zod';

import { requestCode } from '../../api/auth';
import { useSession } from '../../auth';
import { Logo, Notice, PhoneField, Screen, SubmitButton, Text } from '../../components';
import { useForm } from '../../hooks';
import type { ScreenProps } from '../../navigation';
import { createPhoneSchema } from '../../utils';
import { LegalLinks } from './LegalLinks';
import { styles } from './styles';

const MAX_LOGO_SIZE = 224;
const MIN_LOGO_SIZE = 96;
const HEIGHT_WITHOUT_LOGO = 560;

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>) {
  const { t } = useTranslation();
  const { origin } = useSession();
  const availableHeight = useWindowDimensions().height - HEIGHT_WITHOUT_LOGO;
  const form = useForm({
    initialValues: { phone: '' },
    schema: z.object({ phone: createPhoneSchema() }),
    async onSubmit({ phone }) {
      const resendAt = await requestCode({ phone, action: 'sign_in' });
      navigation.navigate('Code', { phone, resendAt });
    },
  });

  return (
    <Screen
      header={null}
      footer={
        <>
          <SubmitButton form={form} label={form.submitError ? t('common.retry') : t('auth.welcome.sendCode')} />
          <LegalLinks />
        </>
      }
    >
      <View style={styles.logo}>
        <Logo size={Math.max(MIN_LOGO_SIZE, Math.min(MAX_LOGO_SIZE, availableHeight))} />
      </View>
      <View style={styles.introduction}>
        <Text variant="hero" role="heading">
          {t('common.appName')}
        </Text>
        <Text color="textSecondary">{t('auth.welcome.tagline')}</Text>
      </View>
      {origin === 'expiry' && <Notice tone="info" message={t('errors.unauthenticated')} />}
      <PhoneField
        label={t('auth.welcome.phoneLabel')}
        hint={t('auth.welcome.phoneHint')}
        onSubmitEditing={form.submit}
        {...form.bindText('phone')}
      />
    </Screen>
  );
}
