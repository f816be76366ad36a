from apiflask import APIBlueprint
from sqlalchemy import select

from baari.core.access import allow_public
from baari.core.database import db
from baari.core.schemas import NO_CONTENT

blueprint = APIBlueprint("health", __name__)


@blueprint.get("/health")
@allow_public
@blueprint.output({}, status_code=204)
def check_health() -> str:
    """Readiness: 503 while PostgreSQL is unreachable. The desk works without Redis."""
    db.session.execute(select(1))
    return NO_CONTENT


@blueprint.get("/health/live")
@allow_public
@blueprint.output({}, status_code=204)
def check_liveness() -> str:
    """Liveness: the process answers, whatever the state of its dependencies."""
    return NO_CONTENT
