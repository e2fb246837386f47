"""The order and start times of a stage."""
