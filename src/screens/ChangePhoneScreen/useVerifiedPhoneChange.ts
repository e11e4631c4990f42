import { useState } from 'react';

import { hasErrorCode } from '../../api';
import { useChangePhone } from '../../api/account';
import { useVerifyPhone } from '../../auth';

export function useVerifiedPhoneChange() {
  const mutation = useChangePhone();
  const verifyPhone = useVerifyPhone();
  const [isCurrentPhoneVerified, setIsCurrentPhoneVerified] = useState(false);

  /** Opens a code sheet for each verification that the server lacks. Resolves to false when one is dismissed. */
  async function changePhone(phone: string): Promise<boolean> {
    try {
      await mutation.mutateAsync(phone);
      return true;
    } catch (error) {
      if (!hasErrorCode(error, 'verification_required')) {
        throw error;
      }
      const isNewPhoneNext = 'phone' in error.fields;
      setIsCurrentPhoneVerified(isNewPhoneNext);
      const isVerified = await (isNewPhoneNext ? verifyPhone('confirm_new_phone', phone) : verifyPhone('change_phone'));
      return isVerified && changePhone(phone);
    }
  }

  return { changePhone, isCurrentPhoneVerified };
}
