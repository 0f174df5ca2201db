import type { Level, SessionKind, SessionStatus } from '@eightcount/contract/schemas/sessions';
import type { StyleId } from '@eightcount/contract/schemas/styles';
import type { Generated } from 'kysely';

export interface SessionTables {
  repeatRules: { id: Generated<string>; studioId: string };
  sessions: {
    id: Generated<string>;
    studioId: string;
    teacherId: string | null;
    roomId: string | null;
    repeatRuleId: string | null;
    title: string;
    styleId: StyleId;
    level: Level;
    kind: SessionKind;
    startsAt: Date;
    endsAt: Date;
    durationMin: number;
    capacity: number;
    priceCents: number;
    currency: string;
    status: Generated<SessionStatus>;
    isPublic: boolean;
    isMoved: Generated<boolean>;
    cell: number;
    createdAt: Date;
  };
}
