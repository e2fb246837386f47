"""64 made-up competitors in four categories."""

from dataclasses import dataclass
from itertools import cycle

from dev.logins import CREW_EMAIL

CREW_RACE_NUMBER = 231


@dataclass(frozen=True)
class CategoryPlan:
    name: str
    colour: str
    top_speed_kmh: float
    race_numbers: tuple[int, ...]
    vehicles: tuple[str, ...]


@dataclass(frozen=True)
class RosterEntry:
    race_number: int
    name: str
    nationality: str
    co_driver_name: str
    team: str
    vehicle: str
    category: CategoryPlan
    average_speed_kmh: float

    @property
    def email(self) -> str:
        is_test_login = self.race_number == CREW_RACE_NUMBER
        return CREW_EMAIL if is_test_login else f"crew{self.race_number}@example.com"


# fmt: off
CATEGORIES = (
    CategoryPlan(
        "Cars", "#c2410c", 104,
        (204, 211, 201, 219, 207, 226, 233, 215, 202, 209,
         222, CREW_RACE_NUMBER, 213, 228, 236, 217, 240, 224, 238, 245),
        ("Toyota Hilux T1+", "Ford Raptor T1+", "Mini JCW Rally", "Century CR7", "MD Optimus"),
    ),
    CategoryPlan(
        "Bikes", "#1d4ed8", 101,
        (7, 12, 3, 18, 31, 5, 22, 9, 14, 27, 41, 16, 35, 44, 20, 52, 38, 47, 56, 61),
        ("KTM 450 Rally", "Honda CRF450 Rally", "Husqvarna FR 450", "Sherco 450 SEF"),
    ),
    CategoryPlan(
        "SSV", "#7c3aed", 96,
        (407, 401, 412, 404, 418, 409, 421, 415, 426, 430, 423, 434, 437, 440),
        ("Can-Am Maverick R", "Polaris RZR Pro R", "Taurus T3 Max"),
    ),
    CategoryPlan(
        "Trucks", "#0f766e", 90,
        (503, 501, 507, 510, 505, 514, 512, 519, 516, 522),
        ("Iveco Powerstar", "Tatra Phoenix", "MAN TGA"),
    ),
)
_DRIVERS = (
    "Inés Carvallo/CL", "Tunde Okafor/NG", "Maja Lindqvist/SE", "Rafael Duarte/PT",
    "Aiko Tanabe/JP", "Piet van Wyk/ZA", "Leila Haddad/TN", "Owen Marsh/GB",
    "Mateo Arriaga/AR", "Zofia Wrona/PL", "Hugo Delorme/FR", "Noor Rahimi/MA",
    "Cole Whitaker/US", "Elena Sarto/IT", "Karim Mansour/EG", "Ruta Vaitkute/LT",
    "Diego Paredes/PE", "Freya Holm/DK", "Samir Qasimi/AE", "Tessa Brandt/DE",
    "Luca Ferrante/IT", "Paloma Reyes/MX", "Jack Tolliver/AU", "Amadou Sarr/SN",
    "Jonas Weiss/AT", "Camille Aubry/FR", "Nico Salvatierra/BO", "Kaito Mori/JP",
    "Bea Montoro/ES", "Ryder Coates/US", "Thabo Molefe/BW", "Ilse Verhoef/NL",
    "Arjun Nair/IN", "Marek Sykora/SK", "Lucía Benavente/UY", "Finn Gallagher/IE",
    "Batu Erdene/MN", "Sanna Korpela/FI", "Caio Nogueira/BR", "Yara Khoury/LB",
    "Dakota Reeve/US", "Gael Iturbe/ES", "Mina Saberi/SA", "Tomás Quiroga/AR",
    "Wren Halloway/CA", "Emre Kaplan/TR", "Chiara Bellomo/IT", "Anders Moe/NO",
    "Ximena Rosales/EC", "Felix Amrein/CH", "Nadia Belkacem/DZ", "Joaquín Leiva/CL",
    "Hana Vesela/CZ", "Rory Kinnear/NZ", "Bram Hoekstra/NL", "Vojtech Kral/CZ",
    "Daria Melnyk/UA", "Aldo Ferreyra/AR", "Gert Maes/BE", "Timur Sadykov/KZ",
    "Marta Olmedo/ES", "Kenji Arai/JP", "Lazlo Bodnar/HU", "Odile Ferrand/FR",
)
_CO_DRIVER_FIRST_NAMES = ("Alex", "Marco", "Sara", "Julien", "Emilia", "Theo", "Nina")
_CO_DRIVER_LAST_NAMES = ("Vidal", "Novak", "Lambert", "Ortega", "Berg", "Costa", "Hale", "Roux")
_TEAMS = (
    "Atacama Racing", "Harmattan Motorsport", "Northlight Rally", "Sertão Works",
    "Karoo Off-Road", "Erg Chebbi Team", "Sidewinder Racing", "Privateer", "Altiplano Sport",
)
# fmt: on


def _build_roster() -> tuple[RosterEntry, ...]:
    drivers = (driver.split("/") for driver in _DRIVERS)
    teams = cycle(_TEAMS)
    first_names, last_names = cycle(_CO_DRIVER_FIRST_NAMES), cycle(_CO_DRIVER_LAST_NAMES)
    entries = []
    for category in CATEGORIES:
        for index, race_number in enumerate(category.race_numbers):
            name, nationality = next(drivers)
            co_driver_name = f"{next(first_names)} {next(last_names)}"
            entries.append(
                RosterEntry(
                    race_number=race_number,
                    name=name,
                    nationality=nationality,
                    co_driver_name="" if category.name == "Bikes" else co_driver_name,
                    team=next(teams),
                    vehicle=category.vehicles[index % len(category.vehicles)],
                    category=category,
                    average_speed_kmh=category.top_speed_kmh - 1.1 * index,
                )
            )
    return tuple(entries)


ROSTER = _build_roster()
ROSTER_BY_NUMBER = {entry.race_number: entry for entry in ROSTER}
