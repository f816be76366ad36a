from apiflask import APIBlueprint

blueprint = APIBlueprint("waiting_room", __name__)
