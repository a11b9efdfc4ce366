- id: cefdinir-with-iron
  first: [cefdinir]
  second: ['group:iron-supplements']
  severity: moderate
  description: >-
    Iron binds cefdinir, so that much less of the antibiotic is absorbed. Give them at least 2 hours
    apart. Brick-red stools from the pair are harmless, and formula with iron is fine.

- id: cefdinir-with-antacids
  first: [cefdinir]
  second: [aluminum hydroxide, magnesium hydroxide]
  severity: moderate
  description: >-
    {second} keeps cefdinir from being fully absorbed. Give them at least 2 hours apart.

- id: antibiotics-with-minerals
  first: ['group:fluoroquinolones', doxycycline]
  second:
    - group:antacids
    - group:iron-supplements
    - zinc sulfate
    - sucralfate
    - bismuth subsalicylate
  severity: moderate
  description: >-
    {second} binds {first} in the gut, so the infection may go untreated. Give the antibiotic
    several hours apart from it, and ask the pharmacist for exact times.

- id: integrase-inhibitors-with-minerals
  first: ['group:integrase-inhibitors']
  second: ['group:antacids', 'group:iron-supplements', zinc sulfate, sucralfate]
  severity: major
  description: >-
    {second} binds {first} in the gut, which can let HIV grow and become resistant. Call the clinic
    before giving them together. They may space the doses or choose another product.

- id: levothyroxine-with-binders
  first: [levothyroxine]
  second:
    - group:antacids
    - group:iron-supplements
    - sucralfate
    - simethicone
    - cholestyramine resin
  severity: moderate
  description: >-
    {second} can keep thyroid medicine from being absorbed. Give them at least 4 hours apart, and
    tell the doctor, who may recheck thyroid levels.

- id: levothyroxine-with-acid-blockers
  first: [levothyroxine]
  second: ['group:proton-pump-inhibitors', ciprofloxacin, amiodarone, sertraline]
  severity: moderate
  description: >-
    {second} can change how well thyroid medicine works. Tell the doctor when it starts or ends, so
    that thyroid levels can be rechecked.

- id: azoles-with-acid-suppression
  first: [itraconazole, posaconazole]
  second: ['group:proton-pump-inhibitors', 'group:h2-blockers']
  severity: major
  description: >-
    Some forms of {first} need stomach acid to be absorbed, so {second} can make the treatment fail.
    Call the prescriber today about the form and a blood level.

- id: acid-dependent-drugs-with-antacids
  first: [itraconazole, cefpodoxime, cefuroxime]
  second: ['group:antacids', sodium bicarbonate, sucralfate, 'group:citrates']
  severity: moderate
  description: '{second} reduces how much {first} is absorbed. Give them at least 2 hours apart.'

- id: cephalosporins-with-acid-suppression
  first: [cefpodoxime, cefuroxime]
  second: ['group:proton-pump-inhibitors', 'group:h2-blockers']
  severity: moderate
  description: >-
    {first} needs stomach acid to be absorbed, so {second} can weaken it. Ask the prescriber whether
    another antibiotic would suit better.

- id: iron-with-antacids
  first: ['group:iron-supplements']
  second: ['group:antacids', sodium bicarbonate]
  severity: moderate
  description: '{second} reduces how much iron is absorbed. Give them at least 2 hours apart.'

- id: iron-with-proton-pump-inhibitors
  first: ['group:iron-supplements']
  second: ['group:proton-pump-inhibitors']
  severity: moderate
  description: >-
    Iron needs stomach acid, so {second} can slow the recovery from anemia. Keep giving both, and
    ask when the iron level will be rechecked.

- id: iron-lesser-absorption
  first: ['group:iron-supplements']
  second: ['group:h2-blockers', zinc sulfate]
  severity: minor
  description: >-
    {second} can slightly reduce how much iron is absorbed. Give the iron about 2 hours earlier if
    you can.

- id: mycophenolate-reduced-absorption
  first: [mycophenolate mofetil]
  second:
    - aluminum hydroxide
    - magnesium hydroxide
    - group:proton-pump-inhibitors
    - clavulanate
    - ciprofloxacin
    - metronidazole
    - group:iron-supplements
  severity: moderate
  description: >-
    {second} can lower the mycophenolate level, leaving less protection from rejection. Tell the
    transplant team before it starts, and ask about timing.

- id: mycophenolate-with-binders
  first: [mycophenolate mofetil]
  second: [cholestyramine resin, activated charcoal]
  severity: major
  description: >-
    Regular use of {second} traps mycophenolate in the gut, even with doses apart, and puts a
    transplant at risk. Call the transplant team before giving them together.

- id: cholestyramine-binding
  first: [cholestyramine resin]
  second:
    - warfarin
    - digoxin
    - group:loop-diuretics
    - group:thiazides
    - spironolactone
    - propranolol
    - amiodarone
    - phenobarbital
    - valproate
    - ursodeoxycholate
    - methotrexate
    - hydrocortisone
    - group:nsaids
    - penicillin V
    - vancomycin
    - group:vitamin-d
    - vitamin A
    - vitamin E
    - vitamin K1
    - folic acid
    - group:iron-supplements
  severity: moderate
  description: >-
    Cholestyramine traps {second} in the gut, so it may not work. Give {second} at least 1 hour
    before or 4 to 6 hours after it.

- id: sucralfate-binding
  first: [sucralfate]
  second: [digoxin, phenytoin, warfarin, furosemide, lansoprazole, theophylline]
  severity: moderate
  description: >-
    Sucralfate can keep {second} from being absorbed. Give {second} at least 2 hours before it.

- id: antacid-binding
  first: [aluminum hydroxide, magnesium hydroxide]
  second:
    - digoxin
    - phenytoin
    - gabapentin
    - sotalol
    - fexofenadine
    - hydroxychloroquine
    - ethambutol
    - nitrofurantoin
    - ursodeoxycholate
  severity: moderate
  description: >-
    {first} can reduce how much {second} is absorbed. Give them a few hours apart, and ask the
    pharmacist for exact times.

- id: fluoroquinolone-drops-with-minerals
  first: ['group:topical-fluoroquinolones']
  second: [aluminum hydroxide, magnesium hydroxide, sucralfate, 'group:iron-supplements']
  severity: minor
  description: >-
    {first} drops are fine to use with {second}. If your child takes {first} by mouth instead,
    {second} can block it, so ask the pharmacist how to space them.

- id: calcium-binding
  first: [calcium carbonate]
  second: [phenytoin, atenolol, sodium fluoride, hydroxychloroquine]
  severity: moderate
  description: >-
    Calcium can reduce how much {second} is absorbed. Give them a few hours apart, and ask the
    pharmacist for exact times.

- id: lesser-antacid-binding
  first: [aluminum hydroxide, magnesium hydroxide]
  second: [azithromycin, isoniazid, rifampin, captopril, atenolol, propranolol, sodium fluoride]
  severity: minor
  description: >-
    {first} can slow or slightly reduce the absorption of {second}. Give them 2 hours apart if you
    can.

- id: mineral-oil-with-vitamins
  first: [mineral oil]
  second: ['group:vitamin-d', vitamin A, vitamin E, vitamin K1]
  severity: minor
  description: >-
    Mineral oil taken by mouth for weeks can reduce how much {second} is absorbed. Give them at
    least 2 hours apart. Oil on the skin does not matter.

- id: mineral-oil-with-docusate
  first: [mineral oil]
  second: [docusate]
  severity: moderate
  description: >-
    Docusate lets swallowed mineral oil pass into the body, where it can cause inflammation. Ask the
    doctor which laxative to use.

- id: bisacodyl-with-antacids
  first: [bisacodyl]
  second: ['group:antacids', 'group:h2-blockers']
  severity: minor
  description: >-
    {second} can dissolve the coating of bisacodyl tablets early and cause cramps. Give them at
    least an hour apart. Suppositories are not affected.

- id: charcoal-binding
  first: [activated charcoal]
  second:
    - digoxin
    - phenobarbital
    - phenytoin
    - carbamazepine
    - valproate
    - levetiracetam
    - theophylline
    - warfarin
    - levothyroxine
    - group:calcineurin-inhibitors
    - acetaminophen
    - aspirin
  severity: moderate
  description: >-
    Charcoal binds {second} and keeps it from working. Give charcoal only on the advice of Poison
    Control or a doctor, and tell them about every medicine.

- id: vitamin-b12-with-acid-suppression
  first: [vitamin B12]
  second: ['group:proton-pump-inhibitors']
  severity: minor
  description: >-
    A year or more of {second} can reduce how much vitamin B12 is absorbed. Keep giving both, and
    ask about a blood test if treatment lasts that long.

- id: atovaquone-with-metoclopramide
  first: [atovaquone]
  second: [metoclopramide]
  severity: moderate
  description: >-
    Metoclopramide can reduce how much atovaquone is absorbed. Ask the prescriber whether another
    nausea medicine would suit better.
