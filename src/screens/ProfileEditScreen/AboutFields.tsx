import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schema } from '../../api';
import { Chip, Field, TextField } from '../../components';
import { layout } from '../../theme';
import { toggleItem } from '../../utils/toggleItem';
import { MAX_BIO_LENGTH } from './profileValues';
import { styles } from './styles';
import type { ProfileEditor } from './useProfileEditor';

interface AboutFieldsProps {
  editor: ProfileEditor;
  specialties: Schema<'Specialty'>[];
}

export function AboutFields({ editor: { form, profile, getFieldError }, specialties }: AboutFieldsProps) {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        label={t('profile.fields.fullName')}
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
        {...form.bindText('fullName')}
      />
      <TextField
        label={t('profile.fields.bio')}
        placeholder={t('profile.bioPlaceholder')}
        multiline
        minHeight={120}
        characterLimit={MAX_BIO_LENGTH}
        {...form.bindText('bio')}
        error={getFieldError('bio')}
      />
      <Field
        label={t('profile.fields.specialties')}
        {...form.getFieldState('specialties')}
        error={getFieldError('specialties')}
      >
        <View style={[layout.wrap, styles.chips]}>
          {specialties.map((specialty) => {
            const isSelected = form.values.specialties.includes(specialty);
            return (
              <Chip
                key={specialty}
                role="checkbox"
                label={t(`specialties.${specialty}`)}
                isSelected={isSelected}
                onPress={() => form.setValue('specialties', toggleItem(form.values.specialties, specialty))}
              />
            );
          })}
        </View>
      </Field>
      <TextField
        label={t('profile.fields.licenseNo')}
        hint={t(profile.licenseVerified ? 'profile.licenseVerifiedHint' : 'profile.licenseHint')}
        autoCapitalize="characters"
        autoCorrect={false}
        {...form.bindText('licenseNo')}
        error={getFieldError('licenseNo')}
      />
    </>
  );
}
