from apiflask import APIBlueprint

from baari.billing import models  # noqa: F401

blueprint = APIBlueprint("billing", __name__)
