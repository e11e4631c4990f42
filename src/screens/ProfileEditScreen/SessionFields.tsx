import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schema } from '../../api';
import { Card, Field, IconBubble, SectionHeader, Text, TextField } from '../../components';
import { Toggle } from '../../components/practice';
import { MODE_ICONS } from '../../constants/modes';
import { layout } from '../../theme';
import { toggleItem } from '../../utils/toggleItem';
import { styles } from './styles';
import type { ProfileEditor } from './useProfileEditor';

const MODE_FIELDS = {
  online: { priceField: 'priceOnline', otherFields: [] },
  in_person: { priceField: 'priceInPerson', otherFields: ['clinicAddress'] },
} as const;

interface ModeCardProps {
  editor: ProfileEditor;
  mode: Schema<'Mode'>;
  children?: ReactNode;
}

function ModeCard({ editor: { form, getFieldError }, mode, children }: ModeCardProps) {
  const { t } = useTranslation();
  const { priceField, otherFields } = MODE_FIELDS[mode];
  const isOffered = form.values.modes.includes(mode);
  // An invalid value blocks saving even when its mode is off, so it has to stay visible.
  const hasError = [priceField, ...otherFields].some((field) => getFieldError(field));

  return (
    <Card style={[layout.stack, styles.modeCard]}>
      <View style={layout.row}>
        <IconBubble name={MODE_ICONS[mode]} tone={isOffered ? 'primary' : undefined} />
        <View style={layout.fill}>
          <Text variant="bodyStrong">{t(`common.mode.${mode}`)}</Text>
          <Text variant="caption" color="textSecondary">
            {t(`profile.modeHints.${mode}`)}
          </Text>
        </View>
        <Toggle
          label={t(`common.mode.${mode}`)}
          value={isOffered}
          onChange={() => form.setValue('modes', toggleItem(form.values.modes, mode))}
        />
      </View>
      {(isOffered || hasError) && (
        <>
          <TextField
            label={t(`profile.fields.${priceField}`)}
            prefix="₺"
            keyboardType="decimal-pad"
            {...form.bindText(priceField)}
            error={getFieldError(priceField)}
          />
          {children}
        </>
      )}
    </Card>
  );
}

export function SessionFields({ editor }: { editor: ProfileEditor }) {
  const { t } = useTranslation();
  const { form, getFieldError } = editor;
  return (
    <>
      <SectionHeader title={t('profile.sections.sessions')} />
      <Field {...form.getFieldState('modes')} error={getFieldError('modes')}>
        <View style={layout.stack}>
          <ModeCard editor={editor} mode="online" />
          <ModeCard editor={editor} mode="in_person">
            <TextField
              label={t('profile.fields.clinicAddress')}
              hint={t('profile.addressHint')}
              multiline
              minHeight={76}
              autoComplete="street-address"
              {...form.bindText('clinicAddress')}
              error={getFieldError('clinicAddress')}
            />
          </ModeCard>
        </View>
      </Field>
    </>
  );
}
