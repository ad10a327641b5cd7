from enum import StrEnum

from sqlalchemy import CheckConstraint, Index, PrimaryKeyConstraint
from sqlalchemy.orm import Mapped, mapped_column

from shiftline.core.database import Base
from shiftline.core.scope import CompanyModel, CompanyScoped


class DocumentType(StrEnum):
    ORDER = "order"
    REQUEST = "request"
    ATTENDANCE = "attendance"


class PrintTarget(StrEnum):
    RECEIPT = "receipt"
    LABEL = "label"
    DOT_MATRIX = "dotMatrix"
    A4 = "a4"


class PrintCatalog(CompanyScoped, Base):
    """One row a company: the version counter of its templates, and the logo that they share."""

    __tablename__ = "print_catalogs"
    __table_args__ = (PrimaryKeyConstraint("company_id"),)

    version: Mapped[int]
    logo_version: Mapped[int] = mapped_column(default=0)
    logo_png: Mapped[bytes | None] = mapped_column(deferred=True)


class PrintTemplate(CompanyModel):
    __tablename__ = "print_templates"
    __table_args__ = (
        Index(None, "company_id", "version"),
        CheckConstraint("bw_threshold BETWEEN 0 AND 255", name="bw_threshold_is_a_byte"),
        CheckConstraint("detail_rows_per_page > 0", name="detail_rows_per_page_is_positive"),
    )

    name: Mapped[str]
    name_zh_hant: Mapped[str | None]
    document_type: Mapped[DocumentType]
    target: Mapped[PrintTarget]
    paper_width_mm: Mapped[float]
    # None is continuous paper.
    paper_height_mm: Mapped[float | None]
    body: Mapped[str]
    detail_rows_per_page: Mapped[int]
    bw_threshold: Mapped[int]
    shrink_to_fit: Mapped[bool]
    custom_commands: Mapped[str | None]
    # The catalog's version at the last change, and at creation. Lists are ordered by the latter.
    version: Mapped[int]
    created_version: Mapped[int]
    # A deleted template keeps its row, so that `?since=` can report the deletion.
    is_deleted: Mapped[bool] = mapped_column(default=False)
