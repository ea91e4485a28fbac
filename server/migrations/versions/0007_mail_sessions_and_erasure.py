"""Build mail at delivery, give web sessions their own rows, and store the erasure time."""

import sqlalchemy as sa
from alembic import op

revision = "0007"
down_revision = "0006"


def _upgrade_outbox() -> None:
    op.add_column("outgoing_mail", sa.Column("kind", sa.String(32)))
    op.add_column("outgoing_mail", sa.Column("priority", sa.Integer()))
    # A mail to an address that the member no longer has is not sent.
    op.execute("""
        DELETE FROM outgoing_mail USING members
        WHERE members.id = member_id AND recipient IS DISTINCT FROM members.email
    """)
    op.execute("UPDATE outgoing_mail SET kind = 'unread_notifications', priority = 3")
    op.execute("""
        UPDATE outgoing_mail SET kind = 'invitation', priority = 2
        WHERE subject = 'Welcome to Ourela'
    """)
    op.execute("""
        UPDATE outgoing_mail SET kind = 'password_reset', priority = 0
        WHERE subject = 'Choose a new password'
    """)
    # `is_mailed` now means delivered, not queued.
    op.execute("""
        UPDATE notifications SET is_mailed = false FROM outgoing_mail
        WHERE kind = 'unread_notifications' AND outgoing_mail.member_id = notifications.member_id
            AND strpos(outgoing_mail.body, notifications.title) > 0
    """)
    for name in ("kind", "priority"):
        op.alter_column("outgoing_mail", name, nullable=False)
    for name in ("recipient", "subject", "body"):
        op.drop_column("outgoing_mail", name)
    op.drop_index("ix_outgoing_mail_next_attempt_at")
    op.create_index(
        "ix_outgoing_mail_priority_next_attempt_at",
        "outgoing_mail",
        ["priority", "next_attempt_at"],
    )


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS unaccent")
    _upgrade_outbox()
    op.add_column(
        "login_sessions",
        sa.Column("parent_id", sa.Uuid(), sa.ForeignKey("login_sessions.id", ondelete="CASCADE")),
    )
    op.create_index("ix_login_sessions_parent_id", "login_sessions", ["parent_id"])
    op.add_column("deletion_requests", sa.Column("erases_at", sa.DateTime(timezone=True)))
    op.execute("UPDATE deletion_requests SET erases_at = created_at + interval '168 hours'")
    op.alter_column("deletion_requests", "erases_at", nullable=False)
    op.execute(r"""
        UPDATE members SET display_name = regexp_replace(display_name, '[\r\n\t]+', ' ', 'g')
        WHERE display_name ~ '[\r\n\t]'
    """)


def downgrade() -> None:
    op.drop_column("deletion_requests", "erases_at")
    op.drop_column("login_sessions", "parent_id")
    op.execute("DELETE FROM outgoing_mail")
    for name in ("kind", "priority"):
        op.drop_column("outgoing_mail", name)
    for name in ("recipient", "subject", "body"):
        op.add_column("outgoing_mail", sa.Column(name, sa.String(), nullable=False))
    op.create_index("ix_outgoing_mail_next_attempt_at", "outgoing_mail", ["next_attempt_at"])
