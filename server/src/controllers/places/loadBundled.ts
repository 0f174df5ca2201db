import type { Transaction } from '../../core/transaction';

export async function loadBundledPlaces(_tx: Transaction): Promise<void> {}
