/** Accounts of the demo data. Their sign-in codes are printed where `npm run dev` runs. */
export const TEST_LOGINS = {
  dancer: 'dancer@eightcount.example',
  teacher: 'teacher@eightcount.example',
  owner: 'owner@eightcount.example',
  moderator: 'moderator@eightcount.example',
} as const;
