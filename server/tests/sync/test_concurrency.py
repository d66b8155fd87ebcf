"""Sync against real API processes, under concurrent writers and failures."""

import random
import threading
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager, suppress
from datetime import UTC, datetime, timedelta

import httpx2

from tests.support.databases import terminate_connections
from tests.support.devices import Device, sign_up
from tests.support.processes import wait_until
from tests.support.records import build_record, build_trips

WRITER_COUNT = 4
LIST_KEYS = ["trips", "leaves", "events"]


def write_records(device, seed):
    """Push 600 records and 300 edits. Return the last version of each record by its id."""
    generator = random.Random(seed)
    records = {key: [] for key in LIST_KEYS}
    for index in range(20):
        updated_at = datetime(2027, 3, 1, tzinfo=UTC) + timedelta(days=index)
        version = {"updatedAt": f"{updated_at:%Y-%m-%d}T00:00:00.000Z", "note": str(index)}
        batch = {}
        for key in LIST_KEYS:
            new_records = [build_record(key) for _ in range(10)]
            records[key] += new_records
            batch[key] = new_records + generator.sample(records[key], 5)
            for record in batch[key]:
                record.update(version)
        device.push_records(**batch)
    return {record["id"]: record for key in LIST_KEYS for record in records[key]}


def test_paging_reader_misses_no_change_of_concurrent_writers(process_clients):
    reader = sign_up(process_clients[0])
    # A backlog, so that the reader is paging while the writers run.
    backlog = build_trips(1500)
    for start in range(0, len(backlog), 500):
        reader.push_records(trips=backlog[start : start + 500])
    received, cursor = {}, None

    with ThreadPoolExecutor(WRITER_COUNT) as executor:
        writers = [
            executor.submit(write_records, Device(process_clients[seed % 2], reader.tokens), seed)
            for seed in range(WRITER_COUNT)
        ]
        is_last_pull = False
        while not is_last_pull:
            is_last_pull = all(writer.done() for writer in writers)
            for page in reader.pull_pages(cursor):
                received |= {record["id"]: record for key in LIST_KEYS for record in page[key]}
                cursor = page["cursor"]

    expected = {trip["id"]: trip for trip in backlog}
    for writer in writers:
        expected |= writer.result()
    assert len(received) == 3900
    assert received == expected


@contextmanager
def push_continuously(device):
    """Yield a growing list of acknowledged trip ids, and a function that waits for more."""
    acknowledged_ids = []
    stopped = threading.Event()

    def push_until_stopped():
        while not stopped.wait(0.01):
            with suppress(httpx2.HTTPError):
                results = device.push_records(trips=build_trips(10))["results"]
                acknowledged_ids.extend(result["id"] for result in results)

    def wait_for_acknowledgements():
        expected_count = len(acknowledged_ids) + 100
        wait_until(lambda: len(acknowledged_ids) >= expected_count)

    with ThreadPoolExecutor(WRITER_COUNT) as executor:
        writers = [executor.submit(push_until_stopped) for _ in range(WRITER_COUNT)]
        try:
            wait_for_acknowledgements()
            yield acknowledged_ids, wait_for_acknowledgements
        finally:
            stopped.set()
    for writer in writers:
        writer.result()


def test_killing_the_api_loses_no_acknowledged_record(api_processes, process_clients):
    device = sign_up(process_clients[0])

    with push_continuously(device) as (acknowledged_ids, wait_for_acknowledgements):
        api_processes[0].kill()
        api_processes[0].start()
        wait_for_acknowledgements()

    assert set(acknowledged_ids) <= {trip["id"] for trip in device.pull_all_trips()}


def test_dropping_database_connections_loses_no_acknowledged_record(process_clients, database_url):
    device = sign_up(process_clients[0])

    with push_continuously(device) as (acknowledged_ids, wait_for_acknowledgements):
        for _ in range(10):
            terminate_connections(database_url)
            wait_for_acknowledgements()

    assert set(acknowledged_ids) <= {trip["id"] for trip in device.pull_all_trips()}


def test_150_simultaneous_requests_do_not_exhaust_the_pool(process_clients):
    device = sign_up(process_clients[0])

    with ThreadPoolExecutor(150) as executor:
        list(executor.map(lambda trip: device.push_records(trips=[trip]), build_trips(150)))

    assert len(device.pull_all_trips()) == 150
