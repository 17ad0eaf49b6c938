from dev.app import create_dev_app

celery = create_dev_app().extensions["celery"]
