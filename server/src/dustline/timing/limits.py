from dustline.timing.durations import HOUR_MS

# Above any real value (the Dakar has 48-hour stages and 62-hour penalties), and low enough for
# a time plus its penalties to fit a 32-bit column.
MAX_DURATION_MS = 240 * HOUR_MS
MAX_PENALTY_COUNT = 50
MAX_REASON_LENGTH = 200
MAX_START_LIST_LENGTH = 5_000
MAX_START_INTERVAL_S = 3_600
MAX_CHANGE_PAGE_SIZE = 200
