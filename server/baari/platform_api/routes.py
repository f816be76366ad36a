from apiflask import APIBlueprint

blueprint = APIBlueprint("platform_api", __name__)
