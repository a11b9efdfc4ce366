from config.env import env

CELERY_BROKER_URL = env.str("REDIS_URL")
CELERY_BROKER_CONNECTION_MAX_RETRIES = None
# With ack emulation, kombu 5.7 crashes a worker that holds a message when Redis disconnects. No
# message needs redelivery, because the periodic tasks find pending work in the database.
CELERY_BROKER_TRANSPORT_OPTIONS = {"ack_emulation": False}
CELERY_TASK_IGNORE_RESULT = True
CELERY_WORKER_HIJACK_ROOT_LOGGER = False

TASK_INTERVAL_SECONDS = {
    "accounts.tasks.delete_expired_credentials": 60 * 60,
    "accounts.tasks.send_pending_reset_codes": 60,
    "store.tasks.retry_pending_refunds": 60,
    "store.tasks.send_pending_order_emails": 60,
    "store.tasks.settle_pending_orders": 60,
}

# With `expires`, workers that return from an outage discard the runs that they missed.
CELERY_BEAT_SCHEDULE = {
    task_name: {"task": task_name, "schedule": interval, "options": {"expires": interval}}
    for task_name, interval in TASK_INTERVAL_SECONDS.items()
}
