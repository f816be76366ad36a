from tests.support.environment import execute_sql


def post_action(client, appointment, action, **body):
    return client.post(f"/appointments/{appointment.id}/{action}", json=body)


def set_status_by_sql(appointment, status):
    execute_sql("UPDATE appointment SET status = %s WHERE id = %s", [status, appointment.id])
