-- Erasing an account finds every report about it, reviewed or not.
create index on content_reports (target_id);
