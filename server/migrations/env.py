from alembic import context
from sqlalchemy import NullPool, create_engine

from ourela.core.settings import get_settings
from ourela.tables import metadata

# A caller can pass another database in `Config.attributes`.
url = context.config.attributes.get("url") or get_settings().sqlalchemy_url

with create_engine(url, poolclass=NullPool).connect() as connection:
    context.configure(connection=connection, target_metadata=metadata)
    with context.begin_transaction():
        context.run_migrations()
