import { authRefusals } from './routes/auth';
import { billingRefusals } from './routes/billing';
import { bookingRefusals } from './routes/bookings';
import { clientRefusals } from './routes/clients';
import { communityRefusals } from './routes/community';
import { doorRefusals } from './routes/door';
import { importRefusals } from './routes/imports';
import { planRefusals } from './routes/plans';
import { profileRefusals } from './routes/profiles';
import { reportRefusals } from './routes/reports';
import { sessionRefusals } from './routes/sessions';
import { studioRefusals } from './routes/studios';
import { systemRefusals } from './routes/system';
import { trainingRefusals } from './routes/training';
import { videoRefusals } from './routes/videos';

/** Every error code of the API, with its HTTP status. */
export const REFUSAL_STATUS = {
  ...authRefusals,
  ...billingRefusals,
  ...bookingRefusals,
  ...clientRefusals,
  ...communityRefusals,
  ...doorRefusals,
  ...importRefusals,
  ...planRefusals,
  ...profileRefusals,
  ...reportRefusals,
  ...sessionRefusals,
  ...studioRefusals,
  ...systemRefusals,
  ...trainingRefusals,
  ...videoRefusals,
};

export type RefusalCode = keyof typeof REFUSAL_STATUS;
