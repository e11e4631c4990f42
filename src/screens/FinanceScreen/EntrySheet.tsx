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
  Notice,
  SegmentedControl,
  TextField,
  useSnackbar,
} from '../../components';
import { useConfirmDiscard } from '../../hooks';
import { layout } from '../../theme';
import { toDateKey, toMonthKey } from '../../utils';
import { CATEGORIES_BY_TYPE, ENTRY_TYPES } from './categories';
import { styles } from './styles';
import { useConfirmEntryDeletion } from './useConfirmEntryDeletion';
import { MAX_MEMO_LENGTH, useEntryForm } from './useEntryForm';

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
  const confirmDeletion = useConfirmEntryDeletion(onDismiss);
  const form = useEntryForm(entry, month, (date) => {
    showMessage(t('finance.entry.saved'));
    onSaved(toMonthKey(date));
    onDismiss();
  });
  const confirmDiscard = useConfirmDiscard(form.dirty);
  const client = entry?.client;

  function selectType(type: LedgerEntryType) {
    if (type !== form.values.type) {
      form.setValues({ ...form.values, type, category: null });
    }
  }

  return (
    <BottomSheet
      title={t(entry ? 'finance.entry.edit' : 'finance.entry.add')}
      subtitle={client ? t('finance.entry.linkedTo', { name: client.fullName || t('common.deletedUser') }) : undefined}
      onDismiss={async () => (await confirmDiscard()) && onDismiss()}
      footer={
        <>
          <Notice message={form.submitError} />
          <Button label={t('common.save')} onPress={form.submit} isLoading={form.isSubmitting} requiresNetwork />
        </>
      }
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
          onPress={() => confirmDeletion(entry)}
          requiresNetwork
        />
      )}
    </BottomSheet>
  );
}
