"""The database tables. Importing this package registers all of them on `Base.metadata`."""

from shoredays.models import accounts, records
from shoredays.models.base import Base

__all__ = ["Base", "accounts", "records"]
