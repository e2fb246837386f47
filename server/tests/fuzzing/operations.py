"""The operations of openapi.json."""

import json
from dataclasses import dataclass

from dev.processes import SERVER_DIRECTORY

DOCUMENT = json.loads((SERVER_DIRECTORY / "openapi.json").read_text())


@dataclass(frozen=True)
class Operation:
    name: str
    method: str
    path: str
    parameters: list
    body_schema: dict | None
    is_upload: bool

    @property
    def has_input(self):
        """Whether it takes anything besides the ids in its path."""
        has_other_parameter = any(
            each["in"] != "path" or each["schema"].get("format") != "uuid"
            for each in self.parameters
        )
        return has_other_parameter or self.body_schema is not None or self.is_upload


def list_alternatives(schema):
    """Resolve references and `anyOf` to the concrete schemas that a value can match."""
    if "$ref" in schema:
        name = schema["$ref"].rpartition("/")[2]
        return list_alternatives(DOCUMENT["components"]["schemas"][name])
    if "anyOf" in schema:
        siblings = {key: value for key, value in schema.items() if key != "anyOf"}
        return [siblings | each for member in schema["anyOf"] for each in list_alternatives(member)]
    return [schema]


def iterate_fields(schema, location=()):
    """Yield the location and the concrete schema of a value and of everything inside it."""
    for alternative in list_alternatives(schema):
        yield location, alternative
        for name, member in alternative.get("properties", {}).items():
            yield from iterate_fields(member, (*location, name))
        if "items" in alternative:
            yield from iterate_fields(alternative["items"], (*location, 0))


def _build_operation(path, method, definition):
    content = definition.get("requestBody", {}).get("content", {})
    return Operation(
        name=definition["operationId"],
        method=method.upper(),
        path=path,
        parameters=definition.get("parameters", []),
        body_schema=content.get("application/json", {}).get("schema"),
        is_upload="multipart/form-data" in content,
    )


OPERATIONS = {
    definition["operationId"]: _build_operation(path, method, definition)
    for path, definitions in DOCUMENT["paths"].items()
    for method, definition in definitions.items()
}
