- rxcui: '2418'
  name: cholecalciferol
  category: Vitamins and minerals
  is_common: true
  brand_names:
    - D-Vi-Sol
    - Enfamil D-Vi-Sol
    - Baby Ddrops
    - Ddrops
    - Mommy’s Bliss Vitamin D
    - Zarbee’s Vitamin D
    - Carlson Baby’s Super Daily D3
  synonyms: [vitamin D, vitamin D3, vitamin D drops, vit D, D3, colecalciferol]
  forms: [drops]
  strengths: [400 units (10 mcg)/mL, 400 units (10 mcg)/drop]
  strength_warning: >-
    Some brands hold in one drop what others hold in a full 1 mL dropper. A dropperful of the
    one-drop kind is a large overdose.
  purpose: Builds strong bones and prevents rickets. Breastfed babies need it from the first days.
  how_to_give: Read whether your bottle is measured in drops or mL, and use only its own dropper.
  side_effects: None at the usual amount. Too much over time raises calcium and harms the kidneys.
  when_to_call: >-
    Call Poison Control at 1-800-222-1222 if you have been giving too much. Call the doctor for
    vomiting, constipation and great thirst.
  sources:
    - title: 'FDA, on Drugs.com: Infant overdose risk with liquid vitamin D'
      url: https://drugs.com/fda-consumer/infant-overdose-risk-with-liquid-vitamin-d-145.html

- rxcui: '4018'
  name: ergocalciferol
  category: Vitamins and minerals
  brand_names: [Drisdol, Calcidol]
  synonyms: [vitamin D2, calciferol]
  forms: [drops, capsule]
  strengths: ['8,000 units (200 mcg)/mL']
  strength_warning: These drops are twenty times as strong as everyday 400 units/mL baby vitamin D.
  purpose: A strong vitamin D for rickets or a proven deficiency.
  how_to_give: Check whether the label says daily or weekly, and when the course ends.
  side_effects: High calcium if it is given for too long.
  when_to_call: Call the doctor for poor appetite, vomiting or unusually heavy diapers.

- rxcui: '1894'
  name: calcitriol
  category: Vitamins and minerals
  brand_names: [Rocaltrol]
  synonyms: [active vitamin D]
  forms: [liquid, capsule]
  strengths: [1 mcg/mL, 0.25 mcg capsule]
  purpose: The active form of vitamin D, for kidney or parathyroid disease.
  how_to_give: Measure the tiny amount with the supplied dispenser, and keep it away from light.
  side_effects: Calcium can rise quickly, so blood tests are frequent.
  when_to_call: Call the doctor right away for vomiting and thirst, or for twitching and cramps.

- rxcui: '24947'
  name: ferrous sulfate
  category: Vitamins and minerals
  brand_names: [Fer-In-Sol, Enfamil Fer-In-Sol, Feosol, FeroSul, Poly-Vi-Sol with Iron]
  synonyms: [iron, iron drops, multivitamin with iron, iron supplement, FeSO4, ferrous sulphate]
  forms: [drops, liquid, tablet]
  strengths: [15 mg iron/mL (75 mg/mL), 220 mg/5 mL]
  strength_warning: >-
    Labels may give the iron or the whole salt: 15 mg of iron is 75 mg of ferrous sulfate. The drops
    are stronger than the elixir. Poly-Vi-Sol with Iron already has vitamin D, so ask before adding
    vitamin D drops.
  purpose: >-
    Prevents and treats iron-deficiency anemia. It is also the iron in Poly-Vi-Sol with Iron, which
    adds vitamin D and other vitamins.
  how_to_give: >-
    Squirt it toward the back of the cheek, apart from cow’s milk, then wipe the teeth. **Lock up
    all iron, prenatal vitamins included.**
  side_effects: Dark stools, constipation and tooth stains.
  when_to_call: >-
    Call Poison Control at 1-800-222-1222 at once after an extra amount. Iron overdose can be deadly
    even if a child seems to recover.
  sources:
    - title: 'NC Poison Control: Iron'
      url: https://ncpoisoncontrol.org/types-of-poisons/non-prescription-medicines-and-supplements/iron

- rxcui: '105669'
  name: polysaccharide iron complex
  category: Vitamins and minerals
  brand_names: [NovaFerrum, Ferrex]
  synonyms: [iron polysaccharide]
  forms: [drops, liquid]
  strengths: [15 mg iron/mL, 125 mg iron/5 mL]
  purpose: A better-tasting iron for anemia.
  how_to_give: Shake well. Children like the flavor, so keep it locked away.
  side_effects: Dark stools and constipation.
  when_to_call: Call Poison Control at 1-800-222-1222 at once if your child drank from the bottle.
  sources:
    - title: 'NC Poison Control: Iron'
      url: https://ncpoisoncontrol.org/types-of-poisons/non-prescription-medicines-and-supplements/iron

- rxcui: '1292776'
  name: ascorbic acid / cholecalciferol / vitamin A
  ingredients: ['1151', '2418', '11246']
  category: Vitamins and minerals
  brand_names: [Tri-Vi-Sol, Tri-Vite]
  synonyms: ['vitamins A, C and D', vitamin ADC drops]
  forms: [drops]
  strengths: ['Vitamins A, C and D in 1 mL']
  purpose: Baby drops with vitamins A, C and D, often used for breastfed babies.
  how_to_give: >-
    Measure with its own dropper. It takes the place of plain vitamin D drops, so do not give both.
  side_effects: A strong taste that can cause spitting up.
  when_to_call: Call Poison Control at 1-800-222-1222 if your child swallows a lot.

- rxcui: '1151'
  name: ascorbic acid
  category: Vitamins and minerals
  synonyms: [vitamin C, vit C]
  forms: [liquid, chewable]
  strengths: [500 mg/5 mL, 250 mg chewable]
  purpose: >-
    Treats a lack of vitamin C in very selective eaters, and helps iron absorb. It does not cure
    colds.
  how_to_give: Most children get enough from milk, fruit and vegetables, so ask before adding it.
  side_effects: Diarrhea and cramps with large amounts.
  when_to_call: Call the doctor for bleeding gums or refusal to walk, which can mean a deficiency.

- rxcui: '11246'
  name: vitamin A
  category: Vitamins and minerals
  brand_names: [Aquasol A]
  synonyms: [retinol, vitamin A palmitate]
  forms: [drops, capsule]
  strengths: ['10,000 units capsule']
  age_limits:
    - level: ask_doctor
      message: >-
        Give it on its own only if the doctor tells you to. It builds up and can harm the liver and
        brain.
  purpose: >-
    Used when a child cannot absorb fat, or under a doctor’s care during measles. It does not
    prevent measles.
  how_to_give: Give with a feeding, and count what is in any multivitamin or cod liver oil.
  side_effects: Too much causes vomiting, peeling skin and bone pain.
  when_to_call: Go to the ER for a bulging soft spot or vomiting with drowsiness.

- rxcui: '11256'
  name: vitamin E
  category: Vitamins and minerals
  brand_names: [Aqua-E, Aquasol E]
  synonyms: [tocopherol]
  forms: [drops]
  strengths: [Varies by brand]
  purpose: Replaces vitamin E in liver disease or cystic fibrosis.
  how_to_give: Give with a feeding, and stay with the brand that the team chose.
  side_effects: Loose stools. Large amounts make bleeding easier.
  when_to_call: Call the doctor for new bruises or nosebleeds.

- rxcui: '8308'
  name: vitamin K1
  category: Vitamins and minerals
  brand_names: [Mephyton, AquaMEPHYTON, Konakion]
  synonyms: [vitamin K, phytonadione, phytomenadione, vitamin K shot]
  forms: [injection, tablet]
  strengths: [1 mg/0.5 mL, 5 mg tablet]
  purpose: Lets blood clot. A shot at birth prevents dangerous bleeding in the brain and gut.
  how_to_give: >-
    Children with liver disease may take it by mouth with food. Tell every doctor if your baby
    missed the birth shot.
  side_effects: Brief soreness where the shot went in.
  when_to_call: >-
    Go to the ER for bruises in a young baby, bleeding from the cord or blood in the stool.

- rxcui: '4511'
  name: folic acid
  category: Vitamins and minerals
  brand_names: [Folvite]
  synonyms: [folate, vitamin B9]
  forms: [tablet, liquid]
  strengths: [0.4 mg tablet, 1 mg tablet]
  purpose: >-
    Helps make red cells in some anemias, and eases the side effects of methotrexate for arthritis.
  how_to_give: Crush it into a little milk or food. During cancer treatment, ask the team first.
  side_effects: Rarely nausea or a rash.
  when_to_call: Call the doctor if your child grows paler or more tired.

- rxcui: '42954'
  name: vitamin B6
  category: Vitamins and minerals
  synonyms: [pyridoxine, pyridoxine HCl]
  forms: [tablet, liquid]
  strengths: [25 mg tablet, 50 mg tablet]
  purpose: Treats a rare kind of epilepsy, and protects the nerves during isoniazid treatment.
  how_to_give: >-
    Crush it into food. If it is for seizures, treat it like any seizure medicine and never skip it.
  side_effects: Large amounts over time can numb the hands and feet.
  when_to_call: Call the doctor for new clumsiness or more seizures.

- rxcui: '11248'
  name: vitamin B12
  category: Vitamins and minerals
  synonyms: [cyanocobalamin, cobalamin, B12]
  forms: [injection, liquid]
  strengths: ['1,000 mcg/mL']
  purpose: Treats low B12, which can affect breastfed babies of mothers who are vegan or low in it.
  how_to_give: Treatment often starts with shots and moves to drops.
  side_effects: A sore spot. Some babies tremble for a while as they recover.
  when_to_call: Call the doctor for floppiness, poor feeding or lost skills.

- rxcui: '9873'
  name: sodium fluoride
  category: Vitamins and minerals
  brand_names: [Luride, Fluoritab, Flura-Drops]
  synonyms: [fluoride, fluoride drops]
  forms: [drops, chewable]
  strengths: [0.5 mg fluoride/mL, 0.25 mg chewable]
  age_limits:
    - under_months: 6
      level: do_not_give
      message: Fluoride supplements are not for babies under 6 months.
  purpose: Prevents cavities where the tap water has little fluoride.
  how_to_give: >-
    Give it apart from milk, which blocks it. Tell the dentist if you move or change your water.
  side_effects: Too much leaves white marks on the adult teeth.
  when_to_call: >-
    Call Poison Control at 1-800-222-1222 if your child swallows a lot of drops or toothpaste.

- rxcui: '39954'
  name: zinc sulfate
  category: Vitamins and minerals
  brand_names: [Orazinc]
  synonyms: [zinc, zinc supplement]
  forms: [liquid, capsule]
  strengths: [220 mg capsule (50 mg zinc)]
  purpose: Treats a lack of zinc, which can cause rashes and slow growth.
  how_to_give: >-
    Ask whether the dose means zinc or zinc sulfate. Give with a little food if it causes nausea.
  side_effects: Vomiting, and low copper with long use.
  when_to_call: Call the doctor if a rash around the mouth or bottom does not heal.

- rxcui: '2371800'
  name: ascorbic acid / cholecalciferol / niacin / riboflavin / thiamine / vitamin A / vitamin B12 / vitamin B6 / vitamin E
  ingredients: ['1151', '2418', '7393', '9346', '10454', '11246', '11248', '42954', '11256']
  category: Vitamins and minerals
  brand_names: [Poly-Vi-Sol, Enfamil Poly-Vi-Sol, Poly-Vita]
  synonyms: [multivitamin, multivitamin drops, baby vitamins, MVI]
  forms: [drops]
  strengths: [Nine vitamins in 1 mL]
  strength_warning: >-
    Poly-Vi-Sol with Iron is a different product. If your bottle has iron, look up iron as well.
  purpose: Multivitamin drops for babies who were born early or eat a limited diet.
  how_to_give: >-
    Give into the cheek or in a little milk. It already has vitamin D, so do not add vitamin D drops
    unless told to.
  side_effects: A strong smell, spitting up and bright yellow urine.
  when_to_call: Call Poison Control at 1-800-222-1222 if your child drinks from the bottle.

- rxcui: '10454'
  name: thiamine
  category: Vitamins and minerals
  synonyms: [vitamin B1, thiamin]
  forms: [tablet]
  strengths: [50 mg tablet, 100 mg tablet]
  purpose: >-
    Helps the body use sugar. It is in multivitamins, and treats some metabolic conditions on its
    own.
  how_to_give: Crush the tablet into a spoonful of food or milk.
  side_effects: Rarely nausea.
  when_to_call: Call the metabolic team if your child is vomiting, floppy or newly unsteady.

- rxcui: '9346'
  name: riboflavin
  category: Vitamins and minerals
  synonyms: [vitamin B2]
  forms: [tablet]
  strengths: [100 mg tablet]
  purpose: >-
    Helps cells make energy. It is in multivitamins, and treats some mitochondrial conditions.
  how_to_give: Give it with food and keep the bottle out of the light.
  side_effects: It turns urine bright yellow, which is harmless.
  when_to_call: Call the doctor for lasting diarrhea or new muscle weakness.

- rxcui: '7393'
  name: niacin
  category: Vitamins and minerals
  synonyms: [vitamin B3, nicotinic acid]
  forms: [drops]
  strengths: [Varies by multivitamin]
  purpose: Vitamin B3, which helps turn food into energy. It is in multivitamin drops.
  how_to_give: Young children seldom need it on its own. Do not substitute an adult niacin tablet.
  side_effects: Large amounts cause flushing and can harm the liver.
  when_to_call: Call Poison Control at 1-800-222-1222 if your child swallows adult tablets.

- rxcui: '1007555'
  name: ascorbic acid / cholecalciferol / sodium fluoride / vitamin A
  ingredients: ['1151', '2418', '9873', '11246']
  category: Vitamins and minerals
  brand_names: [Tri-Vite with Fluoride]
  synonyms: ['vitamins A, C and D with fluoride']
  forms: [drops]
  strengths: [0.25 mg fluoride/mL, 0.5 mg fluoride/mL]
  age_limits:
    - under_months: 6
      level: do_not_give
      message: Fluoride supplements are not for babies under 6 months.
  purpose: Prescription vitamin drops with fluoride, for homes where the tap water has little of it.
  how_to_give: >-
    Measure with its own dropper. It already has vitamin D and fluoride, so do not add either unless
    told to.
  side_effects: Too much fluoride leaves white marks on the adult teeth.
  when_to_call: Call Poison Control at 1-800-222-1222 if your child drinks from the bottle.

- rxcui: '1234471'
  name: ascorbic acid / cholecalciferol / niacin / riboflavin / sodium fluoride / thiamine / vitamin A / vitamin B12 / vitamin B6 / vitamin E
  ingredients: ['1151', '2418', '7393', '9346', '9873', '10454', '11246', '11248', '42954', '11256']
  category: Vitamins and minerals
  brand_names: [Poly-Vi-Flor]
  synonyms: [multivitamin with fluoride]
  forms: [drops]
  strengths: [0.25 mg fluoride/mL, 0.5 mg fluoride/mL]
  age_limits:
    - under_months: 6
      level: do_not_give
      message: Fluoride supplements are not for babies under 6 months.
  purpose: Prescription vitamin drops with fluoride, for homes where the tap water has little of it.
  how_to_give: >-
    Measure with its own dropper. It already has vitamin D and fluoride, so do not add either unless
    told to.
  side_effects: Too much fluoride leaves white marks on the adult teeth.
  when_to_call: Call Poison Control at 1-800-222-1222 if your child drinks from the bottle.
