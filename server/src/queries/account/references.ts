import type { Tables } from '../../core/tables';

type Reference = { [Table in keyof Tables]: { table: Table; column: keyof Tables[Table] } }[keyof Tables] & {
  /** Whether the person's export holds these rows whole. */
  isExported: boolean;
  /**
   * `deleted` rows simply go. `unwound` ones go through their own area, since others are affected.
   * `kept` ones are other people's records, and are left pointing at a user row that says nothing of anyone.
   */
  atDeletion: 'deleted' | 'unwound' | 'kept';
};

/** Every column that refers to a user. A test fails if the schema has one that is missing here. */
export const USER_REFERENCES: Reference[] = [
  { table: 'blocks', column: 'userId', isExported: true, atDeletion: 'deleted' },
  { table: 'comments', column: 'authorId', isExported: true, atDeletion: 'deleted' },
  { table: 'contentReports', column: 'reporterId', isExported: true, atDeletion: 'deleted' },
  { table: 'follows', column: 'userId', isExported: true, atDeletion: 'deleted' },
  { table: 'mutedTopics', column: 'userId', isExported: true, atDeletion: 'deleted' },
  { table: 'notifications', column: 'userId', isExported: true, atDeletion: 'deleted' },
  { table: 'progressEntries', column: 'userId', isExported: true, atDeletion: 'deleted' },
  { table: 'videoCounts', column: 'userId', isExported: true, atDeletion: 'deleted' },
  { table: 'videoSections', column: 'userId', isExported: true, atDeletion: 'deleted' },

  { table: 'likes', column: 'userId', isExported: true, atDeletion: 'unwound' },
  { table: 'saves', column: 'userId', isExported: true, atDeletion: 'unwound' },

  { table: 'bookings', column: 'userId', isExported: true, atDeletion: 'kept' },
  { table: 'payments', column: 'userId', isExported: true, atDeletion: 'kept' },
  { table: 'studioClients', column: 'userId', isExported: true, atDeletion: 'kept' },
  { table: 'studios', column: 'ownerId', isExported: true, atDeletion: 'kept' },
  { table: 'subscriptions', column: 'userId', isExported: true, atDeletion: 'kept' },
  { table: 'videos', column: 'creatorId', isExported: true, atDeletion: 'kept' },

  // Exported by `readRelatedRows`: found by more than this column, or only in part.
  { table: 'notifications', column: 'authorId', isExported: false, atDeletion: 'unwound' },
  { table: 'passGrants', column: 'acceptedBy', isExported: false, atDeletion: 'unwound' },
  { table: 'studioTeachers', column: 'teacherId', isExported: false, atDeletion: 'unwound' },
  { table: 'tokens', column: 'userId', isExported: false, atDeletion: 'unwound' },
  { table: 'sessions', column: 'teacherId', isExported: false, atDeletion: 'kept' },

  // These rows belong to other people, or to a studio.
  { table: 'blocks', column: 'blockedId', isExported: false, atDeletion: 'deleted' },
  { table: 'attendanceChanges', column: 'staffId', isExported: false, atDeletion: 'kept' },
  { table: 'repeatRules', column: 'teacherId', isExported: false, atDeletion: 'kept' },
];
