import pytest
from django.db.models.functions import Length
from django.http import Http404

from accounts.models import DeviceSession, User
from accounts.sessions import create_session
from accounts.tests.factories import UserFactory
from core.compiled_queries import EqualsAny, Parameter, compile_instance_query, compile_row_query

pytestmark = pytest.mark.django_db

NAMES = User.objects.order_by("display_name").values("display_name")
NAME_QUERY = compile_row_query(NAMES.filter(display_name=Parameter("name")))
NAMES_QUERY = compile_row_query(NAMES.filter(EqualsAny("display_name", Parameter("names"))))


@pytest.mark.parametrize("name", ["Sam", "O'Neil", "100%s"])
def test_binds_a_new_value_on_each_run(name):
    UserFactory(display_name="Other")
    UserFactory(display_name=name)

    assert list(NAME_QUERY.bind_values(name=name)) == [{"display_name": name}]


def test_a_missing_row_is_a_404():
    with pytest.raises(Http404):
        NAME_QUERY.bind_values(name="Sam").get_first_or_404()


def test_an_empty_list_matches_nothing(user):
    assert list(NAMES_QUERY.bind_values(names=[])) == []


def test_a_slice_selects_a_page():
    names = [UserFactory(display_name=name).display_name for name in "ABCD"]

    page = NAMES_QUERY.bind_values(names=names)[1:3]

    assert list(page) == [{"display_name": "B"}, {"display_name": "C"}]


def test_loads_the_related_instance_in_the_same_query(user, django_assert_num_queries):
    create_session(user=user)
    query = compile_instance_query(DeviceSession.objects.all(), select_related="user")

    with django_assert_num_queries(1):
        assert query.bind_values().find_first().user.email == user.email


def test_sets_annotations_on_the_instance():
    UserFactory(display_name="Sam")
    query = compile_instance_query(User.objects.all(), name_length=Length("display_name"))

    assert query.bind_values().find_first().name_length == 3
