"""The production application in its own process, on a loopback port."""

import os
import socket
import subprocess
import sys
import time
from collections.abc import Callable, Sequence
from pathlib import Path
from typing import Self

import httpx2

TIMEOUT_SECONDS = 60
POLL_INTERVAL_SECONDS = 0.02
JWT_SECRET = "a-secret-for-tests-with-32-or-more-characters"


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return int(listener.getsockname()[1])


def wait_until(condition: Callable[[], object]) -> None:
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"condition was not met within {TIMEOUT_SECONDS} s")
        time.sleep(POLL_INTERVAL_SECONDS)


def build_environment(database_url: str, state_directory: Path, smtp_port: int) -> dict[str, str]:
    return {
        "DATABASE_URL": database_url,
        "DELETION_LOG_DIRECTORY": str(state_directory / "deleted-accounts"),
        "JWT_SECRET": JWT_SECRET,
        "PUBLIC_URL": "https://api.example.com",
        "SMTP_HOST": "127.0.0.1",
        "SMTP_PORT": str(smtp_port),
        "SMTP_SECURITY": "none",
        "SMTP_FROM": "Shoredays <no-reply@example.com>",
    }


class ApiProcess:
    def __init__(
        self,
        environment: dict[str, str],
        log_directory: Path,
        uvicorn_arguments: Sequence[str] = (),
        factory: str = "shoredays.main:create_app",
    ) -> None:
        self.port = find_free_port()
        self.url = f"http://127.0.0.1:{self.port}"
        self.live_url = f"ws://127.0.0.1:{self.port}/sync/live"
        self.log_path = log_directory / f"api-{self.port}.log"
        self._environment = os.environ | environment
        self._command = [sys.executable, "-m", "uvicorn", "--factory", factory]
        self._command += ["--port", str(self.port), *uvicorn_arguments]

    def __enter__(self) -> Self:
        self.start()
        return self

    def __exit__(self, *exception: object) -> None:
        self.kill()

    @property
    def pid(self) -> int:
        return self._process.pid

    def start(self) -> None:
        with self.log_path.open("a") as log_file:
            self._process = subprocess.Popen(
                self._command, env=self._environment, stdout=log_file, stderr=log_file
            )
        try:
            with httpx2.Client(base_url=self.url) as client:
                wait_until(lambda: self._is_healthy(client))
        except BaseException:
            self.kill()
            raise

    def kill(self) -> None:
        self._process.kill()
        self._process.wait()

    def _is_healthy(self, client: httpx2.Client) -> bool:
        if self._process.poll() is not None:
            raise RuntimeError(f"The API exited:\n{self.log_path.read_text()}")
        try:
            return client.get("/health").is_success
        except httpx2.TransportError:
            return False
