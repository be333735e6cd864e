import pytest

from tests.support.factories import create_entry


@pytest.fixture(autouse=True)
def list_media_files(app, tmp_path, monkeypatch):
    monkeypatch.setitem(app.config, "MEDIA_DIRECTORY", tmp_path)
    return lambda: [path for path in tmp_path.rglob("*") if path.is_file()]


@pytest.fixture
def entry(owner, tracker):
    return create_entry(owner, tracker)
