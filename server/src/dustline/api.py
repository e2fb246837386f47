"""The HTTP API and its OpenAPI document."""

from typing import Any

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from fastapi.middleware.gzip import GZipMiddleware
from pydantic.json_schema import models_json_schema
from starlette.middleware.gzip import DEFAULT_EXCLUDED_CONTENT_TYPES

from dustline.auth.batching import BatchAuthenticator
from dustline.auth.dependencies import check_access_token
from dustline.core.body_limit import BodyLimitMiddleware
from dustline.core.error_handling import add_error_handlers
from dustline.core.etags import ETagMiddleware, NotModifiedMiddleware
from dustline.core.logs import RequestLogMiddleware
from dustline.core.schemas import ErrorResponse
from dustline.core.shared_responses import SharedResponseMiddleware
from dustline.features import ROUTERS, SHARED_RESPONSE_PATHS, SOCKET_SCHEMAS
from dustline.payments.gateway import PaymentGateway


def create_api(*, payment_gateway: PaymentGateway | None = None) -> FastAPI:
    api = FastAPI(
        title="Dustline",
        version="1.1.0",
        generate_unique_id_function=lambda route: route.name,
        responses={"default": {"model": ErrorResponse, "description": "Error"}},
        # The interactive page would load its scripts from a third party.
        docs=None,
    )
    api.state.payment_gateway = payment_gateway
    for router in ROUTERS:
        api.include_router(router)
    add_error_handlers(api)
    api.add_middleware(ETagMiddleware)
    api.add_middleware(
        GZipMiddleware,
        minimum_size=1000,
        compresslevel=3,
        exclude_content_types=(*DEFAULT_EXCLUDED_CONTENT_TYPES, "application/pdf", "image/heic"),
    )
    api.add_middleware(BodyLimitMiddleware, check_token=check_access_token)
    api.add_middleware(
        SharedResponseMiddleware,
        paths=SHARED_RESPONSE_PATHS,
        is_public_caller=BatchAuthenticator().is_public_caller,
    )
    # Outside the shared response, since each client holds a version of its own.
    api.add_middleware(NotModifiedMiddleware)
    api.add_middleware(RequestLogMiddleware)
    api.add_middleware(
        CORSMiddleware,
        allow_origins=["*"],
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Content-Disposition", "Date", "ETag"],
    )
    return api


def create_openapi_document() -> dict[str, Any]:
    """The HTTP paths, and the socket payloads as further component schemas."""
    document = create_api().openapi()
    _, socket_schemas = models_json_schema(
        [(schema, "serialization") for schema in SOCKET_SCHEMAS],
        ref_template="#/components/schemas/{model}",
    )
    schemas = socket_schemas["$defs"] | document["components"]["schemas"]
    document["components"]["schemas"] = dict(sorted(schemas.items()))
    return document
