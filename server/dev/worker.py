from dev.settings import DevSettings
from tended import create_app

app = create_app(DevSettings()).extensions["celery"]
