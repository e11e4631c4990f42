import { i18n } from '../i18n';

/** The API sends a deleted user's name as empty or null. */
interface Person {
  fullName: string | null;
}

export function formatPersonName({ fullName }: Person): string {
  return fullName || i18n.t('common.deletedUser');
}

/** The name with the professional title: "Dyt. Elif Aydın". */
export function formatDietitianName({ fullName }: Person): string {
  return i18n.t(fullName ? 'common.dietitianName' : 'common.deletedUser', { name: fullName });
}
