import type { Language } from '@eightcount/contract/schemas/users';
import type { Scheme } from '../theme/colors';
import { createKeptStore } from './kept';

export interface Preferences {
  theme: Scheme | 'system';
  language: Language | 'system';
}

export const usePreferences = createKeptStore<Preferences>('preferences', 'phone', {
  theme: 'system',
  language: 'system',
});
