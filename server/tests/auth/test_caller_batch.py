import asyncio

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
