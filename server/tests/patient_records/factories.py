def build_identity(**overrides):
    return {
        "name": "Asha Kulkarni",
        "phone": "9822012345",
        "birthYear": 1975,
        "sex": "f",
    } | overrides


def open_record(client, patient_id):
    return client.post(f"/patients/{patient_id}/open")
