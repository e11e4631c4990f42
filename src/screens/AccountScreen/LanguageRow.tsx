import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useUpdateAccount } from '../../api/account';
import { ListRow, OptionSheet, useSnackbar } from '../../components';
import { i18n, type Language } from '../../i18n';
import { useLanguage } from '../../i18n/useLanguage';

const LANGUAGES: Language[] = ['tr', 'en'];

export function LanguageRow() {
  const { t } = useTranslation();
  const { language, setLanguage } = useLanguage();
  const { showError } = useSnackbar();
  const mutation = useUpdateAccount();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  /** The app switches even offline. The stored locale only decides the language of SMS and PDFs. */
  async function selectLanguage(locale: Language) {
    await setLanguage(locale);
    // `t` is bound to the previous language.
    mutation.mutate({ locale }, { onError: () => showError(i18n.t('account.language.notStored')) });
  }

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
        onSelect={selectLanguage}
        onDismiss={() => setIsSheetVisible(false)}
      />
    </>
  );
}
