def test_name_is_saved_with_normalized_whitespace(desk_client):
    desk_client.patch("/me", json={"name": " प्रिया  D'Souza "})

    assert desk_client.get("/me").json["name"] == "प्रिया D'Souza"


def test_blank_name_gets_a_field_error(desk_client):
    assert list(desk_client.patch("/me", json={"name": " "}).json["fieldErrors"]) == ["name"]
