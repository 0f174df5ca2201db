create index on bookings (video_id) where video_id is not null;
create index on progress_entries (video_id, user_id) where video_id is not null;
