"""The SQLAlchemy base class, session and encrypted column type."""

from collections.abc import Mapping
from functools import cache
from typing import Any, Self, TypeVarTuple

from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import (
    BigInteger,
    Dialect,
    LargeBinary,
    MetaData,
    Result,
    Select,
    Text,
    TypeDecorator,
    bindparam,
    inspect,
    select,
)
from sqlalchemy.orm import DeclarativeBase, registry

from tsideb.encryption import get_key_ring

NAMING_CONVENTION = {
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
    "fk": "fk_%(table_name)s_%(column_0_N_name)s",
    "pk": "pk_%(table_name)s",
}

ColumnTypes = TypeVarTuple("ColumnTypes")


class Base(DeclarativeBase):
    registry = registry(
        metadata=MetaData(naming_convention=NAMING_CONVENTION),
        type_annotation_map={int: BigInteger, str: Text},
    )

    @classmethod
    def find_row(cls, *primary_key: object) -> Self | None:
        parameters = {f"key_{index}": value for index, value in enumerate(primary_key)}
        row: Self | None = db.session.scalar(_build_key_query(cls), parameters)
        return row

    def update_digests(self) -> None:
        """Recompute the row's keyed digests, if it has any, under the current key."""


@cache
def _build_key_query(model: type[Base]) -> Select[Any]:
    # Session.get builds its statement on every call, which costs more than running it.
    columns = enumerate(inspect(model).primary_key)
    return select(model).where(*(column == bindparam(f"key_{index}") for index, column in columns))


class EncryptedText(TypeDecorator[str]):
    impl = LargeBinary
    cache_ok = True

    def process_bind_param(self, value: str | None, dialect: Dialect) -> bytes | None:
        return None if value is None else get_key_ring().encrypt_bytes(value.encode())

    def process_result_value(self, value: bytes | None, dialect: Dialect) -> str | None:
        return None if value is None else get_key_ring().decrypt_bytes(value).decode()


# Without autoflush, a push reaches the database as one batch however many queries it runs.
db = SQLAlchemy(metadata=Base.metadata, session_options={"autoflush": False, "expire_on_commit": False})


def query_columns(query: Select[*ColumnTypes], parameters: Mapping[str, object]) -> Result[*ColumnTypes]:
    """Run `query` in the session's transaction without the ORM layer, which costs more than a small query."""
    return db.session.connection().execute(query, parameters)


def release_connection() -> None:
    """Return the connection to the pool before slow work. Loaded rows stay usable."""
    db.session.commit()
