from apiflask import APIBlueprint

blueprint = APIBlueprint("billing", __name__)
