import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useWorkingHoursPreview, type WeeklyHours } from '../../api/workingHours';
import { Button, Notice, Screen, SectionHeader, SubmitButton, Text } from '../../components';
import { ConflictsSheet, OnboardingProgress } from '../../components/practice';
import { CopyDaySheet } from './CopyDaySheet';
import { DayCard } from './DayCard';
import { ALL_WEEKDAYS, copyDay, SUGGESTED_RANGES } from './ranges';
import { SlotSettings } from './SlotSettings';
import { useWorkingHoursForm } from './useWorkingHoursForm';

interface WorkingHoursFormProps {
  savedHours: WeeklyHours;
  isOnboarding: boolean;
}

export function WorkingHoursForm({ savedHours, isOnboarding }: WorkingHoursFormProps) {
  const { t } = useTranslation();
  const { form, isSuggestion, conflicts, dismissConflicts } = useWorkingHoursForm(savedHours, isOnboarding);
  const { ranges } = form.values;
  const [expandedWeekday, setExpandedWeekday] = useState<number | null>(ranges[0]?.weekday ?? null);
  const [copiedWeekday, setCopiedWeekday] = useState<number | null>(null);

  const previewQuery = useWorkingHoursPreview(form.values);
  const isPreviewOutdated = previewQuery.isPlaceholderData && previewQuery.isPaused;
  const previews = isPreviewOutdated ? undefined : previewQuery.data?.ranges;
  const slotCount = previews?.flatMap((preview) => preview.slots).length;

  return (
    <Screen
      title={t('workingHours.title')}
      toolbar={isOnboarding && <OnboardingProgress step="hours" />}
      footer={<SubmitButton form={form} label={t(isOnboarding ? 'common.continue' : 'common.save')} />}
    >
      {isSuggestion && (
        <Text variant="bodySmall" color="textSecondary">
          {t('workingHours.suggestion')}
        </Text>
      )}
      <SlotSettings form={form} />
      <SectionHeader
        title={t('workingHours.week')}
        trailing={slotCount === undefined ? undefined : t('workingHours.slotCount', { count: slotCount })}
      />
      {previewQuery.isError && (
        <>
          <Notice tone="warning" message={t('workingHours.previewFailed')} />
          <Button variant="text" icon="refresh" label={t('common.retry')} onPress={previewQuery.refetch} />
        </>
      )}
      {ranges.length === 0 && (
        <>
          <Notice tone="warning" icon="clock-outline" message={t('workingHours.empty')} />
          <Button
            variant="tonal"
            isCompact
            label={t('workingHours.useSuggestion')}
            onPress={() => form.setValue('ranges', SUGGESTED_RANGES)}
          />
        </>
      )}
      {ALL_WEEKDAYS.map((weekday) => (
        <DayCard
          key={weekday}
          form={form}
          weekday={weekday}
          previews={previews ?? []}
          isSelected={weekday === expandedWeekday}
          onSelectedChange={(isSelected) => setExpandedWeekday(isSelected ? weekday : null)}
          onCopy={() => setCopiedWeekday(weekday)}
        />
      ))}
      {copiedWeekday !== null && (
        <CopyDaySheet
          sourceWeekday={copiedWeekday}
          onCopy={(targetWeekdays) => form.setValue('ranges', copyDay(ranges, copiedWeekday, targetWeekdays))}
          onDismiss={() => setCopiedWeekday(null)}
        />
      )}
      <ConflictsSheet title={t('workingHours.savedTitle')} appointments={conflicts} onDismiss={dismissConflicts} />
    </Screen>
  );
}
