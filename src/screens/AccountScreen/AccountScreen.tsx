import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '../../auth';
import { ListGroup, ListRow, Screen, SectionHeader } from '../../components';
import { InboxButton } from '../../components/InboxButton';
import type { ScreenProps } from '../../navigation';
import { ExportRow } from './ExportRow';
import { IdentityCard } from './IdentityCard';
import { LanguageRow } from './LanguageRow';
import { PracticeRows } from './PracticeRows';
import { useConfirmedSignOut } from './useConfirmedSignOut';

export function AccountScreen({ navigation }: ScreenProps<'Account'>) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const signOut = useConfirmedSignOut();

  return (
    <Screen title={t('common.tabs.Account')} actions={<InboxButton />}>
      <IdentityCard user={user} onPress={() => navigation.navigate('EditAccount')} />
      {user.role === 'dietitian' && <PracticeRows />}

      <SectionHeader title={t('account.sections.settings')} />
      <ListGroup>
        <LanguageRow />
        <ListRow icon="cellphone" title={t('account.phone.title')} onPress={() => navigation.navigate('ChangePhone')} />
      </ListGroup>

      <SectionHeader title={t('account.sections.privacy')} />
      <ListGroup>
        <ListRow
          icon="lifebuoy"
          title={t('support.title')}
          subtitle={t('support.summary')}
          onPress={() => navigation.navigate('Support')}
        />
        <ExportRow />
      </ListGroup>

      <ListGroup>
        <ListRow icon="logout" title={t('account.signOut.action')} onPress={signOut} />
        <ListRow
          icon="trash-can-outline"
          tone="danger"
          title={t('account.deletion.title')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ListGroup>
    </Screen>
  );
}
