from sqlalchemy import text

from ourela.core.database import open_snapshot

PREPARED_STATEMENTS = text("SELECT statement FROM pg_prepared_statements")


async def read_in_snapshot(statement):
    async with open_snapshot() as session:
        return (await session.exec(statement)).scalars().all()


def test_a_statement_repeated_in_snapshots_stays_prepared(run_async):
    for _ in range(2):
        run_async(read_in_snapshot, text("SELECT 'repeated'"))

    assert "SELECT 'repeated'" in run_async(read_in_snapshot, PREPARED_STATEMENTS)
