from contextlib import contextmanager

from sqlalchemy import event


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
