"""The demo rally's accounts, one for each role."""

from stagewatch.api.schemas import Schema
from stagewatch.memberships.roles import Role


class Login(Schema):
    role: Role
    email: str
    display_name: str


LOGINS = [
    Login(role=Role.HQ, email="hq@example.com", display_name="Claire Dumont"),
    Login(role=Role.SC, email="sc@example.com", display_name="Marc Lejeune"),
    Login(role=Role.RACB, email="racb@example.com", display_name="Anne Peeters"),
    Login(role=Role.TRIPLE_ZERO, email="car000@example.com", display_name="Luc Servais"),
    Login(role=Role.DOUBLE_ZERO, email="car00@example.com", display_name="Wout Claes"),
    Login(role=Role.ZERO, email="car0@example.com", display_name="Élise Collard"),
    Login(role=Role.CC, email="cc@example.com", display_name="Thomas Renard"),
    Login(role=Role.TC, email="tc@example.com", display_name="Katrien Maes"),
    Login(role=Role.MED, email="medical@example.com", display_name="Dr Samira Haddad"),
    Login(role=Role.REC, email="recovery@example.com", display_name="Jonas Heinen"),
]
