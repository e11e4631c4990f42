import { useTranslation } from 'react-i18next';

import { useSession } from '../../auth';
import { CodeActions } from '../../auth/CodeActions';
import { CodeField } from '../../auth/CodeField';
import { useCodeEntry } from '../../auth/useCodeEntry';
import { Screen, Text } from '../../components';
import type { ScreenProps } from '../../navigation';
import { formatPhone } from '../../utils';
import { styles } from './styles';

export function CodeScreen({ navigation, route }: ScreenProps<'Code'>) {
  const { phone, resendAt } = route.params;
  const { t } = useTranslation();
  const { startSession } = useSession();
  const entry = useCodeEntry({
    phone,
    action: 'sign_in',
    initialResendAt: resendAt,
    onVerified: ({ token, user }) =>
      user ? startSession({ token, user }, 'signIn') : navigation.replace('SignUp', { signUpToken: token }),
  });

  return (
    <Screen footer={<CodeActions entry={entry} />}>
      <Text variant="title" role="heading">
        {t('auth.code.title')}
      </Text>
      <Text color="textSecondary" style={styles.subtitle}>
        {t('auth.code.sentTo', { phone: formatPhone(phone) })}
      </Text>
      <CodeField entry={entry} />
    </Screen>
  );
}
