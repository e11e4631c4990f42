import { useState, type SyntheticEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal } from 'react-native';
import type { DateTimePickerProps } from '../../src/device/types';

export function DateTimePicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  title,
  onConfirm,
  onDismiss,
}: DateTimePickerProps) {
  const [selectedValue, setSelectedValue] = useState(value);
  const isEnglish = useTranslation().i18n.language === 'en';

  const handleSubmit = (event: SyntheticEvent) => {
    event.preventDefault();
    onConfirm(selectedValue);
  };

  return (
    <Modal transparent onRequestClose={onDismiss}>
      <div className="picker-backdrop">
        <form className="picker" data-testid="date-time-picker" onSubmit={handleSubmit}>
          <label>
            {title}
            <input
              required
              type={mode}
              value={selectedValue}
              min={minimumDate}
              max={maximumDate}
              onChange={(event) => setSelectedValue(event.target.value)}
            />
          </label>
          <footer>
            <button type="button" onClick={onDismiss}>
              {isEnglish ? 'Cancel' : 'Vazgeç'}
            </button>
            <button type="submit">{isEnglish ? 'Done' : 'Tamam'}</button>
          </footer>
        </form>
      </div>
    </Modal>
  );
}
