import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getServerNow } from '../../api';
import type { LedgerEntry, LedgerEntryType } from '../../api/ledger';
import {
  BottomSheet,
  Button,
  Chip,
  DateField,
  Field,
  SegmentedControl,
  SubmitButton,
  TextField,
  useSnackbar,
} from '../../components';
import { useConfirmDiscard } from '../../hooks';
import { layout } from '../../theme';
import { formatPersonName, toDateKey, toMonthKey } from '../../utils';
import { CATEGORIES_BY_TYPE, ENTRY_TYPES } from './categories';
import { styles } from './styles';
import { MAX_MEMO_LENGTH, useEntryForm } from './useEntryForm';
import { useRemoveEntry } from './useRemoveEntry';

interface EntrySheetProps {
  entry?: LedgerEntry;
  month: string;
  /** Receives the month that the entry is now in. */
  onSaved(month: string): void;
  onDismiss(): void;
}

export function EntrySheet({ entry, month, onSaved, onDismiss }: EntrySheetProps) {
  const { t } = useTranslation();
  const { showMessage } = useSnackbar();
  const { removeEntry, isRemoving } = useRemoveEntry(onDismiss);
  const form = useEntryForm(entry, month, (date) => {
    showMessage(t('finance.entry.saved'));
    onSaved(toMonthKey(date));
    onDismiss();
  });
  const confirmDiscard = useConfirmDiscard(form.dirty);
  const client = entry?.client;

  function selectType(type: LedgerEntryType) {
    const category = CATEGORIES_BY_TYPE[type].find((name) => name === form.values.category) ?? null;
    void form.setValues({ ...form.values, type, category });
  }

  return (
    <BottomSheet
      title={t(entry ? 'finance.entry.edit' : 'finance.entry.add')}
      subtitle={client ? t('finance.entry.linkedTo', { name: formatPersonName(client) }) : undefined}
      onDismiss={async () => (await confirmDiscard()) && onDismiss()}
      footer={<SubmitButton form={form} label={t('common.save')} />}
    >
      {!client && (
        <SegmentedControl
          role="radio"
          accessibilityLabel={t('finance.entry.type')}
          options={ENTRY_TYPES.map((value) => ({ value, label: t(`finance.${value}`) }))}
          value={form.values.type}
          onChange={selectType}
        />
      )}
      <TextField label={t('finance.entry.amount')} prefix="₺" keyboardType="decimal-pad" {...form.bindText('amount')} />
      <Field label={t('finance.entry.category')} {...form.getFieldState('category')}>
        <View role="radiogroup" style={[layout.wrap, styles.categories]}>
          {CATEGORIES_BY_TYPE[form.values.type].map((category) => (
            <Chip
              key={category}
              role="radio"
              label={t(`finance.categories.${category}`)}
              isSelected={category === form.values.category}
              onPress={() => form.setValue('category', category)}
            />
          ))}
        </View>
      </Field>
      <DateField label={t('finance.entry.date')} maximumDate={toDateKey(getServerNow())} {...form.bindValue('date')} />
      <TextField label={t('finance.entry.memo')} characterLimit={MAX_MEMO_LENGTH} {...form.bindText('memo')} />
      {entry && (
        <Button
          label={t('common.delete')}
          icon="trash-can-outline"
          variant="dangerText"
          onPress={() => removeEntry(entry)}
          isLoading={isRemoving}
          requiresNetwork
        />
      )}
    </BottomSheet>
  );
}
