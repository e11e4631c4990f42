import { useTranslation } from 'react-i18next';

import type { Schema } from '../../api';
import { SectionHeader, SelectField } from '../../components';
import type { ProfileEditor } from './useProfileEditor';

interface LocationFieldsProps {
  editor: ProfileEditor;
  cities: Schema<'CityRead'>[];
}

const toOption = (name: string) => ({ value: name, label: name });

export function LocationFields({ editor: { form, getFieldError }, cities }: LocationFieldsProps) {
  const { t } = useTranslation();
  const selectedCity = cities.find((city) => city.name === form.values.city);

  function selectCity(city: string) {
    if (city !== form.values.city) {
      void form.setValues({ ...form.values, city, district: '' });
    }
  }

  return (
    <>
      <SectionHeader title={t('profile.sections.location')} />
      <SelectField
        label={t('profile.fields.city')}
        options={cities.map((city) => toOption(city.name))}
        {...form.bindValue('city')}
        onChange={selectCity}
        error={getFieldError('city')}
      />
      <SelectField
        label={t('profile.fields.district')}
        placeholder={selectedCity ? undefined : t('profile.districtPlaceholder')}
        isDisabled={!selectedCity}
        options={selectedCity?.districts.map(toOption) ?? []}
        {...form.bindValue('district')}
        error={getFieldError('district')}
      />
    </>
  );
}
