"""A valid body for each operation that has required fields, as the base of invalid ones.

An id is written as None, and the sample event supplies it by the field's name.
"""

from tests.tracking.fixes import build_fix, format_time

_REGISTRATION = {
    "categoryId": None,
    "name": "Ines Roca",
    "birthDate": "1990-05-02",
    "nationality": "ES",
    "licenceNo": "ES-1",
    "bloodType": "O+",
    "emergencyName": "Pau Roca",
    "emergencyPhone": "+34612345678",
    "vehicleMake": "KTM",
    "vehicleModel": "450",
}

VALID_BODIES = {
    "correct_registration": _REGISTRATION,
    "create_category": {"name": "Quads", "colour": "#c2410c"},
    "create_competitor": {"raceNumber": 7, "name": "Ines Roca", "categoryId": None},
    "create_event": {"name": "Baja", "startDate": "2027-03-09", "endDate": "2027-03-13"},
    "create_logistics_option": {"name": "Tent", "price": "10"},
    "create_news_item": {"title": "Start", "bodyHtml": "<p>Go</p>"},
    "create_penalty": {"competitorId": None, "durationMs": 60_000, "reason": "Speeding"},
    "create_photo": {"mediaId": None},
    "create_registration": _REGISTRATION,
    "create_schedule_item": {"day": "2027-03-09", "startTime": "08:00", "title": "Briefing"},
    "create_series": {"name": "Desert Cup"},
    "create_stage": {"number": 9, "name": "Dunes", "date": "2027-03-10"},
    "create_stream": {"title": "Finish", "hlsUrl": "https://video.example.com/finish.m3u8"},
    "generate_start_list": {"order": "race_number", "firstStartTime": "08:00", "intervalS": 60},
    "preview_route": {"mediaId": None},
    "refresh_session": {"refreshToken": None},
    "reject_press_request": {"reason": "Unknown outlet"},
    "reject_registration": {"reason": "Expired licence"},
    "replace_route": {"mediaId": None},
    "report_sos": {
        "kind": "medical",
        "position": {"lat": 0, "lng": 0, "recordedAt": format_time(0)},
    },
    "request_code": {"email": "ines@example.com"},
    "request_press_access": {"outlet": "Rally Weekly"},
    "save_points_table": {"points": [25, 20]},
    "save_stage_time": {"timeMs": 3_600_000},
    "set_stage_status": {"status": "provisional"},
    "set_start_time": {"startTime": "08:00"},
    "sign_out": {"refreshToken": None},
    "update_me": {"displayName": "Ines"},
    "update_route": {"waypoints": [{"number": 1, "name": "Gate", "radiusM": 50}]},
    "upload_fixes": {"fixes": [build_fix(0, lat=0, lng=0)]},
    "verify_code": {"email": "ines@example.com", "code": "123456"},
}
