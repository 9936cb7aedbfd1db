"""IANA timezone names, from the tzdata package so that every host accepts the same ones."""

import functools
from importlib import resources


@functools.cache
def list_timezone_names() -> list[str]:
    names = resources.files("tzdata").joinpath("zones").read_text().split()
    # "Factory" is the database's placeholder for an unset zone, and phones cannot format it.
    return sorted(name for name in names if name != "Factory")


def validate_timezone_name(name: str) -> str:
    if name not in list_timezone_names():
        raise ValueError("timezone must be an IANA timezone name")
    return name
