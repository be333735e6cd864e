-- A household as revision 0001 stores it. Later migrations must carry it forward.
INSERT INTO users (id, email, display_name, created_at)
VALUES (gen_random_uuid(), 'alex@example.com', 'Alex', now());

INSERT INTO sessions (id, user_id, created_at, expires_at)
SELECT gen_random_uuid(), id, now(), now() FROM users;

INSERT INTO nests (
    id, name, timezone, owner_id, owned_since, created_at, epoch, revision, metadata_revision
)
SELECT gen_random_uuid(), 'Home', 'UTC', id, now(), now(), gen_random_uuid(), 1, 3 FROM users;

INSERT INTO memberships (nest_id, user_id, status, joined_at)
SELECT id, owner_id, 'active', now() FROM nests;

INSERT INTO subjects (id, nest_id, type, name, archived, created_at)
SELECT gen_random_uuid(), id, 'person', 'Ivy', false, now() FROM nests;

INSERT INTO trackers (
    id, nest_id, subject_id, name, kind, unit, color, icon, archived, pinned, sort_order
)
SELECT gen_random_uuid(), nest_id, id, 'Fever', 'number', '°C', '#C0362C', 'pill', false, true, 0
FROM subjects;

INSERT INTO routines (id, nest_id, name, tracker_ids, created_at)
SELECT gen_random_uuid(), nest_id, 'Morning', ARRAY[id], now() FROM trackers;

INSERT INTO guest_links (id, nest_id, guest_name, tracker_ids, created_at, expires_at)
SELECT gen_random_uuid(), nest_id, 'Jo', ARRAY[id], now(), now() FROM trackers;

INSERT INTO reminders (id, nest_id, user_id, tracker_id, mode, overdue_hours, enabled, created_at)
SELECT gen_random_uuid(), nest_id, users.id, trackers.id, 'overdue', 8, true, now()
FROM trackers, users;

INSERT INTO entries (
    id, nest_id, tracker_id, kind, occurred_at, logged_at, updated_at,
    author_user_id, author_name, value_number, note, revision
)
SELECT gen_random_uuid(), nest_id, trackers.id, kind, now(), now(), now(),
    users.id, 'Alex', 37.85, 'Gießen 🌱', 1
FROM trackers, users;

INSERT INTO photos (id, entry_id, width, height, created_at)
SELECT gen_random_uuid(), id, 1536, 2048, now() FROM entries;
