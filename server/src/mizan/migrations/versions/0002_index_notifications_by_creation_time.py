"""Index notifications by creation time"""

from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    # An operator may have built it with CONCURRENTLY, which cannot run in the migrations' transaction.
    op.create_index(op.f("ix_notifications_created_at"), "notifications", ["created_at"], if_not_exists=True)


def downgrade() -> None:
    op.drop_index(op.f("ix_notifications_created_at"), table_name="notifications")
