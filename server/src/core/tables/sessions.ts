import type { Level, SessionKind, SessionStatus } from '@eightcount/contract/schemas/sessions';
import type { StyleId } from '@eightcount/contract/schemas/styles';
import type { Generated } from 'kysely';

/** What a series hands to each of its dates. */
export interface SessionTemplate {
  teacherId: string | null;
  roomId: string | null;
  title: string;
  styleId: StyleId;
  level: Level;
  kind: SessionKind;
  durationMin: number;
  capacity: number;
  priceCents: number;
  isPublic: boolean;
}

export interface SessionTables {
  repeatRules: SessionTemplate & {
    id: Generated<string>;
    studioId: string;
    firstStart: string;
    nextWeek: number;
    lastWeek: number | null;
    extendsAt: Date | null;
  };
  closures: { id: Generated<string>; studioId: string; firstDay: string; lastDay: string };
  sessions: SessionTemplate & {
    id: Generated<string>;
    studioId: string;
    repeatRuleId: string | null;
    seriesWeek: number | null;
    startsAt: Date;
    endsAt: Date;
    currency: string;
    status: Generated<SessionStatus>;
    isMoved: Generated<boolean>;
    cell: number;
    createdAt: Date;
  };
}
