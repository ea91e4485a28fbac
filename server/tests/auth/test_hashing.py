import asyncio
import threading
import time

from ourela.auth import hashing


def test_at_most_two_hashes_run_at_once(monkeypatch):
    thread_ids = set()

    def record_thread(password):
        thread_ids.add(threading.get_ident())
        time.sleep(0.01)

    async def hash_passwords():
        await asyncio.gather(*(hashing.hash_password("secret") for _ in range(20)))

    monkeypatch.setattr(hashing._hasher, "hash", record_thread)

    asyncio.run(hash_passwords())

    assert len(thread_ids) <= 2
