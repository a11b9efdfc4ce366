"""The production settings behind one proxy, with the fake payment gateway.

The system tests and the benchmarks run their processes with this module.
"""

import os

os.environ.update(
    SECRET_KEY="a-loopback-key-that-is-long-enough-for-the-deployment-checks",
    ALLOWED_HOSTS="127.0.0.1",
    PROXY_COUNT="1",
    DEFAULT_FROM_EMAIL="hello@tendling.example",
)

from config.settings import *  # noqa: F403
from config.settings import base, tasks

INSTALLED_APPS = [*base.INSTALLED_APPS, "dev"]
PAYMENT_GATEWAY = "dev.payments.fake_gateway.FakeGateway"

# The production intervals range from a minute to an hour, which is too long for a test to wait.
BEAT_INTERVAL_SECONDS = 3
CELERY_BEAT_SCHEDULE = {
    name: entry | {"schedule": BEAT_INTERVAL_SECONDS}
    for name, entry in tasks.CELERY_BEAT_SCHEDULE.items()
}
