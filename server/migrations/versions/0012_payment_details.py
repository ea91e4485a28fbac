"""Give ateliers a payment link and a Pix key."""

import sqlalchemy as sa
from alembic import op

revision = "0012"
down_revision = "0011"

COLUMN_NAMES = ("payment_url", "pix_key", "pix_city")


def upgrade() -> None:
    for name in COLUMN_NAMES:
        op.add_column("ateliers", sa.Column(name, sa.String()))


def downgrade() -> None:
    for name in COLUMN_NAMES:
        op.drop_column("ateliers", name)
