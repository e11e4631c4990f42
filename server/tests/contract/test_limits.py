from tests.contract.routes import OPENAPI

LIMIT_KEYWORDS = {
    "string": {"maxLength", "enum", "const", "format", "pattern"},
    "array": {"maxItems"},
    "integer": {"maximum", "exclusiveMaximum", "enum"},
    "number": {"maximum", "exclusiveMaximum"},
}
PLAIN_TEXT_PATTERN = r"^[^\x00]*$"


def find_unlimited_fields(schema, path):
    if "$ref" in schema:
        schema = OPENAPI["components"]["schemas"][schema["$ref"].rpartition("/")[2]]
    keywords = {keyword for keyword, value in schema.items() if value != PLAIN_TEXT_PATTERN}
    if schema.get("type") in LIMIT_KEYWORDS and not keywords & LIMIT_KEYWORDS[schema["type"]]:
        yield path
    for name, property_schema in schema.get("properties", {}).items():
        yield from find_unlimited_fields(property_schema, f"{path}.{name}")
    for nested_schema in [*schema.get("anyOf", []), *filter(None, [schema.get("items")])]:
        yield from find_unlimited_fields(nested_schema, path)


def list_input_schemas():
    for path, operations in OPENAPI["paths"].items():
        for operation in operations.values():
            for parameter in operation.get("parameters", []):
                yield parameter["schema"], f"{path} {parameter['name']}"
            for media_type in operation.get("requestBody", {}).get("content", {}).values():
                yield media_type["schema"], f"{path} body"


def test_every_input_states_its_limit():
    assert [field for schema, path in list_input_schemas() for field in find_unlimited_fields(schema, path)] == []
