import time

TIMEOUT_S = 30
POLL_INTERVAL_S = 0.02


def wait_until(predicate):
    """Poll a condition that another thread or process changes, and return its truthy value."""
    deadline = time.monotonic() + TIMEOUT_S
    while not (value := predicate()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"{predicate.__qualname__} was false for {TIMEOUT_S} s")
        time.sleep(POLL_INTERVAL_S)
    return value
