from functools import partialmethod


class ApiClient:
    """Sends requests to the application as one user, or with no token. Usable from threads."""

    def __init__(self, app, session=None):
        self.app = app
        self.user_id = session["user"]["id"] if session else None
        self.email = session["user"]["email"] if session else None
        self.headers = {"Authorization": f"Bearer {session['sessionToken']}"} if session else {}

    def request(self, method, path, json=None, *, headers=None, **options):
        headers = self.headers | (headers or {})
        if json is not None:
            options["json"] = json
        return self.app.test_client().open(path, method=method, headers=headers, **options)

    get = partialmethod(request, "GET")
    post = partialmethod(request, "POST")
    put = partialmethod(request, "PUT")
    patch = partialmethod(request, "PATCH")
    delete = partialmethod(request, "DELETE")


def get_body(response):
    """Return the JSON body of a request that must have succeeded."""
    assert response.status_code < 300, response.text
    return response.json


def get_error(response):
    return response.status_code, response.json["code"]


def get_outcomes(response):
    """Return "accepted" or the error code for each item of an entry batch."""
    return [
        result["error"]["code"] if result["status"] == "rejected" else result["status"]
        for result in get_body(response)["results"]
    ]
