import pytest

from tests.support.factories import ChannelFactory
from tests.support.visitors import create_website_visitor


@pytest.fixture
def channel(business):
    return ChannelFactory(business=business)


@pytest.fixture
def visitor(channel):
    return create_website_visitor(channel)
