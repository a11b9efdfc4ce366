from django.core.exceptions import ValidationError
from django.forms import ChoiceField, ModelForm

from core.content.form_fields import LineListField
from drugs.choices import DoseForm
from drugs.models import Drug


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
