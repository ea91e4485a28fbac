from dev.demo.context import DemoContext


async def load(demo: DemoContext) -> None:
    pass
