- id: high-risk-qt-combinations
  first: ['group:high-qt-risk']
  second: ['group:high-qt-risk', 'group:known-qt-risk', 'group:conditional-qt-risk', ketoconazole]
  severity: major
  description: >-
    {first} and {second} both delay the heart’s reset between beats, and together can set off a
    dangerous rhythm. Call the prescriber before giving them together, unless they planned both. An
    ECG may be needed. Call 911 for fainting or sudden limpness.

- id: qt-with-enzyme-inhibition
  first: [clarithromycin, erythromycin, fluconazole]
  second: [clarithromycin, erythromycin, flecainide, 'group:azoles', lopinavir]
  severity: major
  description: >-
    {first} and {second} can build up when combined, and both can disturb the heart’s rhythm. Call
    the prescriber before giving them together, unless they planned both. Call 911 for fainting or
    sudden limpness.

- id: known-qt-combinations
  first: ['group:known-qt-risk']
  second: ['group:known-qt-risk', 'group:conditional-qt-risk']
  severity: moderate
  description: >-
    Together, {first} and {second} raise the small chance of an abnormal heart rhythm, more so with
    heart disease, vomiting or diarrhea. Check with the doctor or pharmacist that both are right for
    your child. Call 911 for fainting or sudden limpness.

- id: conditional-qt-combinations
  first: ['group:conditional-qt-risk']
  second: ['group:conditional-qt-risk']
  severity: moderate
  description: >-
    {first} and {second} can each affect the heart’s rhythm, mainly at high levels or when potassium
    is low. Check with the doctor or pharmacist that both are right for your child. Call 911 for
    fainting or sudden limpness.

- id: high-qt-risk-with-potassium-loss
  first: [amiodarone, sotalol, methadone]
  second:
    - group:loop-diuretics
    - group:thiazides
    - acetazolamide
    - group:systemic-corticosteroids
    - sodium phosphate
  severity: major
  description: >-
    {second} can lower potassium or magnesium, which makes a dangerous heart rhythm from {first}
    more likely. Ask the prescriber today about blood tests, and call for vomiting or diarrhea. Call
    911 for fainting or sudden limpness.

- id: qt-drugs-with-diuretics
  first: ['group:known-qt-risk', hydroxychloroquine, escitalopram]
  second: ['group:loop-diuretics', 'group:thiazides', sodium phosphate]
  severity: moderate
  description: >-
    If {second} has lowered your child’s potassium or magnesium, {first} is more likely to disturb
    the heart’s rhythm. Check with the doctor or pharmacist that both are right for your child. Call
    911 for fainting or sudden limpness.

- id: antiarrhythmics-with-laxatives
  first: [amiodarone, sotalol, flecainide, digoxin]
  second: ['group:laxatives']
  severity: moderate
  description: >-
    If {second} causes diarrhea, the loss of potassium makes rhythm problems from {first} more
    likely. Check the laxative with the heart team, and call them for watery stools.

- id: high-qt-risk-with-weak-qt-drugs
  first: ['group:high-qt-risk']
  second:
    - group:beta-agonists
    - metronidazole
    - famotidine
    - metoclopramide
    - diphenhydramine
    - trimethoprim
  severity: moderate
  description: >-
    {second} can add a little to the effect of {first} on the heart’s rhythm. Make sure the
    prescriber knows about both, and never delay a rescue breathing treatment. Call 911 for fainting
    or sudden limpness.

- id: amiodarone-with-inhibitors
  first: [amiodarone, flecainide]
  second: [ritonavir, lopinavir, cimetidine]
  severity: major
  description: >-
    {second} can make {first} build up and cause a dangerous heart rhythm. Call the prescriber
    before giving them together, unless they planned both. Call 911 for fainting or sudden limpness.

- id: flecainide-with-cyp2d6-inhibitors
  first: [flecainide]
  second: ['group:cyp2d6-inhibitors', acetazolamide, sodium bicarbonate, 'group:citrates']
  severity: moderate
  description: >-
    {second} slows the removal of flecainide, so its level can rise. Ask the heart team whether a
    level or an ECG is needed. Call 911 for fainting or sudden limpness.

- id: lamotrigine-with-antiarrhythmics
  first: [lamotrigine]
  second: [flecainide, amiodarone, sotalol]
  severity: moderate
  description: >-
    Lamotrigine can add to the effect of {second} on the heart’s signals. Ask the prescriber whether
    an ECG is needed. Call 911 for fainting or sudden limpness.

- id: lidocaine-with-heart-drugs
  first: [lidocaine]
  second:
    - amiodarone
    - flecainide
    - propranolol
    - nadolol
    - metoprolol
    - cimetidine
    - atenolol
    - carvedilol
    - sotalol
    - timolol
    - labetalol
  severity: moderate
  description: >-
    If much lidocaine is swallowed or absorbed, {second} adds to its effects on the heart and brain.
    Ask the doctor before using it. Call 911 for twitching or fainting.

- id: loperamide-with-inhibitors
  first: [loperamide]
  second:
    - group:strong-cyp3a4-inhibitors
    - group:moderate-cyp3a4-inhibitors
    - cimetidine
    - cyclosporine
    - amiodarone
    - clopidogrel
  severity: major
  description: >-
    {second} can make loperamide build up and reach the heart and brain. Call the prescriber before
    giving them together, unless they planned both. Call 911 for fainting or a child who is hard to
    wake.

- id: digoxin-level-increase
  first: [digoxin]
  second:
    - amiodarone
    - group:macrolides
    - itraconazole
    - ketoconazole
    - posaconazole
    - ritonavir
    - lopinavir
    - group:rate-limiting-calcium-blockers
    - cyclosporine
  severity: major
  description: >-
    {second} can raise digoxin to a harmful level. Call the prescriber before giving them together,
    unless they planned both. Call the heart team right away for vomiting, poor feeding or a slow
    pulse.

- id: digoxin-smaller-level-increase
  first: [digoxin]
  second:
    - spironolactone
    - group:renin-angiotensin-inhibitors
    - flecainide
    - trimethoprim
    - doxycycline
    - group:nsaids
    - aspirin
    - group:proton-pump-inhibitors
    - group:cftr-modulators
    - alprazolam
    - diazepam
    - nifedipine
    - hydroxychloroquine
    - gentamicin
    - fluoxetine
    - glycopyrronium
    - diphenoxylate
  severity: moderate
  description: >-
    {second} can raise the digoxin level. Make sure the heart team knows about both, and call them
    for vomiting, poor feeding or a slow pulse.

- id: digoxin-with-diuretics
  first: [digoxin]
  second: ['group:loop-diuretics', 'group:thiazides']
  severity: major
  description: >-
    These are often prescribed together, but {second} can lower potassium, which makes digoxin toxic
    to the heart. Keep every blood test. Call the heart team right away for vomiting, diarrhea, poor
    feeding or a slow pulse.

- id: digoxin-with-potassium-loss
  first: [digoxin]
  second: ['group:systemic-corticosteroids', acetazolamide, 'group:beta-agonists', sodium phosphate]
  severity: moderate
  description: >-
    {second} can lower potassium, which makes the heart more sensitive to digoxin. Ask the heart
    team about a blood test, and call for vomiting or an uneven pulse.

- id: digoxin-with-calcium
  first: [digoxin]
  second: [calcitriol, ergocalciferol, calcium carbonate]
  severity: moderate
  description: >-
    If {second} raises calcium too far, digoxin is more likely to upset the heart’s rhythm. Keep
    blood test visits, and call for vomiting or an uneven pulse.

- id: digoxin-with-daily-vitamin-d
  first: [digoxin]
  second: [cholecalciferol]
  severity: minor
  description: >-
    Everyday vitamin D drops are fine with digoxin, but too much raises calcium and can upset the
    heart’s rhythm. Measure carefully, and tell the heart team about it.

- id: digoxin-level-decrease
  first: [digoxin]
  second: [rifampin, phenytoin, metoclopramide, levothyroxine]
  severity: moderate
  description: >-
    {second} can lower the digoxin level. Ask the heart team whether to check it, and call for
    faster breathing or sweating with feedings.

- id: flecainide-with-qt-drugs
  first: [flecainide]
  second: ['group:known-qt-risk']
  severity: major
  description: >-
    {second} adds to flecainide’s effect on the heart’s rhythm, which can be dangerous. Keep giving
    flecainide, and call the heart team before starting {second}. Call 911 for fainting or sudden
    limpness.
