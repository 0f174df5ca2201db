import { billingRoutes } from '@eightcount/contract/routes/billing';
import { verifyPayment } from '../../controllers/billing/verify';
import { endpoint } from '../endpoint';

export const billingEndpoints = [
  endpoint(billingRoutes.verify, (context, { userId, body }) => verifyPayment(context, userId, body.providerRef)),
];
