from typing import Any

from django.contrib.postgres.forms import SimpleArrayField
from django.core.exceptions import ValidationError
from django.forms import CharField, ChoiceField, Field, ModelForm, Textarea

from drugs.choices import DoseForm
from drugs.models import Drug


class LineListField(SimpleArrayField):
    """One item on each line. The default delimiter would split "100,000 units/mL"."""

    def __init__(self, item_field: Field | None = None, *, help_text: str = "") -> None:
        super().__init__(
            item_field or CharField(),
            delimiter="\n",
            required=False,
            widget=Textarea({"rows": 4}),
            help_text=f"One on each line. {help_text}",
        )

    def to_python(self, value: Any) -> Any:
        if isinstance(value, str):
            value = [line.strip() for line in value.splitlines() if line.strip()]
        return super().to_python(value)


class DrugAdminForm(ModelForm):
    ingredient_rxcuis = LineListField(help_text="Only a combination needs them.")
    brand_names = LineListField(help_text="The best known first.")
    synonyms = LineListField(help_text="International names, label abbreviations and lay terms.")
    strengths = LineListField(help_text="As on the label: 160 mg/5 mL.")
    forms = LineListField(
        ChoiceField(choices=DoseForm.choices),
        help_text=f"The most usual first, from: {', '.join(DoseForm.values)}.",
    )

    def clean_ingredient_rxcuis(self) -> list[str]:
        rxcuis = list(dict.fromkeys(self.cleaned_data["ingredient_rxcuis"]))
        if rxcuis in ([], [self.instance.rxcui]):
            return rxcuis
        if len(rxcuis) == 1:
            raise ValidationError("List at least two ingredients, or none.")
        ingredients = Drug.objects.filter(ingredients__len=1).in_bulk(rxcuis)
        for rxcui in rxcuis:
            if rxcui not in ingredients:
                raise ValidationError(f"{rxcui} is not the rxcui of a single-ingredient drug.")
        self.instance.ingredients = [ingredients[rxcui].name for rxcui in rxcuis]
        return rxcuis
