import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Appointment } from '../../api/appointments';
import { useCurrentUser } from '../../auth';
import { Avatar, ListGroup, ListRow } from '../../components';
import { formatOtherPartyName, getOtherParty, hasActionWindow } from '../../utils/appointments';
import { formatLocation } from '../../utils/dietitians';

/** Opens the client's record for a dietitian, and the dietitian's profile, while it is published, for a client. */
export function OtherPartyCard({ appointment }: { appointment: Appointment }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role } = useCurrentUser();
  const { id, fullName, photoUrl } = getOtherParty(appointment, role);
  const { recordId } = appointment;

  function getLink() {
    if (role === 'client') {
      const isPublished = hasActionWindow(appointment, 'book_again');
      const openProfile = () => navigation.navigate('DietitianProfile', { dietitianId: id });
      return { subtitle: formatLocation(appointment), onPress: isPublished ? openProfile : undefined };
    }
    return recordId === null
      ? {}
      : {
          subtitle: t('appointments.detail.openRecord'),
          onPress: () => navigation.navigate('ClientRecord', { recordId }),
        };
  }

  return (
    <ListGroup>
      <ListRow
        leading={<Avatar name={fullName} photoUrl={photoUrl} />}
        title={formatOtherPartyName(appointment, role)}
        {...getLink()}
      />
    </ListGroup>
  );
}
