import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { RangePreview, WeeklyHours, WorkingRange } from '../../api/workingHours';
import { Button, Card, Icon, Text, Touchable } from '../../components';
import { Toggle } from '../../components/practice';
import type { Form } from '../../hooks';
import { layout } from '../../theme';
import { formatWeekday } from '../../utils';
import { RangeEditor } from './RangeEditor';
import { addRange, closeDay, findPreview, formatRange, MAX_RANGES_PER_DAY } from './ranges';
import { styles } from './styles';

interface DayCardProps {
  form: Form<WeeklyHours>;
  weekday: number;
  previews: RangePreview[];
  /** A day with an invalid range is expanded even when it is not selected. */
  isSelected: boolean;
  onSelectedChange(isSelected: boolean): void;
  onCopy(): void;
}

export function DayCard({ form, weekday, previews, isSelected, onSelectedChange, onCopy }: DayCardProps) {
  const { t } = useTranslation();
  const { ranges } = form.values;
  const entries = ranges
    .map((range, index) => ({ range, preview: findPreview(previews, range), ...form.getFieldState(`ranges.${index}`) }))
    .filter(({ range }) => range.weekday === weekday);
  const isOpen = entries.length > 0;
  const isExpanded = isOpen && (isSelected || entries.some(({ preview, error }) => preview?.error ?? error));
  const dayName = formatWeekday(weekday);
  const summary = isOpen ? entries.map(({ range }) => formatRange(range)).join(', ') : t('workingHours.closed');

  function setRanges(nextRanges: WorkingRange[]) {
    form.setValue('ranges', nextRanges);
    onSelectedChange(true);
  }

  return (
    <Card style={[styles.card, styles.dayCard]}>
      <View style={layout.row}>
        <Toggle
          label={dayName}
          value={isOpen}
          onChange={() => setRanges(isOpen ? closeDay(ranges, weekday) : addRange(ranges, weekday))}
        />
        <Touchable
          aria-label={`${dayName}, ${summary}`}
          aria-expanded={isExpanded}
          onPress={() => (isOpen ? onSelectedChange(!isExpanded) : setRanges(addRange(ranges, weekday)))}
          style={[layout.rowTight, layout.fill, styles.dayHeader]}
        >
          <View style={layout.fill}>
            <Text variant="bodyStrong" color={isOpen ? 'text' : 'textSecondary'}>
              {dayName}
            </Text>
            <Text variant="caption" color="textSecondary">
              {summary}
            </Text>
          </View>
          {isOpen && <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={22} color="textSecondary" />}
        </Touchable>
      </View>
      {isExpanded && (
        <>
          {entries.map((entry, index) => (
            <RangeEditor
              key={index}
              {...entry}
              onChange={(nextRange) => setRanges(ranges.map((range) => (range === entry.range ? nextRange : range)))}
              onRemove={() => setRanges(ranges.filter((range) => range !== entry.range))}
            />
          ))}
          <View style={styles.dayActions}>
            <Button
              variant="text"
              icon="plus"
              label={t('workingHours.addRange')}
              isDisabled={entries.length >= MAX_RANGES_PER_DAY}
              onPress={() => setRanges(addRange(ranges, weekday))}
            />
            <Button variant="text" icon="content-copy" label={t('workingHours.copy.open')} onPress={onCopy} />
          </View>
        </>
      )}
    </Card>
  );
}
