from enum import StrEnum


class Role(StrEnum):
    TRIPLE_ZERO = "000"
    DOUBLE_ZERO = "00"
    ZERO = "0"
    RACB = "RACB"
    SC = "SC"
    CC = "CC"
    TC = "TC"
    MED = "MED"
    REC = "REC"
    HQ = "HQ"


ALL_ROLES = frozenset(Role)
HQ_ONLY = frozenset({Role.HQ})
CONTROL_ROLES = frozenset({Role.HQ, Role.SC})
RESPONDER_ROLES = frozenset({Role.MED, Role.REC})
