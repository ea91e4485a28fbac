"""Chat and moderation."""

import sqlalchemy as sa
import sqlmodel.sql.sqltypes
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_table(
        "blocks",
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("blocked_member_id", sa.Uuid(), nullable=False),
        sa.CheckConstraint("member_id <> blocked_member_id", name=op.f("ck_blocks_other_member")),
        sa.ForeignKeyConstraint(
            ["blocked_member_id"],
            ["members.id"],
            name=op.f("fk_blocks_blocked_member_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["member_id"], ["members.id"], name=op.f("fk_blocks_member_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("member_id", "blocked_member_id", name=op.f("pk_blocks")),
    )
    op.create_index(
        op.f("ix_blocks_blocked_member_id"), "blocks", ["blocked_member_id"], unique=False
    )
    op.create_table(
        "mutes",
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("muted_until", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["member_id"], ["members.id"], name=op.f("fk_mutes_member_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("member_id", name=op.f("pk_mutes")),
    )
    op.create_table(
        "channels",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum("group", "direct", name="channeltype", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("name", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("description", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("image_id", sa.Uuid(), nullable=True),
        sa.Column("first_member_id", sa.Uuid(), nullable=True),
        sa.Column("second_member_id", sa.Uuid(), nullable=True),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.CheckConstraint(
            "(type = 'group') = (first_member_id IS NULL)", name=op.f("ck_channels_type")
        ),
        sa.CheckConstraint(
            "first_member_id < second_member_id", name=op.f("ck_channels_pair_order")
        ),
        sa.CheckConstraint(
            "num_nulls(first_member_id, second_member_id) <> 1", name=op.f("ck_channels_pair")
        ),
        sa.ForeignKeyConstraint(
            ["first_member_id"], ["members.id"], name=op.f("fk_channels_first_member_id")
        ),
        sa.ForeignKeyConstraint(
            ["image_id"], ["uploads.id"], name=op.f("fk_channels_image_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["second_member_id"], ["members.id"], name=op.f("fk_channels_second_member_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_channels")),
        sa.UniqueConstraint(
            "first_member_id",
            "second_member_id",
            name=op.f("uq_channels_first_member_id_second_member_id"),
        ),
    )
    op.create_index(op.f("ix_channels_image_id"), "channels", ["image_id"], unique=False)
    op.create_index(
        op.f("ix_channels_second_member_id"), "channels", ["second_member_id"], unique=False
    )
    op.create_table(
        "channel_states",
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("channel_id", sa.Uuid(), nullable=False),
        sa.Column("read_sequence", sa.BigInteger(), nullable=False),
        sa.Column("silenced", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["channel_id"],
            ["channels.id"],
            name=op.f("fk_channel_states_channel_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["member_id"],
            ["members.id"],
            name=op.f("fk_channel_states_member_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("member_id", "channel_id", name=op.f("pk_channel_states")),
    )
    op.create_index(
        op.f("ix_channel_states_channel_id"), "channel_states", ["channel_id"], unique=False
    )
    op.create_table(
        "channel_viewers",
        sa.Column("connection_id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("channel_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["channel_id"],
            ["channels.id"],
            name=op.f("fk_channel_viewers_channel_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["member_id"],
            ["members.id"],
            name=op.f("fk_channel_viewers_member_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("connection_id", name=op.f("pk_channel_viewers")),
    )
    op.create_index(
        op.f("ix_channel_viewers_channel_id"), "channel_viewers", ["channel_id"], unique=False
    )
    op.create_index(
        op.f("ix_channel_viewers_member_id"), "channel_viewers", ["member_id"], unique=False
    )
    op.create_table(
        "messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("channel_id", sa.Uuid(), nullable=False),
        sa.Column("sender_id", sa.Uuid(), nullable=False),
        sa.Column("client_message_id", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("sequence", sa.BigInteger(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("text", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("search_text", sa.String(collation="C"), nullable=False),
        sa.Column("mentions", sa.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("attachment_id", sa.Uuid(), nullable=True),
        sa.Column("reply_to_id", sa.Uuid(), nullable=True),
        sa.Column("reactions", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("edited_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("removed", sa.Boolean(), nullable=False),
        sa.CheckConstraint(
            "removed = (text IS NULL AND attachment_id IS NULL)", name=op.f("ck_messages_content")
        ),
        sa.ForeignKeyConstraint(
            ["attachment_id"],
            ["uploads.id"],
            name=op.f("fk_messages_attachment_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["channel_id"], ["channels.id"], name=op.f("fk_messages_channel_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["reply_to_id"],
            ["messages.id"],
            name=op.f("fk_messages_reply_to_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(["sender_id"], ["members.id"], name=op.f("fk_messages_sender_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_messages")),
        sa.UniqueConstraint("channel_id", "revision", name=op.f("uq_messages_channel_id_revision")),
        sa.UniqueConstraint("channel_id", "sequence", name=op.f("uq_messages_channel_id_sequence")),
        sa.UniqueConstraint(
            "sender_id", "client_message_id", name=op.f("uq_messages_sender_id_client_message_id")
        ),
    )
    op.create_index(op.f("ix_messages_attachment_id"), "messages", ["attachment_id"], unique=False)
    op.create_index(
        op.f("ix_messages_channel_id_created_at"),
        "messages",
        ["channel_id", "created_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_messages_created_at_id"), "messages", ["created_at", "id"], unique=False
    )
    op.create_index(
        "ix_messages_files",
        "messages",
        ["created_at", "id"],
        unique=False,
        postgresql_where=sa.text("attachment_id IS NOT NULL"),
    )
    op.create_index(
        "ix_messages_mentions",
        "messages",
        ["channel_id", "sequence"],
        unique=False,
        postgresql_where=sa.text("cardinality(mentions) > 0"),
    )
    op.create_index(
        op.f("ix_messages_reply_to_id"),
        "messages",
        ["reply_to_id"],
        unique=False,
        postgresql_where=sa.text("reply_to_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_messages_search_text"),
        "messages",
        ["search_text"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.create_table(
        "reports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("reporter_id", sa.Uuid(), nullable=False),
        sa.Column("reported_member_id", sa.Uuid(), nullable=False),
        sa.Column(
            "reason",
            sa.Enum(
                "spam",
                "harassment",
                "inappropriate",
                "other",
                name="reportreason",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("note", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("message_id", sa.Uuid(), nullable=True),
        sa.Column("message_text", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("attachment_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["attachment_id"],
            ["uploads.id"],
            name=op.f("fk_reports_attachment_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["message_id"], ["messages.id"], name=op.f("fk_reports_message_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["reported_member_id"],
            ["members.id"],
            name=op.f("fk_reports_reported_member_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["reporter_id"], ["members.id"], name=op.f("fk_reports_reporter_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reports")),
    )
    op.create_index(op.f("ix_reports_attachment_id"), "reports", ["attachment_id"], unique=False)
    op.create_index(op.f("ix_reports_created_at_id"), "reports", ["created_at", "id"], unique=False)
    op.create_index(op.f("ix_reports_message_id"), "reports", ["message_id"], unique=False)
    op.create_index(
        op.f("ix_reports_reported_member_id"), "reports", ["reported_member_id"], unique=False
    )
    op.create_index(op.f("ix_reports_reporter_id"), "reports", ["reporter_id"], unique=False)
    op.create_table(
        "saved_messages",
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("message_id", sa.Uuid(), nullable=False),
        sa.Column("saved_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["member_id"],
            ["members.id"],
            name=op.f("fk_saved_messages_member_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["message_id"],
            ["messages.id"],
            name=op.f("fk_saved_messages_message_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("member_id", "message_id", name=op.f("pk_saved_messages")),
    )
    op.create_index(
        op.f("ix_saved_messages_message_id"), "saved_messages", ["message_id"], unique=False
    )


def downgrade() -> None:
    op.drop_table("saved_messages")
    op.drop_table("reports")
    op.drop_table("messages")
    op.drop_table("channel_viewers")
    op.drop_table("channel_states")
    op.drop_table("channels")
    op.drop_table("mutes")
    op.drop_table("blocks")
