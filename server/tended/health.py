from typing import Literal

from sqlalchemy import select

from tended.api import create_public_api_blueprint
from tended.database import db
from tended.schemas import ApiModel

public_api = create_public_api_blueprint("health")


class Health(ApiModel):
    status: Literal["ok"]


@public_api.get("/health", responses={200: Health})
def get_health() -> Health:
    """Report whether this instance can reach the database."""
    db.session.execute(select(1))
    return Health(status="ok")
