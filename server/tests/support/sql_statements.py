from contextlib import contextmanager

from sqlalchemy import event, text

from tests.support.processes import wait_until


@contextmanager
def record_statements(database):
    """Collect the (SQL, parameters) of each statement that runs inside the block."""
    statements = []

    def append_statement(_connection, _cursor, statement, parameters, _context, _is_many):
        statements.append((statement, parameters))

    event.listen(database.engine.sync_engine, "before_cursor_execute", append_statement)
    try:
        yield statements
    finally:
        event.remove(database.engine.sync_engine, "before_cursor_execute", append_statement)


async def wait_for_lock_contention(database):
    """Return once a statement is waiting for another transaction's lock."""
    statement = text(
        "SELECT 1 FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'"
    )

    async def is_statement_waiting():
        return (await database.execute(statement)).first()

    await wait_until(is_statement_waiting)
