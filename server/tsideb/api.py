"""The HTTP surface: routes and error handling, without configuration or connections."""

from typing import NoReturn

from flask_openapi3.models.info import Info
from flask_openapi3.openapi import OpenAPI
from pydantic import ValidationError

from tsideb.auth.routes import blueprint as auth_blueprint
from tsideb.businesses.routes import blueprint as businesses_blueprint
from tsideb.error_handlers import build_error_response
from tsideb.errors import ErrorResponse, convert_validation_error
from tsideb.operations.routes import blueprint as operations_blueprint
from tsideb.receipts.routes import blueprint as receipts_blueprint
from tsideb.retention.routes import blueprint as retention_blueprint
from tsideb.routing import SECURITY_SCHEME_BY_ACCESS
from tsideb.statements.routes import blueprint as statements_blueprint
from tsideb.sync.routes import blueprint as sync_blueprint
from tsideb.till.routes import blueprint as till_blueprint

BLUEPRINTS = (
    auth_blueprint,
    businesses_blueprint,
    sync_blueprint,
    receipts_blueprint,
    statements_blueprint,
    till_blueprint,
    retention_blueprint,
    operations_blueprint,
)


def create_api() -> OpenAPI:
    app = OpenAPI(
        "tsideb",
        info=Info(title="Tsideb API", version="1.0.0"),
        security_schemes={
            name: {"type": "http", "scheme": "bearer", "bearerFormat": "JWT"}
            for name in SECURITY_SCHEME_BY_ACCESS.values()
        },
        validation_error_model=ErrorResponse,
        validation_error_callback=_raise_validation_error,
        doc_ui=False,
        static_folder=None,
    )
    for blueprint in BLUEPRINTS:
        app.register_api(blueprint)
    app.register_error_handler(Exception, build_error_response)
    return app


def _raise_validation_error(error: ValidationError) -> NoReturn:
    raise convert_validation_error(error)
