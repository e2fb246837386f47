"""The replay's SQL. Lists travel as JSON, which psycopg sends several times as fast as arrays."""

from sqlalchemy import text

# `:windows` stands in for the runs of the competitors who have none.
SELECT_TRAILS = text("""
    SELECT run.competitor_id, coalesce(start_times.start_at, started_at, first_fix_at),
        first_fix_at, last_fix_at
    FROM (
        SELECT competitor_id, started_at,
            coalesce(started_at - :start_margin, window_start) AS from_at,
            CASE phase WHEN 'finished' THEN last_fix_at
                ELSE least(advanced_at + :retirement_margin, window_end) END AS to_at
        FROM stage_runs WHERE stage_id = :stage_id AND phase <> 'not_started'
        UNION ALL
        SELECT competitor_id, NULL, start, "end"
        FROM json_to_recordset(CAST(:windows AS json))
            AS time_window (competitor_id uuid, start timestamptz, "end" timestamptz)
    ) AS run
    LEFT JOIN start_times ON stage_id = :stage_id AND start_times.competitor_id = run.competitor_id
    CROSS JOIN LATERAL (
        SELECT min(recorded_at) AS first_fix_at, max(recorded_at) AS last_fix_at FROM fixes
        WHERE competitor_id = run.competitor_id AND recorded_at BETWEEN from_at AND to_at
        OFFSET 0
    ) AS trail
    WHERE first_fix_at < last_fix_at
    ORDER BY run.competitor_id
""")

# Returns a `ReplayWindow` as JSON, which `format` writes faster than the JSON functions do.
# A track spans the window and the nearest fix on either side.
# `OFFSET 0`, here and above, keeps the planner from repeating a subquery at each use of its value.
_WINDOW_TEMPLATE = """
    SELECT format('{{"stepS":%s,"tracks":[%s]}}', :step_s, string_agg(track.content, ','))
    FROM json_to_recordset(CAST(:trails AS json)) AS trail (
        competitor_id uuid, start_at timestamptz, first_fix_at timestamptz, last_fix_at timestamptz
    )
    CROSS JOIN LATERAL (
        SELECT start_at + make_interval(secs => :from_s) AS window_start,
            start_at + make_interval(secs => :to_s) AS window_end
        OFFSET 0
    ) AS time_window
    CROSS JOIN LATERAL (
        SELECT coalesce((
            SELECT recorded_at FROM fixes WHERE competitor_id = trail.competitor_id
                AND window_start > first_fix_at AND recorded_at <= least(window_start, last_fix_at)
            ORDER BY recorded_at DESC LIMIT 1
        ), first_fix_at) AS from_at, coalesce((
            SELECT recorded_at FROM fixes WHERE competitor_id = trail.competitor_id
                AND window_end < last_fix_at AND recorded_at >= greatest(window_end, first_fix_at)
            ORDER BY recorded_at LIMIT 1
        ), last_fix_at) AS to_at
        OFFSET 0
    ) AS bounds
    CROSS JOIN LATERAL (
        SELECT format(
            '{{"competitorId":"%s","timesS":[%s],"lats":[%s],"lngs":[%s]}}',
            trail.competitor_id,
            string_agg(CAST(date_part('epoch', recorded_at - start_at) AS int)::text, ','),
            string_agg((round(lat * 1e5) / 1e5)::text, ','),
            string_agg((round(lng * 1e5) / 1e5)::text, ',')
        ) AS content
        FROM ({samples_query} ORDER BY recorded_at) AS sample
        HAVING count(*) > 0
    ) AS track
"""

# Both select the ends of the track, and the last fix at or before each step.
_SAMPLES_BY_SCAN = """
    SELECT recorded_at, lat, lng FROM (
        SELECT *, lead(step_index) OVER (ORDER BY recorded_at) AS next_step_index FROM (
            SELECT recorded_at, lat, lng,
                ceil(date_part('epoch', recorded_at - window_start) / :step_s) AS step_index
            FROM fixes
            WHERE competitor_id = trail.competitor_id AND recorded_at BETWEEN from_at AND to_at
            ORDER BY recorded_at
        ) AS fix
    ) AS fix
    WHERE step_index IS DISTINCT FROM next_step_index OR recorded_at = from_at
"""
_SAMPLES_BY_LOOKUP = """
    SELECT DISTINCT fix.* FROM (
        SELECT step_at
        FROM generate_series(window_start, to_at, make_interval(secs => :step_s)) AS step_at
        WHERE step_at > from_at
        UNION ALL VALUES (from_at), (to_at)
    ) AS step
    CROSS JOIN LATERAL (
        SELECT recorded_at, lat, lng FROM fixes
        WHERE competitor_id = trail.competitor_id AND recorded_at <= step_at
        ORDER BY recorded_at DESC LIMIT 1
    ) AS fix
"""

SELECT_WINDOW_BY_SCAN = text(_WINDOW_TEMPLATE.format(samples_query=_SAMPLES_BY_SCAN))
SELECT_WINDOW_BY_LOOKUP = text(_WINDOW_TEMPLATE.format(samples_query=_SAMPLES_BY_LOOKUP))
