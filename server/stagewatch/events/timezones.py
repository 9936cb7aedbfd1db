"""IANA timezone names, from the tzdata package so that every host has the same ones."""

import functools
from importlib import resources


def _read_tzdata_lines(path: str) -> list[str]:
    lines = resources.files("tzdata").joinpath(path).read_text(encoding="utf-8").splitlines()
    return [line for line in lines if not line.startswith("#")]


@functools.cache
def list_timezone_names() -> list[str]:
    """Return the current name of every country's zones, and UTC."""
    names = (line.split("\t")[2] for line in _read_tzdata_lines("zoneinfo/zone.tab"))
    return [*sorted(names), "UTC"]


@functools.cache
def _load_accepted_names() -> frozenset[str]:
    """Includes obsolete aliases, because phones still report names such as Asia/Calcutta."""
    # "Factory" is the database's placeholder for an unset zone, and phones cannot format it.
    return frozenset(_read_tzdata_lines("zones")) - {"Factory"}


def validate_timezone_name(name: str) -> str:
    if name not in _load_accepted_names():
        raise ValueError("timezone must be an IANA timezone name")
    return name
