"""The statement that writes an Outbox. `events` and `notification_batches` are JSON arrays of its items."""

from sqlalchemy import text

# Each batch becomes one NotificationsCreated payload. A user without a push token gets no push deadline,
# which saves the timer a rewrite of the row.
WRITE_OUTBOX = text("""
    WITH new_notifications AS (
        SELECT gen_random_uuid() AS id, user_id, index, type, request_id, actor_id, created_at, email_due_at
        FROM json_to_recordset(:notification_batches) AS batch (
            index int, user_ids uuid[], type text, request_id uuid, actor_id uuid,
            created_at timestamptz, email_due_at timestamptz
        ), unnest(user_ids) AS user_id
    ), insert_notifications AS (
        INSERT INTO notifications
            (id, user_id, type, request_id, actor_id, created_at, email_due_at, push_due_at)
        SELECT id, user_id, type, request_id, actor_id, created_at, email_due_at, (
            SELECT item.created_at FROM sessions
            WHERE sessions.user_id = item.user_id AND push_token IS NOT NULL LIMIT 1
        )
        FROM new_notifications AS item
    ), insert_events AS (
        INSERT INTO events (id, request_id, type, subject_id, status, provider_id, occurred_at)
        SELECT id, request_id, type, subject_id, status, provider_id, occurred_at
        FROM json_populate_recordset(NULL::events, :events)
    )
    SELECT pg_notify(:channel, unnest(CAST(:payloads AS text[]) || ARRAY(
        SELECT json_build_object(
            'kind', 'notifications', 'notification_id_by_user_id', json_object_agg(user_id, id)
        )::text
        FROM new_notifications GROUP BY index ORDER BY index
    )))
""")
