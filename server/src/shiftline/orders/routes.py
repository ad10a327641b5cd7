from datetime import date
from uuid import UUID

from apiflask import APIBlueprint

from shiftline.auth.routing import route
from shiftline.core.clock import get_current_time
from shiftline.core.dates import get_local_date
from shiftline.core.pagination import PageQuery
from shiftline.core.scope import get_record
from shiftline.employees.models import Employee
from shiftline.orders import queries, service
from shiftline.orders.access import WRITER_ROLES, require_read_access
from shiftline.orders.models import Order
from shiftline.orders.schemas import (
    BatchBody,
    OrderCounts,
    OrderCreateBody,
    OrderDetail,
    OrderListQuery,
    OrderPage,
    OrderSuggestionList,
    OrderSuggestionQuery,
    OrderSummary,
    OrderUpdateBody,
    ProgressLogPage,
)

blueprint = APIBlueprint("orders", __name__)

ORDER_PATH = "/orders/<uuid:order_id>"


def get_company_date(actor: Employee) -> date:
    return get_local_date(get_current_time(), actor.company.zone)


def build_order_detail(actor: Employee, order: Order) -> OrderDetail:
    entry_count = queries.count_progress_entries(order.id)
    return OrderDetail.build_detail(order, get_company_date(actor), entry_count)


@route(blueprint, "GET", "/orders")
def list_orders(actor: Employee, query: OrderListQuery) -> OrderPage:
    """List orders: by earliest due date under `filter`, and newest first otherwise."""
    require_read_access(actor)
    today = get_company_date(actor)
    page = queries.list_orders(query, today)
    items = [OrderSummary.from_order(order, today) for order in page.items]
    return OrderPage(items=items, next_cursor=page.next_cursor)


@route(blueprint, "GET", "/orders/counts")
def count_orders(actor: Employee) -> OrderCounts:
    """Count the orders that each `filter` of the list selects."""
    require_read_access(actor)
    return queries.count_orders(get_company_date(actor))


@route(blueprint, "GET", "/orders/suggestions", roles=WRITER_ROLES)
def list_suggestions(actor: Employee, query: OrderSuggestionQuery) -> OrderSuggestionList:
    """Suggest customers or products from earlier orders."""
    return OrderSuggestionList(items=queries.list_suggestions(query))


@route(blueprint, "POST", "/orders", roles=WRITER_ROLES, status=201)
def create_order(actor: Employee, body: OrderCreateBody) -> OrderDetail:
    """Create an order with the company's next number."""
    order = service.create_order(actor, body, get_current_time())
    return build_order_detail(actor, order)


@route(blueprint, "GET", ORDER_PATH)
def get_order(actor: Employee, order_id: UUID) -> OrderDetail:
    """Return an order with its jobs."""
    require_read_access(actor)
    return build_order_detail(actor, get_record(Order, order_id))


@route(blueprint, "PATCH", ORDER_PATH, roles=WRITER_ROLES, errors=[409])
def update_order(actor: Employee, order_id: UUID, body: OrderUpdateBody) -> OrderDetail:
    """Edit an order, set its total output, or cancel it."""
    order = service.update_order(actor, order_id, body, get_current_time())
    return build_order_detail(actor, order)


@route(blueprint, "POST", f"{ORDER_PATH}/cancel", roles=WRITER_ROLES, errors=[409])
def cancel_order(actor: Employee, order_id: UUID) -> OrderDetail:
    """Cancel an order, remove its planned jobs and end its running ones."""
    order = service.cancel_order(actor, order_id, get_current_time())
    return build_order_detail(actor, order)


@route(blueprint, "POST", f"{ORDER_PATH}/progress", roles=WRITER_ROLES, status=201)
def add_batch(actor: Employee, order_id: UUID, body: BatchBody) -> OrderDetail:
    """Add a batch to the order's output."""
    order = service.add_batch(actor, order_id, body.qty, get_current_time())
    return build_order_detail(actor, order)


@route(blueprint, "GET", f"{ORDER_PATH}/progress")
def list_progress_entries(actor: Employee, order_id: UUID, query: PageQuery) -> ProgressLogPage:
    """List the changes to an order's output, newest first."""
    require_read_access(actor)
    order = get_record(Order, order_id)
    return ProgressLogPage.model_validate(queries.list_progress_entries(order.id, query))
