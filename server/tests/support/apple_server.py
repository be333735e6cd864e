"""A stand-in for Apple's keys, token and revocation endpoints, built from Apple's documentation."""

import secrets
import time
from contextlib import contextmanager
from hashlib import sha256
from threading import Thread

import jwt
from cryptography.hazmat.primitives import serialization
from cryptography.hazmat.primitives.asymmetric import ec, rsa
from flask import Flask, request
from jwt.algorithms import RSAAlgorithm
from werkzeug.serving import make_server

ISSUER = "https://appleid.apple.com"
CLIENT_ID = "app.tended.test"
TEAM_ID = "TEAM123456"
SIGNING_KEY_ID = "apple-key"


def generate_signing_key():
    return rsa.generate_private_key(public_exponent=65537, key_size=2048)


class AppleServer:
    def __init__(self):
        self.signing_key = generate_signing_key()
        self.client_key = ec.generate_private_key(ec.SECP256R1())
        self.subjects_by_code = {}
        self.revoked_tokens = []
        self.app = Flask(__name__)
        self.app.get("/auth/keys")(self.list_keys)
        self.app.post("/auth/token")(self.exchange_code)
        self.app.post("/auth/revoke")(self.revoke_token)

    @contextmanager
    def listen(self):
        """Serve on loopback, and yield the settings with which Tended reaches this server."""
        server = make_server("127.0.0.1", 0, self.app)
        Thread(target=server.serve_forever, daemon=True).start()
        private_key = self.client_key.private_bytes(
            serialization.Encoding.PEM,
            serialization.PrivateFormat.PKCS8,
            serialization.NoEncryption(),
        )
        try:
            yield {
                "APPLE_BASE_URL": f"http://127.0.0.1:{server.port}",
                "APPLE_CLIENT_ID": CLIENT_ID,
                "APPLE_TEAM_ID": TEAM_ID,
                "APPLE_KEY_ID": "client-key",
                "APPLE_PRIVATE_KEY": private_key.decode(),
            }
        finally:
            server.shutdown()

    def authorize(self, sub="apple-user", **claims):
        """Return the body of `POST /auth/apple` after the user has agreed on the phone."""
        nonce, code = secrets.token_hex(), secrets.token_hex()
        self.subjects_by_code[code] = sub
        claims = {"nonce": sha256(nonce.encode()).hexdigest(), **claims}
        return {
            "identityToken": self.sign_token(sub, **claims),
            "nonce": nonce,
            "authorizationCode": code,
        }

    def sign_token(self, sub, key=None, key_id=SIGNING_KEY_ID, **claims):
        now = int(time.time())
        claims = {
            "iss": ISSUER,
            "aud": CLIENT_ID,
            "sub": sub,
            "iat": now,
            "exp": now + 600,
        } | claims
        return jwt.encode(
            claims, jwt.Key.load(key or self.signing_key, "RS256"), "RS256", {"kid": key_id}
        )

    def list_keys(self):
        key = RSAAlgorithm.to_jwk(self.signing_key.public_key(), as_dict=True)
        return {"keys": [{**key, "kid": SIGNING_KEY_ID, "alg": "RS256", "use": "sig"}]}

    def exchange_code(self):
        if not self.is_client_valid():
            return {"error": "invalid_client"}, 400
        subject = self.subjects_by_code.pop(request.form["code"], None)
        if subject is None or request.form["grant_type"] != "authorization_code":
            return {"error": "invalid_grant"}, 400
        return {"refresh_token": f"refresh-{subject}", "id_token": self.sign_token(subject)}

    def revoke_token(self):
        if not self.is_client_valid():
            return {"error": "invalid_client"}, 400
        self.revoked_tokens.append(request.form["token"])
        return ""

    def is_client_valid(self):
        claims = jwt.decode(
            request.form["client_secret"],
            jwt.Key.load(self.client_key.public_key(), "ES256"),
            ["ES256"],
            audience=ISSUER,
        )
        return (claims["iss"], claims["sub"], request.form["client_id"]) == (
            TEAM_ID,
            CLIENT_ID,
            CLIENT_ID,
        )


APPLE_SERVER = AppleServer()
