-- Files that are being stored, and that no row uses yet. What a killed process leaves here is swept.
create table pending_files (
  key text primary key,
  created_at timestamptz not null
);
