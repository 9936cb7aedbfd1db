"""Hypothesis strategies for the JSON Schema keywords that openapi.json uses."""

from datetime import datetime, timedelta, timezone

from hypothesis import strategies as st

json_values = st.recursive(
    st.none() | st.booleans() | st.integers() | st.floats() | st.text(),
    lambda children: st.lists(children) | st.dictionaries(st.text(), children),
    max_leaves=3,
)
utc_offsets = st.integers(-1439, 1439).map(lambda minutes: timezone(timedelta(minutes=minutes)))
# Converting these to UTC leaves the range of both Python and PostgreSQL.
extreme_timestamps = st.sampled_from(["0001-01-01T00:00:00+23:59", "9999-12-31T23:59:59-23:59"])

STRATEGIES_BY_FORMAT = {
    "uuid": st.uuids().map(str),
    "email": st.from_regex(r"\w{1,8}@example\.com", fullmatch=True),
    "date": st.dates().map(str),
    "date-time": st.datetimes(timezones=utc_offsets).map(datetime.isoformat) | extreme_timestamps,
    "binary": st.binary(),
}


def resolve_reference(schema, document):
    if "$ref" not in schema:
        return schema
    return document["components"]["schemas"][schema["$ref"].rpartition("/")[2]]


def build_strategy(schema, document):
    """Return a strategy for the values that `schema` allows."""
    schema = resolve_reference(schema, document)
    match schema:
        case {"anyOf": alternatives}:
            return st.one_of([build_strategy(each, document) for each in alternatives])
        case {"enum": values}:
            return st.sampled_from(values)
        case {"format": name}:
            return STRATEGIES_BY_FORMAT[name]
        case {"pattern": pattern}:
            return st.from_regex(pattern)
        case {"type": "string"}:
            return st.text(min_size=schema.get("minLength", 0), max_size=schema.get("maxLength"))
        case {"type": "integer"}:
            return st.integers(schema.get("minimum"), schema.get("maximum"))
        case {"type": "number"}:
            minimum = schema.get("minimum", schema.get("exclusiveMinimum"))
            return st.floats(minimum, schema.get("maximum"))
        case {"type": "array"}:
            return st.lists(build_strategy(schema["items"], document), max_size=3)
        case {"type": "boolean"}:
            return st.booleans()
        case {"type": "null"}:
            return st.none()
    raise ValueError(f"No strategy for schema {schema}")
