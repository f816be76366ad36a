from apiflask import APIBlueprint

blueprint = APIBlueprint("recalls", __name__)
