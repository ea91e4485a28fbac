from ourela.core.database import open_transaction
from ourela.notifications.models import Category, Kind
from ourela.notifications.service import notify_members
from ourela.plans.models import Module


def send_notification(member, title="Order due tomorrow", **options):
    async def notify():
        async with open_transaction() as session:
            await notify_members(
                session,
                [member.id],
                category=Category.ORDERS,
                module=Module.ORDERS,
                kind=Kind.LITERAL,
                parameters={"title": title},
                path="/orders",
                **options,
            )

    member.client.portal.call(notify)


def list_notification_titles(member):
    return [item["title"] for item in member.get("/notifications").json()["items"]]
