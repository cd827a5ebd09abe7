import { auth } from './auth';
import { bookings } from './bookings';
import { clients } from './clients';
import { common } from './common';
import { company } from './company';
import { dashboard } from './dashboard';
import { documents } from './documents';
import { drivers } from './drivers';
import { errors } from './errors';
import { finance } from './finance';
import { payments } from './payments';
import { trips } from './trips';

export const en = {
  auth,
  bookings,
  clients,
  common,
  company,
  dashboard,
  documents,
  drivers,
  errors,
  finance,
  payments,
  trips,
};
