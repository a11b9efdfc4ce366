- rxcui: '236782'
  name: Saccharomyces boulardii
  category: Probiotic
  brand_names: [Florastor, Florastor Kids, Florastor Baby]
  synonyms: [S. boulardii]
  forms: [powder, capsule]
  strengths: [250 mg packet]
  purpose: A live yeast that may make diarrhea from antibiotics less likely.
  how_to_give: >-
    Stir it into cool food or milk. Do not give it, or open it nearby, if your child has a central
    line. Ask first if they were premature or have weak immunity.
  side_effects: Gas and constipation.
  when_to_call: Call the doctor for a fever, bloody stools or signs of dehydration.

- rxcui: '100213'
  name: Bifidobacterium infantis
  category: Probiotic
  brand_names: [Evivo]
  synonyms: [B. infantis]
  forms: [powder, drops]
  strengths: [Varies by brand]
  purpose: >-
    A probiotic sold for breastfed babies. The FDA has not approved any probiotic to treat babies.
  how_to_give: >-
    Mix it into a little breast milk or formula that is not hot. Ask first if your baby was
    premature, or has weak immunity or a central line.
  side_effects: Brief gas. It has caused a deadly infection in a very premature baby.
  when_to_call: Call the doctor right away for a fever, poor feeding or blood in the stool.
  sources:
    - title: 'Specialty Pharmacy Continuum: FDA warning on probiotics in premature babies'
      url: https://www.specialtypharmacycontinuum.com/Online-First/Article/12-23/FDA-Raises-the-Red-Flag-About-Probiotics-in-Infants/72492

- rxcui: '285156'
  name: Limosilactobacillus reuteri
  category: Probiotic
  brand_names: [BioGaia, BioGaia Protectis, Gerber Soothe]
  synonyms: [Lactobacillus reuteri, L. reuteri, probiotic drops, colic drops]
  forms: [drops]
  strengths: [100 million CFU/5 drops]
  purpose: A probiotic that may shorten crying in breastfed babies with colic.
  how_to_give: >-
    Shake and drip onto a spoon, not into hot milk. Ask first if your baby was premature, or has
    weak immunity or a central line.
  side_effects: Brief gas. Probiotics have caused serious infections in premature babies.
  when_to_call: Call the doctor right away for a fever, poor feeding or blood in the stool.
  sources:
    - title: 'Specialty Pharmacy Continuum: FDA warning on probiotics in premature babies'
      url: https://www.specialtypharmacycontinuum.com/Online-First/Article/12-23/FDA-Raises-the-Red-Flag-About-Probiotics-in-Infants/72492

- rxcui: '6205'
  name: Lactobacillus acidophilus
  category: Probiotic
  brand_names: [Florajen, Bacid]
  synonyms: [acidophilus, probiotic, lactobacillus]
  forms: [powder, capsule]
  strengths: [Varies by brand]
  purpose: A probiotic sold for diarrhea during antibiotics. The evidence is mixed.
  how_to_give: >-
    Stir it into cool food a couple of hours apart from the antibiotic. Ask first if your child was
    premature or has weak immunity.
  side_effects: Gas and mild bloating.
  when_to_call: Call the doctor for bloody diarrhea, a fever or few wet diapers.

- rxcui: '100278'
  name: Lacticaseibacillus rhamnosus
  category: Probiotic
  brand_names: [Culturelle, Culturelle Kids, Culturelle Baby]
  synonyms: [Lactobacillus rhamnosus, Lactobacillus GG, LGG]
  forms: [powder, drops]
  strengths: [5 billion CFU packet]
  purpose: A probiotic that may make diarrhea from antibiotics less likely.
  how_to_give: >-
    Stir it into cool food or milk. Ask first if your child was premature, or has weak immunity or a
    central line.
  side_effects: A few days of extra gas.
  when_to_call: Call the doctor for a fever, bloody stools or signs of dehydration.
