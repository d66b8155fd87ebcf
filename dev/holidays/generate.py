"""Write the public holiday data that the app bundles to `assets/holidays/`."""

import argparse
import hashlib
import json
import re
import shutil
from collections import Counter, defaultdict
from datetime import UTC, date, datetime
from importlib.metadata import version
from pathlib import Path
from typing import NamedTuple

import holidays
from babel import Locale

OUTPUT_DIRECTORY = Path(__file__).resolve().parents[2] / "assets" / "holidays"
PAST_YEAR_COUNT = 1
FUTURE_YEAR_COUNT = 3
# The source also lists cities and school zones, which have no ISO 3166-2 code.
SUBDIVISION_CODE_PATTERN = re.compile(r"[A-Z0-9]{1,3}")
# The source names a region in its own language.
ENGLISH_REGION_NAMES = {
    "AT-2": "Carinthia",
    "AT-3": "Lower Austria",
    "AT-4": "Upper Austria",
    "AT-6": "Styria",
    "AT-7": "Tyrol",
    "AT-9": "Vienna",
    "CH-GE": "Geneva",
    "CH-LU": "Lucerne",
    "DE-BY": "Bavaria",
    "DE-HE": "Hesse",
    "DE-MV": "Mecklenburg-Western Pomerania",
    "DE-NI": "Lower Saxony",
    "DE-NW": "North Rhine-Westphalia",
    "DE-RP": "Rhineland-Palatinate",
    "DE-SN": "Saxony",
    "DE-ST": "Saxony-Anhalt",
    "DE-TH": "Thuringia",
    "ES-AN": "Andalusia",
    "ES-CL": "Castile and León",
    "ES-CN": "Canary Islands",
    "ES-CT": "Catalonia",
    "ES-IB": "Balearic Islands",
    "ES-NC": "Navarre",
    "ES-PV": "Basque Country",
    "ES-VC": "Valencia",
    "FI-01": "Åland",
    "FR-973": "French Guiana",
    "FR-NC": "New Caledonia",
    "FR-PF": "French Polynesia",
}


class Holiday(NamedTuple):
    day: date
    name: str
    local_name: str


def get_english_language(calendar: holidays.HolidayBase) -> str | None:
    """Return the country's own English variant if it has one, else `en_US`."""
    languages = [code for code in calendar.supported_languages if code.startswith("en")]
    return min(languages, key=lambda code: code == "en_US", default=None)


def match_names(
    english_names: list[str], local_names: list[str], translations: dict[str, str]
) -> dict[str, str]:
    """Map each English name on one date to its local name.

    The source sorts each language's names separately, so their indexes do not correspond.
    A name that neither `translations` nor elimination resolves maps to itself.
    """
    matches = {translations[name]: name for name in local_names if name in translations}
    unmatched_english = [name for name in english_names if name not in matches]
    unmatched_local = [name for name in local_names if name not in matches.values()]
    if len(unmatched_english) == len(unmatched_local) == 1:
        matches[unmatched_english[0]] = unmatched_local[0]
    return {name: matches.get(name, name) for name in english_names}


def list_holidays(country_code: str, subdivision: str | None, years: range) -> set[Holiday]:
    """Return the holidays of `subdivision`, or the nationwide ones when it is None."""
    defaults = holidays.country_holidays(country_code)
    local, english = (
        holidays.country_holidays(country_code, subdivision, years, language=language)
        for language in (defaults.default_language, get_english_language(defaults))
    )
    result: set[Holiday] = set()
    for day in english:
        local_names = local.get_list(day)
        translations = {name: english.tr(name) for name in local_names if english.tr(name) != name}
        names = match_names(english.get_list(day), local_names, translations)
        result.update(Holiday(day, name, local_name) for name, local_name in names.items())
    return result


def list_area_holidays(country_code: str, years: range) -> dict[str, set[Holiday]]:
    """Return holidays by country or region code. Regions are omitted unless one differs."""
    national = list_holidays(country_code, None, years)
    regional = {
        f"{country_code}-{subdivision}": list_holidays(country_code, subdivision, years)
        for subdivision in holidays.country_holidays(country_code).subdivisions
        if SUBDIVISION_CODE_PATTERN.fullmatch(subdivision)
    }
    has_differences = any(items != national for items in regional.values())
    return {country_code: national, **(regional if has_differences else {})}


def build_rows(area_holidays: dict[str, set[Holiday]]) -> list[dict[str, object]]:
    """Return one `BundledHoliday` (services/holidays/bundle.ts) per name and set of areas."""
    dates_by_key: dict[tuple[str, str, tuple[str, ...]], list[str]] = defaultdict(list)
    for holiday in sorted(set().union(*area_holidays.values())):
        areas = tuple(code for code, items in area_holidays.items() if holiday in items)
        dates_by_key[holiday.name, holiday.local_name, areas].append(holiday.day.isoformat())
    return [
        {
            "name": name,
            **({"localName": local_name} if local_name != name else {}),
            "dates": dates,
            **({"areas": areas} if len(areas) < len(area_holidays) else {}),
        }
        for (name, local_name, areas), dates in dates_by_key.items()
    ]


def get_region_name(region_code: str) -> str:
    country_code, subdivision = region_code.split("-")
    aliases = holidays.country_holidays(country_code).get_subdivision_aliases()[subdivision]
    source_name: str = next(alias for alias in aliases if not alias.isupper())
    return ENGLISH_REGION_NAMES.get(region_code, source_name)


def build_country(country_code: str, area_holidays: dict[str, set[Holiday]]) -> dict[str, object]:
    """Return the `Country` (services/holidays/countries.ts) of `country_code`."""
    region_codes = [code for code in area_holidays if code != country_code]
    national_days = {holiday.day for holiday in area_holidays[country_code]}
    region_count_by_day = Counter(
        day
        for code in region_codes
        for day in {holiday.day for holiday in area_holidays[code]} - national_days
    )
    return {
        "code": country_code,
        "name": Locale("en", "GB").territories[country_code],
        "regions": [{"code": code, "name": get_region_name(code)} for code in region_codes],
        "needsRegion": any(count > len(region_codes) / 2 for count in region_count_by_day.values()),
    }


def format_rows(rows: list[dict[str, object]]) -> str:
    """Return a JSON array with one element per line, which keeps diffs small."""
    lines = (json.dumps(row, ensure_ascii=False, separators=(",", ":")) for row in rows)
    return "[\n" + ",\n".join(lines) + "\n]\n"


def format_index(country_codes: list[str], data_version: str) -> str:
    loaders = "".join(f"  {code}: () => require('./{code}.json'),\n" for code in country_codes)
    return (
        f"// Generated by dev/holidays/generate.py from holidays {version('holidays')} (MIT).\n\n"
        f"export const DATA_VERSION = '{data_version}';\n\n"
        f"export const COUNTRY_LOADERS: Record<string, () => unknown> = {{\n{loaders}}};\n"
    )


def build_files(years: range) -> dict[str, str]:
    """Return the content of each output file by file name."""
    countries = []
    data_by_country = {}
    for country_code in sorted(holidays.list_supported_countries(include_aliases=False)):
        area_holidays = list_area_holidays(country_code, years)
        countries.append(build_country(country_code, area_holidays))
        if rows := build_rows(area_holidays):
            data_by_country[country_code] = format_rows(rows)
    data_version = hashlib.sha256(json.dumps(data_by_country).encode()).hexdigest()[:12]
    return {
        **{f"{code}.json": content for code, content in data_by_country.items()},
        "countries.json": format_rows(countries),
        "index.ts": format_index(list(data_by_country), data_version),
    }


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--year", type=int, default=datetime.now(UTC).year, help="current year")
    year = parser.parse_args().year
    files = build_files(range(year - PAST_YEAR_COUNT, year + FUTURE_YEAR_COUNT + 1))
    shutil.rmtree(OUTPUT_DIRECTORY, ignore_errors=True)
    OUTPUT_DIRECTORY.mkdir(parents=True)
    for file_name, content in files.items():
        (OUTPUT_DIRECTORY / file_name).write_text(content, encoding="utf-8")


if __name__ == "__main__":
    main()
