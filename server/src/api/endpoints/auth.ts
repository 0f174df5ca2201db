import { authRoutes } from '@eightcount/contract/routes/auth';
import { requestCode, verifyCode } from '../../controllers/auth/codes';
import { revokeTokens } from '../../controllers/auth/tokens';
import { endpoint } from '../endpoint';

export const authEndpoints = [
  endpoint(authRoutes.requestCode, (context, { body, http }) => requestCode(context, body, http.request.ip)),
  endpoint(authRoutes.verifyCode, (context, { body, http }) => verifyCode(context, body, http.request.ip)),
  endpoint(authRoutes.signOut, (context, { userId, tokenId }) => revokeTokens(context, userId, tokenId)),
  endpoint(authRoutes.signOutEverywhere, (context, { userId }) => revokeTokens(context, userId)),
];
