from enum import StrEnum


class TimeStatus(StrEnum):
    FINISHED = "finished"
    DNF = "dnf"
    DNS = "dns"
    DSQ = "dsq"
