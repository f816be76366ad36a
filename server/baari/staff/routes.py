from apiflask import APIBlueprint

blueprint = APIBlueprint("staff", __name__)
