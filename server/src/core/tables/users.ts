import type { StyleId } from '@eightcount/contract/schemas/styles';
import type { Language, Role, Units } from '@eightcount/contract/schemas/users';
import type { Generated } from 'kysely';

export interface UserTables {
  users: {
    id: Generated<string>;
    email: string | null;
    displayName: Generated<string>;
    avatarKey: string | null;
    bio: Generated<string>;
    city: Generated<string>;
    lat: number | null;
    lng: number | null;
    favStyles: Generated<StyleId[]>;
    roles: Generated<Role[]>;
    language: Generated<Language>;
    timezone: Generated<string>;
    units: Generated<Units>;
    termsAcceptedAt: Date | null;
    postingStoppedAt: Date | null;
    createdAt: Date;
    deletedAt: Date | null;
  };
  signInCodes: {
    id: Generated<string>;
    emailHash: string;
    codeHash: string;
    language: Language;
    wrongTries: Generated<number>;
    isUsed: Generated<boolean>;
    createdAt: Date;
  };
  tokens: { id: Generated<string>; userId: string; hash: string; createdAt: Date };
  rateWindows: { key: string; endsAt: Date; hits: number };
}
