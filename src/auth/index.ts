export { createFullNameSchema } from './fullName';
export { useCurrentUser, useSession } from './SessionProvider';
export type { Session, User } from './sessionStorage';
export { useVerifiedAction, useVerifyPhone, type VerifiedResult } from './VerificationProvider';
