from tests.support.factories import create_department


def build_doctor_body(clinic, **overrides):
    return {
        "name": "Dr Suresh Menon",
        "specialty": "Orthopaedics",
        "departmentId": create_department(clinic).id,
        "registrationNo": "MMC 2004/02/0871",
        "feePaise": 70000,
        **overrides,
    }
