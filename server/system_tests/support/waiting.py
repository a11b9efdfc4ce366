import time

# Generous, because a passing test never waits this long and CI machines can be slow.
WAIT_TIMEOUT_SECONDS = 60


def wait_until(get_result, *, timeout=WAIT_TIMEOUT_SECONDS):
    """Return the first truthy value of `get_result()`."""
    deadline = time.monotonic() + timeout
    while not (result := get_result()):
        assert time.monotonic() < deadline, f"The condition was still false after {timeout} s."
        time.sleep(0.1)
    return result
