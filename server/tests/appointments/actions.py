def post_action(client, appointment, action, **body):
    return client.post(f"/appointments/{appointment.id}/{action}", json=body)
