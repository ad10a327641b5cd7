from datetime import timedelta
from importlib.metadata import version

from apiflask import APIFlask
from flask import Response
from werkzeug.middleware.proxy_fix import ProxyFix

from shiftline.approvals import attachment_routes
from shiftline.approvals import routes as approval_routes
from shiftline.approvals.tasks import delete_expired_request_data
from shiftline.apps import routes as app_routes
from shiftline.assistant import routes as assistant_routes
from shiftline.attendance import routes as attendance_routes
from shiftline.attendance import team_routes
from shiftline.auth import routes as auth_routes
from shiftline.auth.sockets import connect_socket
from shiftline.auth.tasks import delete_expired_records
from shiftline.auth.tokens import init_tokens
from shiftline.back_office.application import init_back_office
from shiftline.core import health
from shiftline.core.api_spec import init_api_spec
from shiftline.core.background import init_celery
from shiftline.core.clock import Clock, get_current_time, get_system_time
from shiftline.core.config import Settings
from shiftline.core.database import init_database
from shiftline.core.error_handlers import register_error_handlers
from shiftline.core.events import init_events
from shiftline.core.mail import init_mail
from shiftline.core.rate_limits import RateLimiter
from shiftline.core.scope import require_company_scope
from shiftline.employee_import.tasks import delete_expired_imports
from shiftline.home import routes as home_routes
from shiftline.notifications import routes as notification_routes
from shiftline.orders import routes as order_routes
from shiftline.password_reset import routes as password_reset_routes
from shiftline.payroll.tasks import delete_expired_exports
from shiftline.print_templates import routes as print_template_routes
from shiftline.scheduling import routes as scheduling_routes

# A route that accepts an upload raises `request.max_content_length` for itself.
MAX_BODY_BYTES = 1024 * 1024

BLUEPRINTS = [
    health.blueprint,
    auth_routes.blueprint,
    password_reset_routes.blueprint,
    attendance_routes.blueprint,
    team_routes.blueprint,
    notification_routes.blueprint,
    approval_routes.blueprint,
    attachment_routes.blueprint,
    app_routes.blueprint,
    home_routes.blueprint,
    order_routes.blueprint,
    scheduling_routes.blueprint,
    print_template_routes.blueprint,
    assistant_routes.blueprint,
]

CLEANUP_INTERVAL = timedelta(hours=1)
CLEANUP_TASKS = [
    delete_expired_records,
    delete_expired_request_data,
    delete_expired_imports,
    delete_expired_exports,
]


def add_response_headers(response: Response) -> Response:
    response.headers["X-Server-Time"] = get_current_time().isoformat(timespec="milliseconds")
    response.headers["X-Content-Type-Options"] = "nosniff"
    response.headers.setdefault("Cache-Control", "no-store")
    return response


def create_app(settings: Settings, clock: Clock = get_system_time) -> APIFlask:
    app = APIFlask(
        "shiftline",
        title="Shiftline API",
        version=version("shiftline"),
        spec_path=None,
        docs_path=None,
        static_folder=None,  # type: ignore[arg-type]
    )
    app.config["SECRET_KEY"] = settings.secret_key.get_secret_value()
    app.config["MAX_CONTENT_LENGTH"] = MAX_BODY_BYTES
    app.extensions["settings"] = settings
    app.extensions["clock"] = clock
    app.extensions["rate_limiter"] = RateLimiter()

    init_database(app, settings)
    init_api_spec(app)
    init_mail(app, settings)
    init_tokens(app)
    socketio = init_events(app, settings)
    socketio.on_event("connect", connect_socket)
    celery = init_celery(app, settings)
    for task in CLEANUP_TASKS:
        celery.add_periodic_task(CLEANUP_INTERVAL, task.s())

    register_error_handlers(app)
    app.before_request(require_company_scope)
    app.after_request(add_response_headers)
    for blueprint in BLUEPRINTS:
        app.register_blueprint(blueprint)
    init_back_office(app, settings)
    if proxy_count := settings.trusted_proxy_count:
        app.wsgi_app = ProxyFix(app.wsgi_app, x_for=proxy_count, x_proto=proxy_count)  # type: ignore[method-assign]
    return app
