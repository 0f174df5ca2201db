import type { NewPractice } from '@eightcount/contract/schemas/progress';
import { createKeptStore } from './kept';

/** Practice that the server hasn't confirmed yet, oldest first. */
export const usePracticeStore = createKeptStore<{ unsent: NewPractice[] }>('practice', 'account', { unsent: [] });
