from apiflask import APIBlueprint

blueprint = APIBlueprint("clinics", __name__)
