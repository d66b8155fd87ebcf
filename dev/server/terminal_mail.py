"""The stand-in mail sender."""

import json
import textwrap
import time
from dataclasses import asdict
from pathlib import Path

from shoredays.mail.senders import Mail


class TerminalMailSender:
    """Prints each mail, and writes it to `output_directory` as JSON if that is given."""

    def __init__(self, output_directory: Path | None) -> None:
        self._output_directory = output_directory

    def send_mail(self, mail: Mail) -> None:
        print(f"Mail to {mail.recipient}:\n{textwrap.indent(mail.text, '  ')}", flush=True)
        if self._output_directory is not None:
            self._output_directory.mkdir(parents=True, exist_ok=True)
            # Renamed when complete, so that a polling test never reads half a file.
            partial_path = self._output_directory / f"{time.time_ns()}.partial"
            partial_path.write_text(json.dumps(asdict(mail)), encoding="utf-8")
            partial_path.rename(partial_path.with_suffix(".json"))
