"""The accuracy targets. The unseen cases are left out, so that no change is fitted to them."""

from pathlib import Path

import pytest

from conditions.evaluation import metrics
from conditions.evaluation.cases import create_case_serializer
from core.evaluation import read_cases

pytestmark = pytest.mark.django_db


def evaluate_file(catalog, file_name):
    cases = read_cases(Path(metrics.__file__).with_name(file_name), create_case_serializer)
    return metrics.evaluate_cases(catalog=catalog, cases=cases)


@pytest.fixture(scope="module", params=["vignettes.jsonl", "tuning_vignettes.jsonl"])
def vignette_metrics(catalog, request):
    return evaluate_file(catalog, request.param)


@pytest.mark.parametrize(
    ("metric_name", "min_pass_rate"),
    [
        (metrics.EMERGENCY_RECALL, 1),
        (metrics.TOP_THREE, 0.9),
        (metrics.EXACT_LEVEL, 0.85),
        (metrics.NO_OVERTRIAGE, 0.95),
    ],
)
def test_vignettes_meet_target(vignette_metrics, metric_name, min_pass_rate):
    metric = vignette_metrics[metric_name]

    assert metric.pass_rate >= min_pass_rate, metric.failures


@pytest.mark.parametrize("file_name", ["symptom_queries.jsonl", "tuning_queries.jsonl"])
def test_queries_meet_target(catalog, file_name):
    metric = evaluate_file(catalog, file_name)[metrics.FIRST_HIT]

    assert metric.pass_rate >= 0.95, metric.failures
