import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { RangePreview, WorkingRange } from '../../api/workingHours';
import { Badge, Field, IconButton, Text, TimeField, type FieldStateProps } from '../../components';
import { layout } from '../../theme';
import { formatRange } from './ranges';
import { styles } from './styles';

interface RangeEditorProps extends FieldStateProps {
  range: WorkingRange;
  preview: RangePreview | undefined;
  onChange(range: WorkingRange): void;
  onRemove(): void;
}

export function RangeEditor({ range, preview, error, scrollRequestId, onChange, onRemove }: RangeEditorProps) {
  const { t } = useTranslation();
  const errorMessage = preview?.error ? t(`workingHours.rangeErrors.${preview.error}`) : error;

  function renderResult() {
    if (errorMessage) {
      return (
        <Text role="alert" variant="caption" color="danger" style={layout.fill}>
          {errorMessage}
        </Text>
      );
    }
    if (preview?.slots.length === 0) {
      return (
        <Text variant="caption" color="warning" style={layout.fill}>
          {t('workingHours.noSlotFits')}
        </Text>
      );
    }
    return preview?.slots.map((slot) => <Badge key={slot} label={slot} tone="primary" />);
  }

  return (
    <Field scrollRequestId={scrollRequestId} style={[styles.range, Boolean(errorMessage) && styles.invalidRange]}>
      <View style={layout.rowTight}>
        {(['start', 'end'] as const).map((boundary) => (
          <TimeField
            key={boundary}
            label={t(`workingHours.${boundary}`)}
            isLabelHidden
            value={range[boundary]}
            onChange={(time) => onChange({ ...range, [boundary]: time })}
            style={layout.fill}
          />
        ))}
      </View>
      <View style={layout.rowTight}>
        <View style={[layout.wrap, layout.fill, styles.slots]}>{renderResult()}</View>
        <IconButton
          icon="trash-can-outline"
          color="textSecondary"
          background="transparent"
          label={t('workingHours.removeRange', { range: formatRange(range) })}
          onPress={onRemove}
        />
      </View>
    </Field>
  );
}
