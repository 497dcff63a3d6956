from pathlib import Path

from django.core.management import call_command

OPENAPI_PATH = Path(__file__).parents[2] / "openapi.yaml"


def test_migrations_are_current(db, capsys):
    call_command("makemigrations", dry_run=True, interactive=False)

    assert capsys.readouterr().out == "No changes detected\n"


def test_openapi_file_is_current(tmp_path):
    generated_path = tmp_path / "openapi.yaml"

    call_command("spectacular", file=generated_path, validate=True, fail_on_warn=True)

    assert OPENAPI_PATH.read_bytes() == generated_path.read_bytes()
