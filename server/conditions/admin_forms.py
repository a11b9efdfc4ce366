from typing import Any

from django import forms

from conditions.choices import AgeBand, CareLevel
from core.content.form_fields import LineListField

OUTSIDE_AGE_BANDS_MESSAGE = "Choose only from the age bands that are ticked above."
EMERGENCY_SIGNS_MESSAGE = "An emergency needs its emergency signs."


class AgeBandsField(forms.MultipleChoiceField):
    widget = forms.CheckboxSelectMultiple

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(choices=AgeBand.choices, **kwargs)


class SynonymsField(LineListField):
    def __init__(self) -> None:
        super().__init__(
            forms.CharField(max_length=120),
            help_text="Use caregivers’ words. Search handles typos and plurals.",
            row_count=10,
        )


class SymptomForm(forms.ModelForm):
    age_bands = AgeBandsField()
    common_in = AgeBandsField(required=False, help_text="Offered first in these age bands.")
    synonyms = SynonymsField()

    def clean(self) -> None:
        super().clean()
        values = self.cleaned_data
        if not set(values.get("common_in", [])) <= set(values.get("age_bands", [])):
            self.add_error("common_in", OUTSIDE_AGE_BANDS_MESSAGE)


class CareRuleForm(forms.ModelForm):
    age_bands = AgeBandsField()


class ConditionForm(forms.ModelForm):
    age_bands = AgeBandsField()
    synonyms = SynonymsField()

    def clean(self) -> None:
        super().clean()
        values = self.cleaned_data
        if set(values.get("characteristic_symptoms", [])) & set(values.get("general_symptoms", [])):
            self.add_error("general_symptoms", "A symptom is characteristic or general, not both.")
        if values.get("care_level") == CareLevel.EMERGENCY and not values.get("emergency_signs"):
            self.add_error("emergency_signs", EMERGENCY_SIGNS_MESSAGE)


class AgeBandFormSet(forms.BaseInlineFormSet):
    """Rows that each apply to one of the parent's age bands."""

    def list_kept_rows(self) -> list[dict[str, Any]]:
        rows = [form.cleaned_data for form in self.forms if form.is_valid()]
        return [row for row in rows if row and not row.get("DELETE")]

    def clean(self) -> None:
        super().clean()
        age_bands = self.instance.age_bands or []
        if any(row["age_band"] not in age_bands for row in self.list_kept_rows()):
            raise forms.ValidationError(OUTSIDE_AGE_BANDS_MESSAGE)


class CareOverrideFormSet(AgeBandFormSet):
    def clean(self) -> None:
        super().clean()
        care_levels = {row["care_level"] for row in self.list_kept_rows()}
        if CareLevel.EMERGENCY in care_levels and not self.instance.emergency_signs:
            raise forms.ValidationError(EMERGENCY_SIGNS_MESSAGE)
