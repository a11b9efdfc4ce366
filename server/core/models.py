from django.core.exceptions import ValidationError
from django.db import models
from django.utils import timezone


class LoadedEntry(models.Model):
    """A YAML entry that load_content has stored. It outlives a row that an editor deletes."""

    model_label = models.CharField(max_length=100)
    key = models.CharField(max_length=200)
    checksum = models.CharField(max_length=64)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["model_label", "key"], name="unique_loaded_entry")
        ]

    def __str__(self) -> str:
        return f"{self.model_label} {self.key}"


class EditableContent(models.Model):
    """Content that load_content maintains until an editor changes it."""

    is_edited = models.BooleanField(default=False, editable=False)

    class Meta:
        abstract = True


class ReviewedContent(EditableContent):
    """Content whose page names its medical reviewer, or says that it awaits one."""

    reviewed_by = models.CharField(
        max_length=120, blank=True, help_text="The clinician who reviewed this exact text."
    )
    reviewed_at = models.DateField(null=True, blank=True)

    class Meta:
        abstract = True
        constraints = [
            models.CheckConstraint(
                name="%(app_label)s_%(class)s_complete_review",
                condition=models.Q(reviewed_by="", reviewed_at__isnull=True)
                | (~models.Q(reviewed_by="") & models.Q(reviewed_at__isnull=False)),
                violation_error_message="A review needs both the reviewer and the date.",
            )
        ]

    def clean(self) -> None:
        if self.reviewed_at and self.reviewed_at > timezone.localdate():
            raise ValidationError({"reviewed_at": "The review date cannot be in the future."})
