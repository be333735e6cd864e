"""The files with which iOS and Android let the app open this server's links."""

from typing import Any

from flask import Blueprint, abort, current_app

APP_LINK_PATHS = ("/sign-in/*", "/join/*", "/visit/*")

files = Blueprint("app_links", __name__, url_prefix="/.well-known")


@files.get("/apple-app-site-association")
def get_apple_association() -> dict[str, Any]:
    app_id = current_app.config["APPLE_APP_ID"] or abort(404)
    components = [{"/": path} for path in APP_LINK_PATHS]
    return {"applinks": {"details": [{"appIDs": [app_id], "components": components}]}}


@files.get("/assetlinks.json")
def get_android_association() -> list[dict[str, Any]]:
    fingerprints = current_app.config["ANDROID_CERTIFICATE_FINGERPRINTS"] or abort(404)
    target = {
        "namespace": "android_app",
        "package_name": current_app.config["ANDROID_PACKAGE_NAME"] or abort(404),
        "sha256_cert_fingerprints": [value.strip() for value in fingerprints.split(",")],
    }
    return [{"relation": ["delegate_permission/common.handle_all_urls"], "target": target}]
