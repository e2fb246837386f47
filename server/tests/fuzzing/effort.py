"""`FUZZ_FACTOR=100 pytest tests/fuzzing` generates a hundred times as many examples."""

import os

from hypothesis import HealthCheck, settings

FUZZ_FACTOR = int(os.environ.get("FUZZ_FACTOR", 1))


def create_fuzz_settings(example_count, **options):
    return settings(
        max_examples=example_count * FUZZ_FACTOR, suppress_health_check=list(HealthCheck), **options
    )
