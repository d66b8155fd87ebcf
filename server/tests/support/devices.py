"""A signed-in API client."""

from collections.abc import Iterator
from dataclasses import dataclass
from uuid import uuid4

from httpx2 import Client, Response

from tests.support.records import Json

PASSWORD = "correct horse battery"


def get_error(response: Response) -> tuple[int, str]:
    return response.status_code, response.json()["code"]


def read_json(response: Response) -> Json:
    body: Json = response.raise_for_status().json()
    return body


@dataclass
class Device:
    client: Client
    tokens: Json

    @property
    def email(self) -> str:
        return str(self.tokens["email"])

    @property
    def headers(self) -> dict[str, str]:
        return {"Authorization": f"Bearer {self.tokens['accessToken']}"}

    def send_request(self, method: str, path: str, body: Json | None = None) -> Response:
        return self.client.request(method, path, json=body, headers=self.headers)

    def send_refresh(self) -> Response:
        return self.client.post("/auth/refresh", json={"refreshToken": self.tokens["refreshToken"]})

    def push_records(self, **records: object) -> Json:
        return read_json(self.send_request("POST", "/sync", records))

    def pull_page(self, since: str | None = None) -> Json:
        query = {"since": since} if since else {}
        return read_json(self.client.get("/sync", params=query, headers=self.headers))

    def pull_pages(self, since: str | None = None) -> Iterator[Json]:
        while True:
            page = self.pull_page(since)
            yield page
            if not page["hasMore"]:
                return
            since = page["cursor"]

    def pull_all_trips(self) -> list[Json]:
        return [trip for page in self.pull_pages() for trip in page["trips"]]


def send_login(client: Client, email: str, password: str = PASSWORD) -> Response:
    return client.post("/auth/login", json={"email": email, "password": password})


def send_signup(client: Client, email: str, password: str = PASSWORD) -> Response:
    return client.post("/auth/signup", json={"email": email, "password": password})


def sign_up(client: Client, email: str | None = None) -> Device:
    return Device(client, read_json(send_signup(client, email or f"{uuid4().hex}@example.com")))


def log_in(client: Client, email: str) -> Device:
    return Device(client, read_json(send_login(client, email)))
