import type { User } from '../../src/auth';

export const client: User = {
  id: 'c0000000-0000-4000-8000-000000000001',
  phone: '+905321234567',
  role: 'client',
  fullName: 'Deniz Yılmaz',
  photoUrl: null,
  locale: 'en',
};

export const dietitian: User = {
  id: 'd0000000-0000-4000-8000-000000000001',
  phone: '+905331234567',
  role: 'dietitian',
  fullName: 'Elif Aydın',
  photoUrl: null,
  locale: 'en',
};
