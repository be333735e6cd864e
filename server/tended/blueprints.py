from flask_openapi3 import OpenAPI

from tended import app_links, backups, health, page_assets
from tended.apple import routes as apple_routes
from tended.auth import pages as auth_pages
from tended.auth import routes as auth_routes
from tended.entries import routes as entry_routes
from tended.guests import pages as guest_pages
from tended.guests import routes as guest_routes
from tended.imports import routes as import_routes
from tended.invites import pages as invite_pages
from tended.invites import routes as invite_routes
from tended.nests import routes as nest_routes
from tended.photos import routes as photo_routes
from tended.reminders import routes as reminder_routes
from tended.routines import routes as routine_routes
from tended.subjects import routes as subject_routes
from tended.subscriptions import commands as subscription_commands
from tended.subscriptions import routes as subscription_routes
from tended.trackers import routes as tracker_routes
from tended.users import routes as user_routes


def register_blueprints(app: OpenAPI) -> None:
    # All methods of one path belong in one blueprint: flask-openapi3 does not merge path items.
    app.register_api(apple_routes.public_api)
    app.register_api(auth_routes.public_api)
    app.register_api(auth_routes.api)
    app.register_api(entry_routes.api)
    app.register_api(entry_routes.feed_api)
    app.register_api(guest_routes.public_api)
    app.register_api(guest_routes.api)
    app.register_api(health.public_api)
    app.register_api(import_routes.api)
    app.register_api(invite_routes.api)
    app.register_api(nest_routes.api)
    app.register_api(photo_routes.public_api)
    app.register_api(photo_routes.api)
    app.register_api(reminder_routes.api)
    app.register_api(routine_routes.api)
    app.register_api(subject_routes.api)
    app.register_api(subscription_routes.api)
    app.register_api(tracker_routes.api)
    app.register_api(user_routes.api)

    app.register_blueprint(app_links.files)
    app.register_blueprint(auth_pages.pages)
    app.register_blueprint(guest_pages.pages)
    app.register_blueprint(invite_pages.pages)
    app.register_blueprint(page_assets.blueprint)

    app.cli.add_command(backups.commands)
    app.cli.add_command(subscription_commands.commands)
