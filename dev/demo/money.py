"""A year of market sales and expenses."""

from datetime import date
from decimal import Decimal

from dateutil.relativedelta import relativedelta

from dev.demo.context import DemoContext
from dev.demo.quotes import Workspace
from ourela.expenses.schemas import ExpenseCreate
from ourela.expenses.service import create_expense
from ourela.orders.schemas import OrderCreate
from ourela.orders.service import create_order

# The number of totes sold in each of the last twelve months, oldest first.
TOTE_COUNTS = [8, 10, 14, 12, 20, 17, 9, 13, 22, 26, 32, 18]


async def _add_expense(workspace: Workspace, spent_on: date, **fields: object) -> None:
    body = ExpenseCreate.model_validate({"spent_on": spent_on} | fields)
    await create_expense(workspace.session, workspace.caller, body)


async def load(demo: DemoContext) -> None:
    marina = Workspace(demo.session, demo.callers["marina"])
    first_month = marina.caller.today + relativedelta(months=1 - len(TOTE_COUNTS), day=1)
    await _add_expense(
        marina,
        first_month,
        amount="180",
        description="Studio rent",
        category="bills",
        is_monthly=True,
    )
    for index, count in enumerate(TOTE_COUNTS):
        day = first_month + relativedelta(months=index)
        sale = OrderCreate(
            client_name="Craft fair",
            items=[
                await marina.build_line("Market tote", count, "48"),
                await marina.build_line("Zip pouch", 2 * count, "18"),
            ],
            due_date=day,
            is_delivered_and_paid=True,
            payment_method="card",
        )
        await create_order(demo.session, marina.caller, sale)
        await _add_expense(
            marina,
            day,
            amount=Decimal("21.40") * count,
            description="Fabric and zips",
            category="supplies",
        )
