"""Restricts a database session to one company.

After `set_company_scope`, every ORM SELECT, UPDATE and DELETE on a `CompanyScoped` model is
filtered by that company, and every INSERT defaults to it. Textual SQL and statements on `Table`
objects are not filtered. Authentication sets the scope, and until then a request's statements
fail. A command or task sets its own scope, or works across companies.
"""

from typing import TypeVar
from uuid import UUID
from weakref import WeakKeyDictionary

from sqlalchemy import Executable, ForeignKey, Uuid, bindparam, event
from sqlalchemy.orm import Mapped, ORMExecuteState, mapped_column, with_loader_criteria

from shiftline.core.database import Base, UuidPrimaryKey, db
from shiftline.core.errors import NotFoundError

SCOPE_KEY = "company_id"
# The execution option of a statement that identifies the caller, and so precedes the scope.
UNSCOPED_OPTION = "unscoped"


def require_company_scope() -> None:
    """Make every statement on a `CompanyScoped` model fail until the scope is set."""
    db.session.info.setdefault(SCOPE_KEY, None)


def set_company_scope(company_id: UUID) -> None:
    db.session.info[SCOPE_KEY] = company_id


def get_company_scope() -> UUID:
    company_id: UUID | None = db.session.info.get(SCOPE_KEY)
    if company_id is None:
        raise RuntimeError("company_id is not set: pass it or call set_company_scope first")
    return company_id


class CompanyScoped:
    company_id: Mapped[UUID] = mapped_column(
        ForeignKey("companies.id"), default=get_company_scope, sort_order=-1
    )


class CompanyModel(UuidPrimaryKey, CompanyScoped, Base):
    """The base of a table whose rows have an `id` and belong to one company."""

    __abstract__ = True


SCOPE_PARAMETER = bindparam("scope_company_id", type_=Uuid, callable_=get_company_scope)
SCOPE_CRITERIA = with_loader_criteria(
    CompanyScoped, lambda model: model.company_id == SCOPE_PARAMETER, include_aliases=True
)

# SQLAlchemy computes a cache key once per statement object. Reusing the scoped copy of a
# module-level statement avoids computing that key on every request.
scoped_statements = WeakKeyDictionary[Executable, Executable]()


@event.listens_for(db.session, "do_orm_execute")
def apply_company_scope(state: ORMExecuteState) -> None:
    if SCOPE_KEY not in state.session.info or state.is_insert or state.is_column_load:
        return
    if state.session.info[SCOPE_KEY] is None and UNSCOPED_OPTION in state.execution_options:
        return
    if state.statement not in scoped_statements:
        scoped_statements[state.statement] = state.statement.options(SCOPE_CRITERIA)
    state.statement = scoped_statements[state.statement]


ModelT = TypeVar("ModelT", bound=CompanyModel)


def get_record(model: type[ModelT], record_id: UUID, *, lock: bool = False) -> ModelT:
    """Return the company's row or raise `NotFoundError`. `lock` rereads it FOR NO KEY UPDATE."""
    record = db.session.get(
        model,
        record_id,
        with_for_update={"key_share": True, "of": model} if lock else None,
        populate_existing=lock,
    )
    # A row that the session already holds is returned with no query, and so with no filter.
    if record is None or db.session.info.get(SCOPE_KEY) not in (None, record.company_id):
        raise NotFoundError(model.__name__, record_id)
    return record
