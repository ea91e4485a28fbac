"""Catalog and academy."""

import sqlalchemy as sa
import sqlmodel.sql.sqltypes
from alembic import op

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.create_table(
        "catalog_items",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("title", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("description", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("category", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("image_id", sa.Uuid(), nullable=True),
        sa.Column("search_text", sa.String(collation="C"), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["image_id"],
            ["uploads.id"],
            name=op.f("fk_catalog_items_image_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_catalog_items")),
    )
    op.create_index(
        op.f("ix_catalog_items_category_created_at_id"),
        "catalog_items",
        ["category", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_catalog_items_created_at_id"), "catalog_items", ["created_at", "id"], unique=False
    )
    op.create_index(op.f("ix_catalog_items_image_id"), "catalog_items", ["image_id"], unique=False)
    op.create_index(
        op.f("ix_catalog_items_search_text"),
        "catalog_items",
        ["search_text"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.create_table(
        "courses",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("title", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("description", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("cover_id", sa.Uuid(), nullable=True),
        sa.Column("sort_index", sa.Integer(), nullable=False),
        sa.Column("is_published", sa.Boolean(), nullable=False),
        sa.Column("search_text", sa.String(collation="C"), nullable=False),
        sa.ForeignKeyConstraint(
            ["cover_id"], ["uploads.id"], name=op.f("fk_courses_cover_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_courses")),
    )
    op.create_index(op.f("ix_courses_cover_id"), "courses", ["cover_id"], unique=False)
    op.create_index(op.f("ix_courses_sort_index_id"), "courses", ["sort_index", "id"], unique=False)
    op.create_table(
        "catalog_favourites",
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("item_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["item_id"],
            ["catalog_items.id"],
            name=op.f("fk_catalog_favourites_item_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["member_id"],
            ["members.id"],
            name=op.f("fk_catalog_favourites_member_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("member_id", "item_id", name=op.f("pk_catalog_favourites")),
    )
    op.create_index(
        op.f("ix_catalog_favourites_item_id"), "catalog_favourites", ["item_id"], unique=False
    )
    op.create_table(
        "lessons",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("course_id", sa.Uuid(), nullable=False),
        sa.Column("title", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("body", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("video_id", sa.Uuid(), nullable=True),
        sa.Column("duration_minutes", sa.Integer(), nullable=True),
        sa.Column("reading_minutes", sa.Integer(), nullable=False),
        sa.Column("sort_index", sa.Integer(), nullable=False),
        sa.Column("is_published", sa.Boolean(), nullable=False),
        sa.Column("is_announced", sa.Boolean(), nullable=False),
        sa.Column("search_text", sa.String(collation="C"), nullable=False),
        sa.CheckConstraint("duration_minutes > 0", name=op.f("ck_lessons_positive_duration")),
        sa.ForeignKeyConstraint(
            ["course_id"], ["courses.id"], name=op.f("fk_lessons_course_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["video_id"], ["uploads.id"], name=op.f("fk_lessons_video_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_lessons")),
    )
    op.create_index(
        op.f("ix_lessons_course_id_sort_index_id"),
        "lessons",
        ["course_id", "sort_index", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_lessons_video_id"), "lessons", ["video_id"], unique=False)
    op.create_table(
        "lesson_files",
        sa.Column("lesson_id", sa.Uuid(), nullable=False),
        sa.Column("upload_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["lesson_id"],
            ["lessons.id"],
            name=op.f("fk_lesson_files_lesson_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["upload_id"], ["uploads.id"], name=op.f("fk_lesson_files_upload_id")
        ),
        sa.PrimaryKeyConstraint("lesson_id", "upload_id", name=op.f("pk_lesson_files")),
    )
    op.create_index(op.f("ix_lesson_files_upload_id"), "lesson_files", ["upload_id"], unique=False)
    op.create_table(
        "lesson_progress",
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("lesson_id", sa.Uuid(), nullable=False),
        sa.Column("completed_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("position_seconds", sa.Integer(), nullable=False),
        sa.Column("updated_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.CheckConstraint(
            "position_seconds >= 0", name=op.f("ck_lesson_progress_non_negative_position")
        ),
        sa.ForeignKeyConstraint(
            ["lesson_id"],
            ["lessons.id"],
            name=op.f("fk_lesson_progress_lesson_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["member_id"],
            ["members.id"],
            name=op.f("fk_lesson_progress_member_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("member_id", "lesson_id", name=op.f("pk_lesson_progress")),
    )
    op.create_index(
        op.f("ix_lesson_progress_lesson_id"), "lesson_progress", ["lesson_id"], unique=False
    )
    op.create_index(
        op.f("ix_lesson_progress_member_id_updated_at"),
        "lesson_progress",
        ["member_id", "updated_at"],
        unique=False,
    )


def downgrade() -> None:
    op.drop_table("lesson_progress")
    op.drop_table("lesson_files")
    op.drop_table("lessons")
    op.drop_table("catalog_favourites")
    op.drop_table("courses")
    op.drop_table("catalog_items")
