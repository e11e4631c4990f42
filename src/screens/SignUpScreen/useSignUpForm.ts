import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { api, hasErrorCode, type Schema } from '../../api';
import { useSession } from '../../auth';
import { createFullNameSchema } from '../../auth/fullName';
import { useSnackbar } from '../../components';
import { useForm, useUnsavedChangesGuard } from '../../hooks';
import { getLanguage } from '../../i18n';

const INITIAL_VALUES = {
  role: null as Schema<'Role'> | null,
  fullName: '',
  termsAccepted: false,
  noticeAcknowledged: false,
};

export function useSignUpForm(signUpToken: string) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { startSession } = useSession();
  const { showError } = useSnackbar();

  const form = useForm({
    initialValues: INITIAL_VALUES,
    schema: z.object({
      role: z.enum(['client', 'dietitian'], t('auth.signUp.roleRequired')),
      fullName: createFullNameSchema(),
      termsAccepted: z.literal(true, t('auth.signUp.termsRequired')),
      noticeAcknowledged: z.literal(true, t('auth.signUp.noticeRequired')),
    }),
    async onSubmit(values) {
      try {
        const session = await api.post('/users', { token: signUpToken, body: { ...values, locale: getLanguage() } });
        await startSession(session, 'signUp');
      } catch (error) {
        // `phone_taken` means that an earlier attempt created the account but its response was lost.
        if (!hasErrorCode(error, 'unauthenticated', 'phone_taken')) {
          throw error;
        }
        showError(t('auth.signUp.expired'));
        allowLeaving();
        navigation.goBack();
      }
    },
  });
  const allowLeaving: () => void = useUnsavedChangesGuard(form.dirty);

  return form;
}
