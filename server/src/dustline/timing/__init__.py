"""Stage times, penalties, start lists, their change log and the timing file import."""
