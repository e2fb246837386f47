"""Bounds on an uploaded table, about ten times a Dakar-sized entry list."""

MAX_FILE_BYTES = 5 * 1024 * 1024
MAX_UNCOMPRESSED_BYTES = 30 * 1024 * 1024
MAX_ROW_COUNT = 5_000
MAX_COLUMN_COUNT = 200
MAX_SHEET_COUNT = 50
MAX_ROWS_ABOVE_HEADER = 50
