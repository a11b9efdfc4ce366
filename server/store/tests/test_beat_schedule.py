from config import celery_app


def test_every_scheduled_task_is_registered(settings):
    celery_app.autodiscover_tasks(force=True)

    scheduled_names = {entry["task"] for entry in settings.CELERY_BEAT_SCHEDULE.values()}

    assert scheduled_names <= set(celery_app.tasks)
