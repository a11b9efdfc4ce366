- id: transplant-drugs-with-cyp3a4-inhibitors
  first: ['group:calcineurin-inhibitors', 'group:mtor-inhibitors']
  second:
    - group:strong-cyp3a4-inhibitors
    - group:moderate-cyp3a4-inhibitors
    - amiodarone
    - cannabidiol
  severity: major
  description: >-
    {second} can raise {first} to a level that harms the kidneys or weakens immunity too far. Call
    the specialist before {second} starts or ends, so that they can check levels. Call right away
    for shaking or less urine.

- id: transplant-drugs-with-weak-inhibitors
  first: ['group:calcineurin-inhibitors', 'group:mtor-inhibitors']
  second:
    - group:dihydropyridines
    - cimetidine
    - metoclopramide
    - metronidazole
    - azithromycin
    - ciprofloxacin
    - ivacaftor
    - carvedilol
    - methylprednisolone
    - isoniazid
    - fluoxetine
  severity: moderate
  description: >-
    {second} can raise the level of {first}. Make sure the specialist knows about both, and ask
    whether a level is due. Call for shaking or fewer wet diapers.

- id: tacrolimus-with-proton-pump-inhibitors
  first: [tacrolimus]
  second: [omeprazole, esomeprazole, lansoprazole]
  severity: major
  description: >-
    These are often prescribed together, but {second} can raise tacrolimus to a harmful level in
    some children, and both lower magnesium. Tell the transplant team before it starts or ends, and
    keep blood test visits.

- id: transplant-drugs-with-topical-azoles
  first: ['group:calcineurin-inhibitors', 'group:mtor-inhibitors']
  second: [clotrimazole, miconazole]
  severity: minor
  description: >-
    {second} cream on the skin is unlikely to matter. Lozenges or gel in the mouth can raise the
    level of {first}, so call the specialist before using those.

- id: cyclosporine-level-increase
  first: [cyclosporine]
  second: [allopurinol, acetazolamide, prednisone, prednisolone, levofloxacin]
  severity: moderate
  description: >-
    Cyclosporine and {second} can add to each other’s levels or side effects. Keep blood test
    visits, and call for shaking, puffiness or less urine.

- id: vincristine-with-cyp3a4-inhibitors
  first: [vincristine]
  second: ['group:strong-cyp3a4-inhibitors', 'group:moderate-cyp3a4-inhibitors', cyclosporine]
  severity: major
  description: >-
    {second} can make vincristine build up and damage nerves, including those of the bowel. Call the
    cancer team before giving it, and right away for severe constipation, weakness or a seizure.

- id: opioids-with-cyp3a4-inhibitors
  first: [oxycodone, hydrocodone, fentanyl, methadone, buprenorphine, tramadol, codeine]
  second:
    - group:strong-cyp3a4-inhibitors
    - group:moderate-cyp3a4-inhibitors
    - amiodarone
    - cimetidine
    - ciprofloxacin
  severity: major
  description: >-
    {second} changes how the body clears {first}, which can build up and slow breathing. Call the
    prescriber before giving them together, unless they planned both. Call 911 if your child
    breathes slowly or is hard to wake.

- id: short-benzodiazepines-with-cyp3a4-inhibitors
  first: [midazolam, alprazolam]
  second: ['group:strong-cyp3a4-inhibitors', 'group:moderate-cyp3a4-inhibitors']
  severity: major
  description: >-
    {second} can make {first} much stronger and longer lasting. Call the prescriber today to review
    the plan, but do not hold back a seizure rescue dose. Call 911 if your child breathes slowly or
    is hard to wake.

- id: benzodiazepines-with-inhibitors
  first: [diazepam, clonazepam, clobazam, alprazolam, midazolam]
  second:
    - group:strong-cyp3a4-inhibitors
    - group:moderate-cyp3a4-inhibitors
    - cimetidine
    - isoniazid
  severity: moderate
  description: >-
    {second} can slow the removal of {first} and cause extra sleepiness. Tell the prescriber about
    both, and keep to any seizure plan. Call 911 if your child breathes slowly or is hard to wake.

- id: cyp2c19-substrates-with-inhibitors
  first: [clobazam, diazepam, escitalopram, phenobarbital]
  second: ['group:cyp2c19-inhibitors']
  severity: moderate
  description: >-
    {second} can raise the level of {first}. Tell the prescriber about both, and call if your child
    is sleepier, drools more or is unsteady.

- id: corticosteroids-with-strong-inhibitors
  first: [budesonide, fluticasone, methylprednisolone, dexamethasone, triamcinolone]
  second: ['group:strong-cyp3a4-inhibitors-without-topical-form']
  severity: major
  description: >-
    {second} can make {first} build up, even from an inhaler or nose spray, and shut down the body’s
    own steroid. Keep giving it, and call the prescriber today about the combination. Report a
    rounder face or unusual tiredness.

- id: other-corticosteroids-with-strong-inhibitors
  first: [prednisolone, prednisone, hydrocortisone, fludrocortisone, mometasone, beclomethasone]
  second: ['group:strong-cyp3a4-inhibitors-without-topical-form']
  severity: moderate
  description: >-
    {second} can strengthen the effects of {first}. Tell the prescriber about both, and report
    puffiness, weight gain or mood changes.

- id: corticosteroids-with-moderate-inhibitors
  first: [budesonide, fluticasone, methylprednisolone, dexamethasone]
  second: ['group:moderate-cyp3a4-inhibitors']
  severity: moderate
  description: >-
    {second} can raise the level of {first}, which matters most over weeks. Tell the prescriber
    about both, and report puffiness or poor sleep.

- id: cardiovascular-drugs-with-strong-inhibitors
  first:
    - group:pde5-inhibitors
    - group:dihydropyridines
    - group:rate-limiting-calcium-blockers
    - guanfacine
  second: ['group:strong-cyp3a4-inhibitors', erythromycin]
  severity: major
  description: >-
    {second} can make {first} build up and drop blood pressure dangerously. Call the prescriber
    before giving them together, unless they planned both. Call 911 for fainting or sudden limpness.

- id: cardiovascular-drugs-with-moderate-inhibitors
  first:
    - group:pde5-inhibitors
    - group:dihydropyridines
    - group:rate-limiting-calcium-blockers
    - guanfacine
  second: ['group:moderate-cyp3a4-inhibitors', cimetidine, amiodarone]
  severity: moderate
  description: >-
    {second} can raise the level of {first}. Check with the doctor or pharmacist that both are right
    for your child. Call for flushing, puffiness or unusual tiredness.

- id: bosentan-with-inhibitors
  first: [bosentan]
  second:
    - cyclosporine
    - group:strong-cyp3a4-inhibitors
    - fluconazole
    - amiodarone
    - rifampin
    - glyburide
  severity: major
  description: >-
    Bosentan and {second} change each other’s levels, which can injure the liver or make treatment
    fail. Call the prescriber before giving them together, unless they planned both. Call right away
    for yellow eyes, dark urine or repeated vomiting.

- id: cftr-modulators-with-inhibitors
  first: ['group:cftr-modulators']
  second: ['group:strong-cyp3a4-inhibitors', 'group:moderate-cyp3a4-inhibitors']
  severity: major
  description: >-
    {second} can raise the level of {first} several times over. Call the CF team before giving them
    together, because the schedule usually has to change. Call right away for yellow eyes, dark
    urine or repeated vomiting.

- id: carbamazepine-with-inhibitors
  first: [carbamazepine]
  second: [clarithromycin, 'group:moderate-cyp3a4-inhibitors', isoniazid, cimetidine, fluoxetine]
  severity: major
  description: >-
    {second} can raise carbamazepine to a harmful level within days. Call the prescriber before
    giving them together, unless they planned both. Call right away for wobbliness, vomiting or
    unusual sleepiness.

- id: phenytoin-with-inhibitors
  first: [phenytoin]
  second:
    - fluconazole
    - cimetidine
    - isoniazid
    - amiodarone
    - sulfamethoxazole
    - trimethoprim
    - fluoxetine
  severity: major
  description: >-
    {second} can raise phenytoin to a harmful level. Call the prescriber before giving them
    together, unless they planned both. Call right away for jerky eye movements, wobbliness or
    unusual sleepiness.

- id: phenytoin-level-changes
  first: [phenytoin]
  second:
    - omeprazole
    - esomeprazole
    - metronidazole
    - ciprofloxacin
    - sertraline
    - allopurinol
    - methylphenidate
    - aspirin
    - group:nsaids
    - folic acid
    - methotrexate
    - diazoxide
    - chlorpheniramine
    - acyclovir
  severity: moderate
  description: >-
    {second} can shift the phenytoin level. Ask the neurologist whether to check it, and call for
    wobbliness or more seizures.

- id: theophylline-with-inhibitors
  first: [theophylline]
  second: [ciprofloxacin, erythromycin, clarithromycin, cimetidine]
  severity: major
  description: >-
    {second} can raise theophylline enough to cause seizures or a dangerous heart rhythm. Call the
    prescriber before giving them together, unless they planned both. Go to the ER for repeated
    vomiting with a racing heart.

- id: theophylline-with-weak-inhibitors
  first: [theophylline]
  second:
    - levofloxacin
    - azithromycin
    - allopurinol
    - group:rate-limiting-calcium-blockers
    - fluconazole
    - isoniazid
    - methotrexate
    - acyclovir
    - valacyclovir
    - amiodarone
  severity: moderate
  description: >-
    {second} can raise the theophylline level. Ask whether a blood test is needed, and call for
    vomiting, jitters or a racing heart.

- id: caffeine-with-inhibitors
  first: [caffeine]
  second: [ciprofloxacin, cimetidine, fluconazole, ketoconazole]
  severity: moderate
  description: >-
    {second} slows the removal of caffeine. Tell the prescriber about both, and call for jitters,
    vomiting or a racing heart.

- id: melatonin-with-inhibitors
  first: [melatonin]
  second: [ciprofloxacin, cimetidine]
  severity: minor
  description: >-
    {second} can make melatonin last longer. Tell the doctor if your child is groggy in the daytime.

- id: cyp2d6-substrates-with-inhibitors
  first:
    - metoprolol
    - carvedilol
    - propranolol
    - timolol
    - dextromethorphan
    - amitriptyline
    - metoclopramide
    - codeine
    - tramadol
  second: ['group:cyp2d6-inhibitors', sertraline, escitalopram, cimetidine, ritonavir, amiodarone]
  severity: moderate
  description: >-
    {second} slows the breakdown of {first}, so its side effects are more likely. Check with the
    doctor or pharmacist that both are right for your child. Call for unusual sleepiness, agitation
    or a slow pulse.

- id: anti-infectives-with-protease-inhibitors
  first: [voriconazole]
  second: [ritonavir, lopinavir]
  severity: major
  description: >-
    {second} can lower voriconazole so far that it stops working. Call the prescriber today so that
    the treatment or its blood level can be reviewed.

- id: mutual-cyp3a4-inhibition
  first: ['group:strong-cyp3a4-inhibitors']
  second:
    - ritonavir
    - erythromycin
    - cannabidiol
    - oxybutynin
    - zonisamide
    - group:sulfonylureas
    - dronabinol
  severity: moderate
  description: >-
    {first} can raise the level of {second} and make its side effects more likely. Check with the
    doctor or pharmacist that both are right for your child.

- id: proton-pump-inhibitors-with-azoles
  first: [voriconazole, fluconazole]
  second: [omeprazole, esomeprazole, lansoprazole]
  severity: moderate
  description: >-
    {first} raises the level of {second}, which can cause stomach upset or diarrhea. Make sure the
    prescriber knows about both.

- id: zidovudine-level-increase
  first: [zidovudine]
  second: [fluconazole, valproate, atovaquone, methadone]
  severity: moderate
  description: >-
    {second} can raise the zidovudine level and make anemia more likely. Keep blood test visits, and
    call for paleness or poor feeding.

- id: nevirapine-with-fluconazole
  first: [nevirapine]
  second: [fluconazole]
  severity: moderate
  description: >-
    Fluconazole can double the nevirapine level. Tell the HIV clinic, and call right away for a rash
    or yellow skin.

- id: metronidazole-with-alcohol-containing-liquids
  first: [metronidazole]
  second: [ritonavir, lopinavir]
  severity: major
  description: >-
    Liquid {second} contains alcohol and propylene glycol, which can cause vomiting, flushing or
    poisoning with metronidazole. Call the prescriber before giving them together, unless they
    planned both.

- id: metronidazole-with-mebendazole
  first: [metronidazole]
  second: [mebendazole]
  severity: major
  description: >-
    Together these have caused a severe, blistering skin reaction. Call the prescriber before giving
    them together, unless they planned both. Go to the ER for a rash with blisters or mouth sores.

- id: nsaids-with-cyp2c9-inhibitors
  first: ['group:nsaids']
  second: [fluconazole, voriconazole]
  severity: moderate
  description: >-
    {second} can raise the level of {first}, which is harder on the stomach and kidneys. Ask the
    doctor what to use for pain or fever, and call for black stools or fewer wet diapers.

- id: antidepressants-with-protease-inhibitors
  first: [bupropion, 'group:ssris']
  second: [ritonavir, lopinavir, cimetidine]
  severity: moderate
  description: >-
    {second} can change the level of {first}. Check with the prescriber, and report agitation,
    tremor or unusual sleepiness.

- id: lidocaine-with-inhibitors
  first: [lidocaine]
  second: [erythromycin, ritonavir, lopinavir]
  severity: moderate
  description: >-
    {second} slows the removal of any lidocaine that is swallowed or absorbed. Ask the doctor before
    using it, and call 911 for twitching or fainting.

- id: pseudoephedrine-with-alkalinizers
  first: [pseudoephedrine]
  second: ['group:citrates', sodium bicarbonate, acetazolamide]
  severity: moderate
  description: >-
    {second} makes pseudoephedrine stay in the body longer, which can cause agitation and a racing
    heart. Use saline for a stuffy nose, and call the doctor if your child has had both.

- id: prednisolone-with-moderate-inhibitors
  first: [prednisolone, prednisone]
  second: ['group:moderate-cyp3a4-inhibitors']
  severity: minor
  description: >-
    {second} may raise the level of {first} slightly, which seldom matters in a short course. Give
    both as prescribed, and mention puffiness or poor sleep.

- id: amphetamines-reduced-clearance
  first: ['group:amphetamines']
  second:
    - group:citrates
    - sodium bicarbonate
    - group:carbonic-anhydrase-inhibitors
    - terbinafine
    - ritonavir
  severity: moderate
  description: >-
    {second} makes {first} stay in the body longer, which can cause agitation and a racing heart.
    Call the doctor if your child has had both.
