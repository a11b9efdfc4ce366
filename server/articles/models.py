import math
from functools import cached_property

from django.contrib.postgres.fields import ArrayField
from django.db import models

from articles.choices import Cover, Tag
from core.content.sources import validate_sources
from core.models import ReviewedContent

WORDS_PER_MINUTE = 180


class Article(ReviewedContent):
    id = models.SlugField(primary_key=True, max_length=80)
    title = models.CharField(max_length=100)
    summary = models.CharField(max_length=200)
    cover = models.CharField(max_length=20, choices=Cover, default=Cover.BOOK)
    tags = ArrayField(models.CharField(max_length=20, choices=Tag))
    keywords = ArrayField(
        models.CharField(max_length=120),
        blank=True,
        default=list,
        help_text="Other phrases that caregivers search for, separated by commas.",
    )
    position = models.PositiveSmallIntegerField(default=100, help_text="Lower comes first.")
    body = models.TextField(help_text="Markdown. A quotation (>) is shown as a warning.")
    conditions = models.ManyToManyField("conditions.Condition", related_name="articles", blank=True)
    sources = models.JSONField(default=list, blank=True, validators=[validate_sources])

    class Meta:
        ordering = ["position", "title", "id"]
        constraints = ReviewedContent.Meta.constraints

    def __str__(self) -> str:
        return self.title

    @cached_property
    def reading_minutes(self) -> int:
        return math.ceil(len(self.body.split()) / WORDS_PER_MINUTE)
