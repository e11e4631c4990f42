import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, OptionSheet } from '../../components';
import type { Language } from '../../i18n';
import { useLanguage } from '../../i18n/useLanguage';

const LANGUAGES: Language[] = ['tr', 'en'];

export function LanguageRow() {
  const { t } = useTranslation();
  const { language, setLanguage } = useLanguage();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <ListRow
        icon="translate"
        title={t('account.language.title')}
        trailing={t(`account.language.names.${language}`)}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        isVisible={isSheetVisible}
        title={t('account.language.title')}
        options={LANGUAGES.map((value) => ({ value, label: t(`account.language.names.${value}`) }))}
        value={language}
        onSelect={setLanguage}
        onDismiss={() => setIsSheetVisible(false)}
      />
    </>
  );
}
