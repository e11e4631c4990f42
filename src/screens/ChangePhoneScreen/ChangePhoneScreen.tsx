import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { z } from 'zod';

import { useCurrentUser } from '../../auth';
import { ListGroup, ListRow, Notice, PhoneField, Screen, SubmitButton, useSnackbar } from '../../components';
import { useForm, useUnsavedChangesGuard } from '../../hooks';
import type { ScreenProps } from '../../navigation';
import { createPhoneSchema, formatPhone } from '../../utils';
import { useVerifiedPhoneChange } from './useVerifiedPhoneChange';

export function ChangePhoneScreen({ navigation }: ScreenProps<'ChangePhone'>) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const { showMessage } = useSnackbar();
  const { changePhone, isCurrentPhoneVerified } = useVerifiedPhoneChange();

  const form = useForm({
    initialValues: { phone: '' },
    schema: z.object({
      phone: createPhoneSchema().refine((phone) => phone !== user.phone, t('account.phone.unchanged')),
    }),
    async onSubmit({ phone }) {
      Keyboard.dismiss();
      if (await changePhone(phone)) {
        showMessage(t('account.phone.changed', { phone: formatPhone(phone) }));
        allowLeaving();
        if (navigation.isFocused()) {
          navigation.goBack();
        }
      }
    },
  });
  const allowLeaving = useUnsavedChangesGuard(form.dirty);

  return (
    <Screen title={t('account.phone.title')} footer={<SubmitButton form={form} label={t('common.continue')} />}>
      <PhoneField label={t('account.phone.label')} {...form.bindText('phone')} />
      <ListGroup>
        <ListRow
          icon={isCurrentPhoneVerified ? 'check' : 'numeric-1-circle-outline'}
          tone="primary"
          title={t('account.phone.currentStep')}
          subtitle={formatPhone(user.phone)}
        />
        <ListRow
          icon="numeric-2-circle-outline"
          tone={isCurrentPhoneVerified ? 'primary' : undefined}
          title={t('account.phone.newStep')}
          subtitle={t('account.phone.newStepHint')}
        />
      </ListGroup>
      <Notice tone="info" message={t('account.phone.otherSessions')} />
    </Screen>
  );
}
