"""Write the OpenAPI file: `python -m shoredays.openapi OUTPUT_PATH`."""

import argparse
import json
from pathlib import Path

from shoredays.main import create_api


def render_openapi() -> str:
    return json.dumps(create_api().openapi(), indent=2) + "\n"


if __name__ == "__main__":
    parser = argparse.ArgumentParser(description="Write the OpenAPI file.")
    parser.add_argument("output_path", type=Path)
    parser.parse_args().output_path.write_text(render_openapi(), encoding="utf-8")
