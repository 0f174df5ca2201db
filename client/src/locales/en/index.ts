import account from './account.json';
import auth from './auth.json';
import bookings from './bookings.json';
import clients from './clients.json';
import common from './common.json';
import community from './community.json';
import discover from './discover.json';
import door from './door.json';
import imports from './imports.json';
import notifications from './notifications.json';
import places from './places.json';
import plans from './plans.json';
import profiles from './profiles.json';
import progress from './progress.json';
import reports from './reports.json';
import sessions from './sessions.json';
import studios from './studios.json';
import training from './training.json';
import users from './users.json';
import videos from './videos.json';

const errors = {
  ...auth.errors,
  ...bookings.errors,
  ...clients.errors,
  ...common.errors,
  ...community.errors,
  ...door.errors,
  ...imports.errors,
  ...plans.errors,
  ...profiles.errors,
  ...progress.errors,
  ...reports.errors,
  ...sessions.errors,
  ...studios.errors,
  ...training.errors,
  ...videos.errors,
};

export const en = {
  account,
  auth,
  bookings,
  clients,
  common,
  community,
  discover,
  door,
  imports,
  notifications,
  places,
  plans,
  profiles,
  progress,
  reports,
  sessions,
  studios,
  training,
  users,
  videos,
  errors,
};
