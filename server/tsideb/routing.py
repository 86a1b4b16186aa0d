"""Declares a route once for routing, authentication, validation and the OpenAPI document."""

from collections.abc import Callable
from dataclasses import dataclass
from functools import wraps
from typing import Literal

from flask import Response, request
from flask_openapi3.blueprint import APIBlueprint
from pydantic import BaseModel
from pydantic.alias_generators import to_camel

from tsideb.auth.access import Access, authenticate_request
from tsideb.errors import ErrorResponse

DEFAULT_MAX_BODY_BYTES = 256 * 1024
MULTIPART_OVERHEAD_BYTES = 16 * 1024

SECURITY_SCHEME_BY_ACCESS = {
    Access.SESSION: "sessionToken",
    Access.DEVICE: "deviceToken",
    Access.DEVICE_OR_REVOKED: "deviceToken",
    Access.OWNER: "ownerToken",
}

View = Callable[..., BaseModel | Response | None]


@dataclass(frozen=True)
class RoutePolicy:
    access: Access
    max_body_bytes: int


class FeatureBlueprint(APIBlueprint):
    """A blueprint whose routes each state their access level, which is checked before the body is read."""

    def __init__(self, name: str, import_name: str) -> None:
        super().__init__(name, import_name, abp_responses={422: ErrorResponse, "default": ErrorResponse})
        self.policies: dict[str | None, RoutePolicy] = {}
        self.before_request(self._enforce_policy)

    def add_operation(
        self,
        method: Literal["GET", "POST", "PUT", "PATCH", "DELETE"],
        rule: str,
        access: Access,
        response: type[BaseModel] | dict[str, object] | None = None,
        max_body_bytes: int = DEFAULT_MAX_BODY_BYTES,
    ) -> Callable[[View], View]:
        """Register a view, whose name becomes the operationId. Without `response` it answers 204."""

        def register_view(view: View) -> View:
            @wraps(view)
            def call_view(**arguments: BaseModel) -> Response:
                return build_response(view(**arguments))

            scheme = SECURITY_SCHEME_BY_ACCESS.get(access)
            getattr(self, method.lower())(
                rule,
                operation_id=to_camel(view.__name__),
                responses={200: response} if response else {204: None},
                security=[{scheme: []}] if scheme else None,
            )(call_view)
            self.policies[f"{self.name}.{view.__name__}"] = RoutePolicy(access, max_body_bytes)
            return view

        return register_view

    def _enforce_policy(self) -> None:
        # A CORS preflight carries no token and runs no view.
        if request.method != "OPTIONS":
            policy = self.policies[request.endpoint]
            request.max_content_length = policy.max_body_bytes
            authenticate_request(policy.access)


def build_response(result: BaseModel | Response | None) -> Response:
    if result is None:
        return Response(status=204)
    if isinstance(result, BaseModel):
        return Response(result.model_dump_json(), mimetype="application/json")
    return result
