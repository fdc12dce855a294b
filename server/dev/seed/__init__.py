"""A small fictional fleet with three weeks of history, relative to the current time."""

from dev.seed.database import seed_database

__all__ = ["seed_database"]
