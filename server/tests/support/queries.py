from sqlalchemy import func, select


async def count_rows(session, model):
    return await session.scalar(select(func.count()).select_from(model))
