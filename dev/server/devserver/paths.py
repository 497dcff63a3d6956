from pathlib import Path

REPOSITORY_DIRECTORY = Path(__file__).resolve().parents[3]
SERVER_DIRECTORY = REPOSITORY_DIRECTORY / "apps" / "server"
DEV_SERVER_DIRECTORY = REPOSITORY_DIRECTORY / "dev" / "server"
