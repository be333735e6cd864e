from tended.api import create_public_api_blueprint
from tended.apple import schemas, service
from tended.auth.schemas import Session
from tended.rate_limits import limiter

public_api = create_public_api_blueprint("apple")


@public_api.post("/auth/apple", responses={200: Session})
@limiter.limit("200 per hour")
def sign_in_with_apple(body: schemas.AppleCredentials) -> Session:
    return service.sign_in_with_apple(body)
