"""The app declares the same constants in TypeScript."""

import math
import re
from pathlib import Path

import pytest

from core import limits
from diary import choices
from diary.triggers import BUILT_IN_TRIGGER_ID_BY_NAME

DOMAIN_DIRECTORY = Path(__file__).parents[3] / "mobile" / "domain"


def read_source(file_name):
    return (DOMAIN_DIRECTORY / file_name).read_text(encoding="utf-8")


@pytest.mark.parametrize("name", [name for name in vars(limits) if name.isupper()])
def test_limit_matches_the_app(name):
    expression = re.search(rf"const {name} = (.+);", read_source("limits.ts"))[1]

    assert getattr(limits, name) == math.prod(int(factor) for factor in expression.split("*"))


@pytest.mark.parametrize("name", [name for name in vars(choices) if name.isupper()])
def test_choices_match_the_app(name):
    array_source = re.search(rf"{name} = \[(.+?)\]", read_source("records.ts"), re.DOTALL)[1]

    assert list(getattr(choices, name)) == re.findall(r"'(\w+)'", array_source)


def test_built_in_triggers_match_the_app():
    definitions = re.findall(r"Trigger\('(\d+)', '\w+', '(.+?)'", read_source("triggers.ts"))

    assert {name.lower(): id_suffix for id_suffix, name in definitions} == {
        name: str(trigger_id)[-2:] for name, trigger_id in BUILT_IN_TRIGGER_ID_BY_NAME.items()
    }
