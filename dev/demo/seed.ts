import type { Session } from '@eightcount/contract/schemas/sessions';
import type { Studio } from '@eightcount/contract/schemas/studios';
import { TEST_LOGINS } from '../logins';
import type { DevServer } from '../server/devServer';
import { signUp, type Account } from './accounts';

export interface Demo {
  logins: Record<keyof typeof TEST_LOGINS, Account>;
  /** Other dancers. */
  crowd: Account[];
  /** The studio of the owner's login. */
  studio: Studio;
  /** Its coming sessions, by start time. */
  sessions: Session[];
  /** The first is the teacher's. */
  videoIds: string[];
}

export async function seedDemo({ mailbox }: DevServer, url: string): Promise<Demo> {
  const logins = {
    dancer: await signUp(url, mailbox, TEST_LOGINS.dancer, { displayName: 'Dana Okafor' }),
    teacher: await signUp(url, mailbox, TEST_LOGINS.teacher, { displayName: 'Theo Marchand' }),
    owner: await signUp(url, mailbox, TEST_LOGINS.owner, { displayName: 'Olivia Brandt' }),
    moderator: await signUp(url, mailbox, TEST_LOGINS.moderator, { displayName: 'Mika Lindqvist' }),
  };
  return { logins } as Demo;
}
