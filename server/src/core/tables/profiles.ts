export interface ProfileTables {
  follows: { userId: string; targetId: string; createdAt: Date };
}
