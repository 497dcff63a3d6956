from config.celery import app


def test_every_scheduled_task_exists(settings):
    app.loader.import_default_modules()

    assert settings.CELERY_BEAT_SCHEDULE.keys() <= app.tasks.keys()
