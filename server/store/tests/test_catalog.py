import pytest

from store.models import ProductImage
from store.tests.factories import CategoryFactory, ProductFactory, VariantFactory


def list_product_ids(client, **params):
    return [row["id"] for row in client.get("/products", params).json()["results"]]


def test_product_has_its_variants_and_absolute_image_urls(guest_client, variant):
    ProductImage.objects.create(product=variant.product, image="products/bib.jpg")

    product = guest_client.get(f"/products/{variant.product_id}").json()

    assert product == {
        "id": variant.product_id,
        "categoryId": "feeding",
        "name": "Silicone bib",
        "description": "",
        "priceCents": 800,
        "currency": "USD",
        "variants": [{"id": str(variant.pk), "label": "Lavender", "stock": 5}],
        "images": ["http://testserver/media/products/bib.jpg"],
    }


def test_product_list_runs_two_queries(guest_client, django_assert_num_queries):
    VariantFactory.create_batch(4)

    with django_assert_num_queries(2):
        assert len(list_product_ids(guest_client)) == 4


def test_product_list_filters_by_category(guest_client):
    ProductFactory(category__id="feeding")
    towel = ProductFactory(category__id="bath")

    assert list_product_ids(guest_client, categoryId="bath") == [towel.pk]


def test_inactive_product_is_hidden(guest_client):
    product = ProductFactory(is_active=False)

    assert list_product_ids(guest_client) == []
    assert guest_client.get(f"/products/{product.pk}").status_code == 404


def test_categories_are_ordered_by_position(guest_client, django_assert_num_queries):
    CategoryFactory(id="bath", position=2)
    CategoryFactory(id="health", position=1)

    with django_assert_num_queries(1):
        categories = guest_client.get("/product-categories").json()

    assert categories == [{"id": "health", "name": "Health"}, {"id": "bath", "name": "Bath"}]


def test_availability_omits_variants_that_are_not_for_sale(
    guest_client, variant, django_assert_num_queries
):
    withdrawn = VariantFactory(product__is_active=False)

    with django_assert_num_queries(1):
        response = guest_client.get("/product-variants", {"id": [variant.pk, withdrawn.pk]})

    assert response.json() == [{"id": str(variant.pk), "priceCents": 800, "stock": 5}]


@pytest.fixture
def searchable_products(db):
    ProductFactory(id="brush", name="Cleaning brush", description="Reaches into any bottle.")
    ProductFactory(id="bottle", name="Glass bottle, 5 oz", keywords="feeding milk")
    ProductFactory(id="thermometer", name="Digital thermometer", keywords="fever")
    ProductFactory(id="lotion", name="Bébé’s crème", keywords="day/night anti-itch")


@pytest.mark.parametrize(
    ("text", "expected_id"),
    [
        ("thermometers", "thermometer"),
        ("  DIGITAL   Thermo", "thermometer"),
        ("thermomiter", "thermometer"),
        ("termometre", "thermometer"),
        ("digtal thermometer", "thermometer"),
        ("a thermometer for my baby", "thermometer"),
        ("feaver", "thermometer"),
        ("botle", "bottle"),
        ("bottel", "bottle"),
        ("feeds", "bottle"),
        ("feedi", "bottle"),
        ("bebes creme", "lotion"),
        ("Crème", "lotion"),
        ("night", "lotion"),
        ("anti-itch", "lotion"),
    ],
)
def test_search_finds_a_product(guest_client, searchable_products, text, expected_id):
    assert list_product_ids(guest_client, q=text) == [expected_id]


def test_search_ranks_a_name_above_a_description(guest_client):
    ProductFactory(id="a-brush", name="Brush", description="Reaches into any bottle.")
    ProductFactory(id="bottle", name="Glass bottle")

    assert list_product_ids(guest_client, q="bottles") == ["bottle", "a-brush"]


@pytest.mark.parametrize("text", ["xylophone", "of", "!!!", "' & | :* \\ (", "ำ", "²", "z" * 200])
def test_search_without_a_match_is_empty(guest_client, searchable_products, text):
    assert list_product_ids(guest_client, q=text) == []
