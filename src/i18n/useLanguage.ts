import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { storageKeys } from '../constants/storageKeys';
import { useDevice } from '../device/DeviceContext';
import type { Device } from '../device/types';
import { i18n, resolveLanguage, type Language } from '.';

export async function restoreLanguage(device: Device): Promise<void> {
  const storedLanguage = await device.keyValueStorage.getItem(storageKeys.language);
  await i18n.changeLanguage(resolveLanguage(storedLanguage ?? device.languageTag));
}

export function useLanguage() {
  const { keyValueStorage } = useDevice();
  const language = resolveLanguage(useTranslation().i18n.language);

  const setLanguage = useCallback(
    async (nextLanguage: Language) => {
      await i18n.changeLanguage(nextLanguage);
      await keyValueStorage.setItem(storageKeys.language, nextLanguage);
    },
    [keyValueStorage],
  );

  return { language, setLanguage };
}
