"""Converts the ways in which entry lists name a country to ISO 3166-1 alpha-2."""

from functools import cache

import pycountry

from dustline.spreadsheets.headers import normalize_label

# Federations print IOC codes. These are the ones that differ from ISO alpha-3, followed by
# common names that ISO does not list. "BRN" is Bahrain for the IOC and Brunei for ISO.
_ALIASES = """
    ALG:DZ ANG:AO BAH:BS BAN:BD BAR:BB BER:BM BIZ:BZ BOT:BW BRU:BN BUL:BG BUR:BF CAM:KH CGO:CG
    CHA:TD CHI:CL CRC:CR CRO:HR DEN:DK ESA:SV FIJ:FJ GAM:GM GER:DE GRE:GR GUA:GT GUI:GN HAI:HT
    HON:HN INA:ID IRI:IR KOS:XK KSA:SA KUW:KW LAT:LV LBA:LY LES:LS LIB:LB MAD:MG MAS:MY MAW:MW
    MGL:MN MON:MC MRI:MU MTN:MR MYA:MM NCA:NI NED:NL NEP:NP NGR:NG NIG:NE OMA:OM PAR:PY PHI:PH
    PLE:PS POR:PT PUR:PR RSA:ZA SEY:SC SIN:SG SLO:SI SRI:LK SUD:SD SUI:CH TAN:TZ TOG:TG TPE:TW
    TRI:TT UAE:AE URU:UY VIE:VN ZAM:ZM ZIM:ZW
    XK:XK Kosovo:XK UK:GB GreatBritain:GB England:GB Scotland:GB Wales:GB Russia:RU Turkey:TR
    Holland:NL IvoryCoast:CI
"""
_AMBIGUOUS_CODE = "brn"
_ISO_FIELDS = ("alpha_2", "alpha_3", "name", "official_name", "common_name")


def parse_nationality(text: str) -> str | None:
    """Accepts an ISO or IOC code or an English name. Returns None for anything else."""
    return _build_codes_by_label().get(normalize_label(text))


@cache
def _build_codes_by_label() -> dict[str, str]:
    codes = {
        normalize_label(getattr(country, field)): country.alpha_2
        for country in pycountry.countries
        for field in _ISO_FIELDS
        if hasattr(country, field)
    }
    del codes[_AMBIGUOUS_CODE]
    aliases = (alias.split(":") for alias in _ALIASES.split())
    return codes | {normalize_label(label): code for label, code in aliases}
