import pytest


@pytest.mark.parametrize("name", ["apple-app-site-association", "assetlinks.json"])
def test_unconfigured_file_is_not_found(anonymous, name):
    assert anonymous.get(f"/.well-known/{name}").status_code == 404


def test_apple_file_names_app_and_paths(app, anonymous, monkeypatch):
    monkeypatch.setitem(app.config, "APPLE_APP_ID", "ABCDE12345.com.example.tended")

    response = anonymous.get("/.well-known/apple-app-site-association")

    assert response.json["applinks"]["details"] == [
        {
            "appIDs": ["ABCDE12345.com.example.tended"],
            "components": [{"/": "/sign-in/*"}, {"/": "/join/*"}, {"/": "/visit/*"}],
        }
    ]


def test_android_file_names_package_and_certificates(app, anonymous, monkeypatch):
    monkeypatch.setitem(app.config, "ANDROID_PACKAGE_NAME", "com.example.tended")
    monkeypatch.setitem(app.config, "ANDROID_CERTIFICATE_FINGERPRINTS", "AA:BB, CC:DD")

    [statement] = anonymous.get("/.well-known/assetlinks.json").json

    assert statement["target"] == {
        "namespace": "android_app",
        "package_name": "com.example.tended",
        "sha256_cert_fingerprints": ["AA:BB", "CC:DD"],
    }
