import { MAX_PRACTICE_SEC, type NewPractice } from '@eightcount/contract/schemas/progress';
import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect } from 'react';
import { failureCode, type FailureCode } from '../core/failure';
import { progressService } from '../services/progress';
import { useIsOnline } from '../stores/connection';
import { usePracticeStore } from '../stores/practice';
import { refreshData } from './serverData';

const RETRY_MS = 30_000;
const FINAL_REFUSALS: FailureCode[] = ['not_found', 'invalid_input'];

/** Notes the seconds really played. It can't fail: the outbox sends them when it can. */
export function markPractised({ videoId, seconds }: Pick<NewPractice, 'videoId' | 'seconds'>): void {
  const practice = {
    id: randomUUID(),
    videoId,
    seconds: Math.min(Math.round(seconds), MAX_PRACTICE_SEC),
    at: new Date().toISOString(),
  };
  usePracticeStore.setState(({ unsent }) => ({ unsent: [...unsent, practice] }));
}

export function useUnsentPracticeCount(): number {
  return usePracticeStore(({ unsent }) => unsent.length);
}

async function deliver(client: QueryClient, practice: NewPractice): Promise<void> {
  try {
    await progressService.practise({ body: practice });
  } catch (error) {
    // One that the server will never take must not hold up those behind it.
    if (!FINAL_REFUSALS.includes(failureCode(error))) return;
  }
  usePracticeStore.setState(({ unsent }) => ({ unsent: unsent.filter(({ id }) => id !== practice.id) }));
  await refreshData(client);
}

/** Sends unsent practice, one after another, whenever the phone is online. */
export function usePracticeOutbox(): void {
  const client = useQueryClient();
  const isOnline = useIsOnline();
  const oldest = usePracticeStore(({ unsent }) => unsent[0]);

  useEffect(() => {
    if (!isOnline || !oldest) return;
    const attempt = (): void => void deliver(client, oldest);
    attempt();
    const timer = setInterval(attempt, RETRY_MS);
    return () => clearInterval(timer);
  }, [client, isOnline, oldest]);
}
