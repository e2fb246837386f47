from datetime import UTC

from hypothesis import strategies as st

from tests.tracking.fixes import format_time

texts = st.text(st.characters(exclude_categories=()), max_size=20)
scalars = st.one_of(
    st.none(),
    st.booleans(),
    st.integers(),
    st.floats(),
    texts,
    st.datetimes(timezones=st.sampled_from([None, UTC])).map(lambda time: time.isoformat()),
)
json_values = st.recursive(
    scalars,
    lambda values: st.lists(values, max_size=4) | st.dictionaries(texts, values, max_size=4),
    max_leaves=8,
)
recent_times = st.integers(-100_000, 1000).map(format_time)


def vary_fields(**valid_values):
    """Objects with mostly valid fields: up to two are replaced by any JSON value."""
    changes = st.dictionaries(st.sampled_from(list(valid_values)), json_values, max_size=2)
    return st.builds(lambda valid, new: valid | new, st.fixed_dictionaries(valid_values), changes)


@st.composite
def damage_bytes(draw, content):
    """`content` with a few of its ranges replaced by arbitrary bytes."""
    for _ in range(draw(st.integers(1, 3))):
        start = draw(st.integers(0, len(content)))
        end = start + draw(st.integers(0, 8))
        content = content[:start] + draw(st.binary(max_size=8)) + content[end:]
    return content
