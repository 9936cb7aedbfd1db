"""Pauses requests at the stage lock, which makes a race deterministic."""

from contextlib import contextmanager

import psycopg

from tests.waiting import wait_until

COUNT_LOCK_WAITERS = """
    SELECT count(*) FROM pg_stat_activity
    WHERE datname = current_database() AND wait_event_type = 'Lock'
"""


@contextmanager
def hold_stage_lock(settings, stage):
    with psycopg.connect(settings.database_url) as connection:
        connection.execute("SELECT 1 FROM stages WHERE id = %s FOR UPDATE", [stage.id])
        yield


def wait_for_lock_waiters(database, expected_count):
    wait_until(lambda: database.execute(COUNT_LOCK_WAITERS).fetchone() == (expected_count,))
