"""More members with paid-until dates, their activity, and the operator's news."""

from datetime import timedelta

from dev.demo.context import DemoContext
from ourela.announcements.models import Post, PostReceipt
from ourela.core.clock import get_now, get_today, get_week_start
from ourela.members.models import ActiveWeek
from ourela.members.service import create_member
from ourela.members.usernames import generate_username

# The name, the days to the paid-until date, and the days since the last request.
MEMBERS = [
    ("Beatriz Lemos", 2, 0),
    ("Carolina Duarte", 6, 1),
    ("Daniela Freitas", 12, 9),
    ("Elisa Monteiro", 140, 41),
    ("Fernanda Reis", 300, None),
]


async def _load_members(demo: DemoContext) -> None:
    today = get_today("UTC")
    for index, (name, paid_day_count, age_in_days) in enumerate(MEMBERS):
        username = generate_username(name, ())
        member = await create_member(
            demo.session,
            username=username,
            display_name=name,
            email=f"{username}@atelie.example",
            plan_id=demo.callers["sofia"].plan_id,
        )
        member.paid_until = today + timedelta(days=paid_day_count)
        if age_in_days is not None:
            member.last_seen_on = today - timedelta(days=age_in_days)
            last_week = get_week_start(member.last_seen_on)
            demo.session.add_all(
                ActiveWeek(member_id=member.id, week_start=last_week - timedelta(weeks=age))
                for age in range(4 + 2 * index)
            )


async def _load_posts(demo: DemoContext) -> None:
    now = get_now()
    plan_ids = [demo.callers["marina"].plan_id]
    event = Post(
        title="Live: pricing for fairs",
        text="Bring one product. We will price it for a stall together, table fee and card fee "
        "included.",
        image_id=await demo.upload_image("price-tags", None),
        publishes_at=now - timedelta(days=1),
        starts_at=now.replace(hour=19, minute=0, second=0, microsecond=0) + timedelta(days=3),
        join_url="https://meet.example/pricing-for-fairs",
        plan_ids=plan_ids,
        is_announced=True,
    )
    news = Post(
        title="New course: fine finishes",
        text="Rolled hems, French seams and hand-sewn labels, in short lessons.",
        publishes_at=now - timedelta(days=6),
        plan_ids=plan_ids,
        is_announced=True,
    )
    demo.session.add_all([event, news])
    await demo.session.flush()
    demo.session.add_all(
        PostReceipt(member_id=caller.id, post_id=event.id, is_going=True)
        for caller in demo.callers.values()
        if caller.plan_id in plan_ids and caller.username != "marina"
    )


async def load(demo: DemoContext) -> None:
    await _load_members(demo)
    await _load_posts(demo)
