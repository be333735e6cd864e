import pytest

from tests.support.factories import create_guest_link, grant_pro


@pytest.fixture
def link(owner, nest, tracker):
    """Maria's one-day link to `tracker`."""
    grant_pro(owner)
    return create_guest_link(owner, nest, [tracker])
