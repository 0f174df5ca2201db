import { accountRoutes } from '@eightcount/contract/routes/account';
import { deleteOwnAccount } from '../../controllers/account/deletion';
import { exportOwnData } from '../../controllers/account/exportData';
import { previewDeletion } from '../../controllers/account/previewDeletion';
import { endpoint } from '../endpoint';

const EXPORT_HEADERS = {
  'content-type': 'application/json; charset=utf-8',
  'content-disposition': 'attachment; filename="eightcount.json"',
  'cache-control': 'no-store',
};

export const accountEndpoints = [
  endpoint(accountRoutes.exportData, async (context, { userId, http }) => {
    const file = await exportOwnData(context, userId);
    await http.reply.headers(EXPORT_HEADERS).send(file);
  }),
  endpoint(accountRoutes.previewDeletion, (context, { userId }) => previewDeletion(context, userId)),
  endpoint(accountRoutes.delete, (context, { userId }) => deleteOwnAccount(context, userId)),
];
