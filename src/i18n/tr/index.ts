import { account } from './account';
import { appointments } from './appointments';
import { auth } from './auth';
import { booking } from './booking';
import { calendar } from './calendar';
import { common } from './common';
import { dashboard } from './dashboard';
import { dietitian } from './dietitian';
import { errors } from './errors';
import { finance } from './finance';
import { notifications } from './notifications';
import { pdf } from './pdf';
import { profile } from './profile';
import { programs } from './programs';
import { records } from './records';
import { reviews } from './reviews';
import { search } from './search';
import { specialties } from './specialties';
import { support } from './support';
import { video } from './video';
import { workingHours } from './workingHours';

export const tr = {
  account,
  appointments,
  auth,
  booking,
  calendar,
  common,
  dashboard,
  dietitian,
  errors,
  finance,
  notifications,
  pdf,
  profile,
  programs,
  records,
  reviews,
  search,
  specialties,
  support,
  video,
  workingHours,
};
