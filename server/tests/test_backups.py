import pytest

from tests.support.api_client import get_error
from tests.support.factories import get_snapshot, poll_changes


@pytest.fixture
def run_command(app):
    return lambda *arguments: app.test_cli_runner().invoke(args=["backups", *map(str, arguments)])


def test_create_refuses_existing_directory(run_command, tmp_path):
    result = run_command("create", tmp_path)

    assert (result.exit_code, "already exists" in result.output) == (1, True)


def test_restore_refuses_database_with_tables(run_command, tmp_path):
    run_command("create", tmp_path / "backup")

    result = run_command("restore", tmp_path / "backup")

    assert (result.exit_code, "is not empty" in result.output) == (1, True)


def test_failed_backup_cannot_be_restored(app, run_command, tmp_path, monkeypatch):
    monkeypatch.setitem(app.config, "DATABASE_URL", f"{app.config['DATABASE_URL']}_missing")
    assert "pg_dump failed" in run_command("create", tmp_path / "backup").output

    result = run_command("restore", tmp_path / "backup")

    assert (result.exit_code, "the backup is incomplete" in result.output) == (1, True)


def test_rotate_epochs_expires_cursors(run_command, owner, nest):
    cursor = get_snapshot(owner, nest)["cursor"]

    run_command("rotate-epochs")

    assert get_error(poll_changes(owner, nest, cursor)) == (409, "cursor_expired")
