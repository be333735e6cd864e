"""The development entry point: the production application with test logins and CORS."""

import logging

from flask_cors import CORS

from dev import routes
from dev.commands import commands
from dev.settings import DevSettings
from tended import create_app

app = create_app(DevSettings())
app.register_api(routes.public_api)
app.register_api(routes.api)
app.cli.add_command(commands)
CORS(app, expose_headers=["X-Server-Time"], max_age=3600)

# The application logs each request already.
logging.getLogger("werkzeug").setLevel(logging.WARNING)
