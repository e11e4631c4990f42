import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, Button, Card, Field, Notice, Text } from '../../components';
import { Toggle } from '../../components/practice';
import { useIsOffline } from '../../hooks';
import { layout } from '../../theme';
import type { ChecklistItem } from './profileValues';
import type { ProfileEditor } from './useProfileEditor';

function Checklist({ items }: { items: ChecklistItem[] }) {
  const { t } = useTranslation();
  return (
    <View style={layout.stackTight}>
      <View style={layout.rowBetween}>
        <Text variant="label">{t('profile.publishing.checklist')}</Text>
        <Text variant="caption" color="textSecondary">
          {items.filter((item) => item.isComplete).length}/{items.length}
        </Text>
      </View>
      <View style={layout.wrap}>
        {items.map(({ field, isComplete }) => {
          const label = t(`profile.fields.${field}`);
          return (
            <View
              key={field}
              accessible
              aria-label={t(`profile.publishing.${isComplete ? 'complete' : 'missing'}`, { field: label })}
            >
              <Badge
                label={label}
                tone={isComplete ? 'primary' : 'warning'}
                icon={isComplete ? 'check-circle' : 'circle-outline'}
              />
            </View>
          );
        })}
      </View>
    </View>
  );
}

interface PublishCardProps {
  editor: ProfileEditor;
  showsHoursWarning: boolean;
}

export function PublishCard({ editor, showsHoursWarning }: PublishCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const { published } = editor.profile;
  const status = published ? 'published' : 'unpublished';
  const refusedLabels = editor.refusedFields.map((field) => t(`profile.fields.${field}`)).join(', ');

  return (
    <Card tone={published ? 'primary' : 'neutral'} style={layout.stack}>
      <View style={layout.row}>
        <View style={layout.fill}>
          <Text variant="bodyStrong">{t(`profile.publishing.${status}`)}</Text>
          <Text variant="caption" color="textSecondary">
            {t(`profile.publishing.${status}Hint`)}
          </Text>
        </View>
        <Toggle
          label={t('profile.publishing.toggle')}
          value={published}
          isDisabled={isOffline || editor.isBusy}
          onChange={editor.togglePublished}
        />
      </View>
      {refusedLabels ? (
        <Field scrollRequestId={editor.refusalCount}>
          <Notice message={t('profile.publishing.refused', { fields: refusedLabels })} />
        </Field>
      ) : null}
      {!published && <Checklist items={editor.checklist} />}
      {showsHoursWarning && (
        <>
          <Notice tone="warning" icon="clock-outline" message={t('profile.publishing.noHours')} />
          <Button
            variant="secondary"
            isCompact
            label={t('profile.publishing.addHours')}
            onPress={() => navigation.navigate('WorkingHours')}
          />
        </>
      )}
    </Card>
  );
}
