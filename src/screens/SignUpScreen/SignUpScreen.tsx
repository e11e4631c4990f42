import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Checkbox, MedicalDisclaimer, Screen, SubmitButton, Text, TextField } from '../../components';
import type { StackParamList, ScreenProps } from '../../navigation';
import { RolePicker } from './RolePicker';
import { styles } from './styles';
import { useSignUpForm } from './useSignUpForm';

export function SignUpScreen({ navigation, route }: ScreenProps<'SignUp'>) {
  const { t } = useTranslation();
  const form = useSignUpForm(route.params.signUpToken);

  const renderReadButton = (params: StackParamList['LegalDocument']) => (
    <Button
      variant="text"
      label={t('auth.signUp.read')}
      accessibilityLabel={`${t('auth.signUp.read')}: ${t(`auth.legal.${params.document}`)}`}
      onPress={() => navigation.navigate('LegalDocument', params)}
    />
  );

  return (
    <Screen contentStyle={styles.content} footer={<SubmitButton form={form} label={t('auth.signUp.submit')} />}>
      <View style={styles.heading}>
        <Text variant="title" role="heading">
          {t('auth.signUp.title')}
        </Text>
        <Text color="textSecondary">{t('auth.signUp.subtitle')}</Text>
      </View>
      <RolePicker {...form.bindValue('role')} />
      <TextField
        label={t('auth.signUp.nameLabel')}
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
        returnKeyType="done"
        {...form.bindText('fullName')}
      />
      <View>
        <Checkbox
          label={t('auth.signUp.acceptTerms')}
          trailing={renderReadButton({ document: 'terms' })}
          {...form.bindValue('termsAccepted')}
        />
        <Checkbox
          label={t('auth.signUp.acknowledgeNotice')}
          trailing={renderReadButton({ document: 'privacy_notice' })}
          {...form.bindValue('noticeAcknowledged')}
        />
      </View>
      <MedicalDisclaimer />
    </Screen>
  );
}
