import { createKeptStore } from './kept';

/** The purchases that the server has seen, so that a silent restore doesn't send them all at every start. */
export const useReceiptStore = createKeptStore<{ verifiedRefs: string[] }>('receipts', 'account', { verifiedRefs: [] });
