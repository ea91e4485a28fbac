from uuid import uuid4

from tests.support.sales import read_json


def create_client(member, **fields):
    return read_json(member.post("/clients", json={"clientName": "Beatriz Lima", **fields}))


def get_client(member, client_id):
    return read_json(member.get(f"/clients/{client_id}"))


def list_history(member, client_id, **parameters):
    return read_json(member.get(f"/clients/{client_id}/history", params=parameters))["items"]


def put_measurements(member, client_id, values_by_label, set_id=None, **fields):
    measurements = [{"label": label, "value": value} for label, value in values_by_label.items()]
    return member.put(
        f"/clients/{client_id}/measurement-sets/{set_id or uuid4()}",
        json={"measurements": measurements, **fields},
    )
