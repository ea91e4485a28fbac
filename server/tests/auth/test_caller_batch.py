import asyncio
from unittest.mock import patch

from ourela.auth.caller import load_callers
from ourela.auth.caller_batch import caller_batcher
from ourela.auth.tokens import decode_token
from ourela.core.errors import UnauthenticatedError


def load_together(run_async, *members):
    async def load_callers():
        loads = [
            caller_batcher.load_caller(decode_token(member.token, "api")) for member in members
        ]
        return await asyncio.gather(*loads, return_exceptions=True)

    return run_async(load_callers)


def test_each_request_of_a_batch_gets_its_own_caller(run_async, member, other_member):
    callers = load_together(run_async, member, other_member, member)

    assert [caller.username for caller in callers] == ["marina", "paula", "marina"]


def test_ended_session_fails_only_its_own_request(run_async, member, other_member):
    member.post("/auth/logout")

    refusal, caller = load_together(run_async, member, other_member)

    assert (type(refusal), caller.username) == (UnauthenticatedError, "paula")


def test_requests_that_arrive_during_a_query_share_the_next(run_async, member, other_member):
    first_id, second_id = (decode_token(user.token, "api") for user in (member, other_member))
    batches = []
    have_all_arrived = asyncio.Event()

    async def load_after_arrivals(session, session_ids):
        batches.append(session_ids)
        await have_all_arrived.wait()
        return await load_callers(session, session_ids)

    async def load_in_turn():
        tasks = []
        for session_id in (first_id, first_id, second_id):
            tasks.append(asyncio.create_task(caller_batcher.load_caller(session_id)))
            # One iteration for the request, and one for its batch to start.
            await asyncio.sleep(0)
            await asyncio.sleep(0)
        have_all_arrived.set()
        await asyncio.gather(*tasks)

    with patch("ourela.auth.caller_batch.load_callers", load_after_arrivals):
        run_async(load_in_turn)

    assert batches == [{first_id}, {first_id, second_id}]
