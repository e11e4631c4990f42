import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useUpdateAccount } from '../../api/account';
import { createFullNameSchema, useCurrentUser } from '../../auth';
import { Screen, SubmitButton, TextField, useSnackbar } from '../../components';
import { PhotoField } from '../../components/PhotoField';
import { useForm, useUnsavedChangesGuard } from '../../hooks';
import type { ScreenProps } from '../../navigation';

export function EditAccountScreen({ navigation }: ScreenProps<'EditAccount'>) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const { showMessage } = useSnackbar();
  const mutation = useUpdateAccount();

  const form = useForm({
    initialValues: { fullName: user.fullName },
    schema: z.object({ fullName: createFullNameSchema() }),
    async onSubmit({ fullName }) {
      if (fullName !== user.fullName) {
        await mutation.mutateAsync({ fullName });
        showMessage(t('account.edit.saved'));
      }
      allowLeaving();
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    },
  });
  const allowLeaving = useUnsavedChangesGuard(form.dirty);

  return (
    <Screen title={t('account.edit.title')} footer={<SubmitButton form={form} label={t('common.save')} />}>
      <PhotoField />
      <TextField
        label={t('auth.signUp.nameLabel')}
        hint={t(`account.edit.hints.${user.role}`)}
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={form.submit}
        {...form.bindText('fullName')}
      />
    </Screen>
  );
}
