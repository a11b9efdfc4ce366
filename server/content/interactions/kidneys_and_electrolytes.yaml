- id: potassium-supplements-with-retention
  first: ['group:potassium-supplements']
  second:
    - spironolactone
    - group:renin-angiotensin-inhibitors
    - trimethoprim
    - group:calcineurin-inhibitors
    - group:potassium-supplements
  severity: major
  description: >-
    {first} with {second} can raise potassium enough to affect the heart. Call the prescriber before
    giving them together, unless they planned both. Blood tests are needed. Go to the ER for sudden
    weakness or a slow, uneven pulse.

- id: additive-potassium-retention
  first: [spironolactone, trimethoprim, 'group:calcineurin-inhibitors']
  second: [spironolactone, 'group:renin-angiotensin-inhibitors']
  severity: major
  description: >-
    {first} and {second} both make the body hold potassium, and too much can affect the heart.
    Specialists may combine them with blood tests, so confirm that one is planned. Call right away
    for weakness, vomiting or fewer wet diapers.

- id: dual-renin-angiotensin-blockade
  first: ['group:renin-angiotensin-inhibitors']
  second: ['group:renin-angiotensin-inhibitors']
  severity: major
  description: >-
    {first} and {second} act on the same system. Together they can cause low blood pressure, high
    potassium and kidney injury. Call the prescriber to confirm whether one replaces the other.

- id: smaller-potassium-increase
  first: [enoxaparin, 'group:nsaids']
  second: ['group:potassium-supplements', spironolactone, 'group:renin-angiotensin-inhibitors']
  severity: moderate
  description: >-
    {first} with {second} can raise potassium, more so if the kidneys are strained. Check with the
    doctor or pharmacist that both are right for your child. Call for weakness or fewer wet diapers.

- id: rehydration-with-potassium-retention
  first: [glucose / potassium chloride / sodium chloride]
  second: [spironolactone, 'group:renin-angiotensin-inhibitors', 'group:potassium-supplements']
  severity: minor
  description: >-
    Rehydration drinks hold a little potassium, and {second} can raise potassium when a child is
    dried out. Keep offering fluids, and call the care team about any vomiting or diarrhea.

- id: nsaids-with-renin-angiotensin-inhibitors
  first: ['group:nsaids', aspirin]
  second: ['group:renin-angiotensin-inhibitors']
  severity: moderate
  description: >-
    {first} can weaken {second}, and together they can injure the kidneys, above all in a child who
    is drinking poorly. Check with the care team unless they planned both. Call for fewer wet
    diapers or puffiness.

- id: nsaids-with-diuretics
  first: ['group:nsaids']
  second: ['group:loop-diuretics', 'group:thiazides']
  severity: moderate
  description: >-
    {first} makes {second} work less well, and together they can injure the kidneys. Ask the care
    team what to use for pain or fever. Call for puffiness or fewer wet diapers.

- id: transplant-drugs-with-nephrotoxins
  first: ['group:calcineurin-inhibitors', 'group:mtor-inhibitors']
  second: ['group:nsaids', 'group:aminoglycosides', vancomycin]
  severity: major
  description: >-
    {first} with {second} can injure the kidneys. Call the specialist before giving them together,
    and right away for fewer wet diapers or puffiness.

- id: transplant-drugs-with-prophylaxis
  first: ['group:calcineurin-inhibitors', 'group:mtor-inhibitors']
  second: ['group:nephrotoxic-antivirals', sulfamethoxazole, trimethoprim, 'group:salicylates']
  severity: moderate
  description: >-
    {first} and {second} can both strain the kidneys. Check with the specialist unless they planned
    both, keep blood test visits and offer plenty to drink. Call for fewer wet diapers.

- id: calcineurin-and-mtor-combinations
  first: ['group:calcineurin-inhibitors', 'group:mtor-inhibitors']
  second: ['group:calcineurin-inhibitors', 'group:mtor-inhibitors']
  severity: major
  description: >-
    {first} with {second} raises the risk of kidney injury and serious infection. Confirm with the
    specialist that both are intended, and keep every blood test. Call at once for a fever or less
    urine.

- id: aminoglycosides-with-loop-diuretics
  first: ['group:aminoglycosides']
  second: ['group:loop-diuretics', 'group:aminoglycosides', vancomycin]
  severity: major
  description: >-
    {first} with {second} can damage hearing and the kidneys. Ask the care team about blood levels
    and a hearing test. Call for less urine or less response to sound.

- id: injected-polypeptide-antibiotics
  first: [polymyxin B, bacitracin]
  second:
    - gentamicin
    - tobramycin
    - vancomycin
    - group:calcineurin-inhibitors
    - group:mtor-inhibitors
  severity: minor
  description: >-
    Ointments and drops with {first} are fine to use with {second}. Only injected {first} adds to
    the risk of kidney injury, so tell the hospital team about each.

- id: additive-nephrotoxicity
  first: [gentamicin, tobramycin, vancomycin, methotrexate]
  second:
    - group:nsaids
    - aspirin
    - group:nephrotoxic-antivirals
    - gentamicin
    - tobramycin
    - vancomycin
  severity: moderate
  description: >-
    {first} and {second} can both strain the kidneys. Check with the doctor or pharmacist that both
    are right for your child. Keep your child drinking, and call for fewer wet diapers.

- id: antivirals-with-nsaids
  first: ['group:nephrotoxic-antivirals']
  second: ['group:nsaids', 'group:nephrotoxic-antivirals', mycophenolate mofetil]
  severity: moderate
  description: >-
    {first} with {second} can strain the kidneys or build up when a child is not drinking enough.
    Check with the doctor or pharmacist that both are right for your child. Offer fluids often, and
    call for fewer wet diapers.

- id: vancomycin-with-loop-diuretics
  first: [vancomycin, 'group:calcineurin-inhibitors']
  second: ['group:loop-diuretics', 'group:thiazides']
  severity: moderate
  description: >-
    Fluid loss from {second} makes kidney strain from {first} more likely. Keep blood test visits,
    and call for vomiting, diarrhea or less urine.

- id: sodium-phosphate-with-kidney-drugs
  first: [sodium phosphate]
  second:
    - group:renin-angiotensin-inhibitors
    - group:loop-diuretics
    - group:thiazides
    - spironolactone
    - group:nsaids
    - aspirin
    - group:calcineurin-inhibitors
    - calcitriol
    - group:mtor-inhibitors
  severity: major
  description: >-
    With {second}, a sodium phosphate laxative is more likely to injure the kidneys or upset the
    blood’s salts. Ask the doctor for a safer way to treat constipation.

- id: mtor-inhibitors-with-ace-inhibitors
  first: ['group:mtor-inhibitors']
  second: [enalapril, captopril, lisinopril]
  severity: major
  description: >-
    {first} with {second} makes sudden swelling of the face and throat more likely. Call the
    prescriber before giving them together, unless they planned both. Call 911 for swollen lips or
    tongue.

- id: allopurinol-with-ace-inhibitors
  first: [allopurinol]
  second: [enalapril, captopril, lisinopril]
  severity: major
  description: >-
    Allopurinol with {second} makes a severe allergic reaction more likely. Call the prescriber
    before giving them together, unless they planned both. Go to the ER for a rash with fever,
    blisters or a swollen face.

- id: allopurinol-rash
  first: [allopurinol]
  second: [amoxicillin, ampicillin, 'group:thiazides']
  severity: moderate
  description: >-
    A rash is more likely when allopurinol is taken with {second}. Call the doctor before the next
    dose if one appears.

- id: desmopressin-with-major-hyponatremia-risk
  first: [desmopressin]
  second: ['group:loop-diuretics', 'group:thiazides', 'group:systemic-corticosteroids']
  severity: major
  description: >-
    Desmopressin with {second} can upset the body’s water and sodium enough to cause seizures.
    Confirm with the hormone team that sodium tests are planned. Call right away for vomiting or
    unusual sleepiness.

- id: desmopressin-with-hyponatremia-risk
  first: [desmopressin]
  second:
    - group:nsaids
    - carbamazepine
    - oxcarbazepine
    - lamotrigine
    - group:ssris
    - amitriptyline
    - group:opioids
    - vincristine
    - budesonide
    - fluticasone
    - beclomethasone
  severity: moderate
  description: >-
    {second} can add to the risk of low sodium from desmopressin. Check with the prescriber and
    follow the fluid plan. Call for vomiting, puffiness or unusual sleepiness.

- id: additive-hyponatremia
  first: [carbamazepine, oxcarbazepine, 'group:ssris']
  second: ['group:thiazides', 'group:loop-diuretics', oxcarbazepine]
  severity: moderate
  description: >-
    {first} and {second} can both lower sodium. Ask about a blood test, and call for vomiting,
    unusual sleepiness or more seizures.

- id: duplicate-vitamin-d
  first: ['group:vitamin-d']
  second: ['group:vitamin-d']
  severity: major
  description: >-
    {first} and {second} are both vitamin D, and together can raise calcium enough to harm the
    kidneys. Check with the doctor unless both were prescribed with blood tests. Call for vomiting,
    constipation and great thirst.

- id: thiazides-with-calcium
  first: ['group:thiazides']
  second: [calcitriol, ergocalciferol, calcium carbonate]
  severity: moderate
  description: >-
    {first} makes the body hold calcium, so adding {second} can raise it too far. Keep blood test
    visits, and call for vomiting, constipation or great thirst.

- id: thiazides-with-daily-vitamin-d
  first: ['group:thiazides']
  second: [cholecalciferol]
  severity: minor
  description: >-
    Everyday vitamin D is often given with {first}. Large amounts could raise calcium too far, so
    measure carefully and keep blood test visits.

- id: calcitriol-with-minerals
  first: [calcitriol]
  second: ['group:antacids', sucralfate]
  severity: moderate
  description: >-
    Calcitriol helps the body absorb the minerals in {second}, which can build up, above all in
    kidney disease. Use them together only on the care team’s plan, with blood tests.

- id: citrates-with-aluminum
  first: ['group:citrates']
  second: [aluminum hydroxide, sucralfate]
  severity: major
  description: >-
    Citrate makes the body absorb far more of the aluminum in {second}, which can harm the brain and
    bones. Call the kidney team before giving them together.

- id: carbonic-anhydrase-combinations
  first: ['group:carbonic-anhydrase-inhibitors']
  second: ['group:carbonic-anhydrase-inhibitors', 'group:salicylates']
  severity: major
  description: >-
    {first} with {second} can cause a serious buildup of acid in the blood. Call the prescriber
    before giving them together, unless they planned both. Go to the ER for fast, deep breathing or
    unusual sleepiness.

- id: carbonic-anhydrase-inhibitors-with-diuretics
  first: ['group:carbonic-anhydrase-inhibitors', 'group:thiazides']
  second: ['group:loop-diuretics', 'group:thiazides']
  severity: moderate
  description: >-
    {first} and {second} both drain water and potassium. Keep blood test visits, and call for a dry
    mouth, weakness, vomiting or diarrhea.

- id: additive-potassium-loss
  first: ['group:loop-diuretics', 'group:thiazides', acetazolamide]
  second: ['group:systemic-corticosteroids', 'group:beta-agonists', theophylline]
  severity: moderate
  description: >-
    {first} and {second} can both lower potassium. Give them as prescribed, and ask whether a blood
    test is needed. Call for weakness or an uneven pulse.

- id: diuretics-with-proton-pump-inhibitors
  first: ['group:loop-diuretics', 'group:thiazides']
  second: ['group:proton-pump-inhibitors']
  severity: minor
  description: >-
    Over months, {first} with {second} can lower magnesium. Ask for it to be checked with routine
    blood tests.
