from dustline.timing.durations import HOUR_MS

# Above any real value (the Dakar has 48-hour stages and 62-hour penalties), and low enough for
# a time plus its penalties to fit a 32-bit column.
MAX_DURATION_MS = 240 * HOUR_MS
MAX_PENALTY_COUNT = 50
