"""Rewrites generated PUT requests to pass the validation rules that OpenAPI cannot express."""

import os
import re
from typing import Any

import schemathesis

UUID_PATTERN = re.compile(r"[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}")
DATE_PREFIX_PATTERN = re.compile(r"\d{4}-\d\d-\d\d")


@schemathesis.hook
def map_case(
    context: schemathesis.HookContext, case: schemathesis.Case[Any]
) -> schemathesis.Case[Any]:
    body = case.body
    # POST requests stay as generated, so that those rules are exercised too.
    if case.method != "PUT" or not isinstance(body, dict):
        return case
    if UUID_PATTERN.fullmatch(str(body.get("id"))):
        case.path_parameters = {"id": body["id"]}
    if "babyId" in body:
        body["babyId"] = os.environ["FUZZ_BABY_ID"]
    for name, value in body.items():
        if isinstance(value, str) and DATE_PREFIX_PATTERN.match(value):
            body[name] = f"2024{value[4:]}"
    if "birthDate" in body:
        body["feedingModePeriods"] = [{"startDate": body["birthDate"], "mode": "both"}]
    return case
