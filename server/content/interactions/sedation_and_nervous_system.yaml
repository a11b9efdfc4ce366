- id: opioids-with-benzodiazepines
  first: ['group:opioids']
  second: ['group:benzodiazepines']
  severity: major
  description: >-
    {first} with {second} can cause deep sleep and slow or stop breathing. Call the prescriber
    before giving them together, unless they planned both. Still give a seizure rescue dose as the
    plan says. Call 911 if your child breathes slowly or is hard to wake.

- id: opioids-with-sedatives
  first: ['group:opioids']
  second: ['group:opioids', 'group:other-sedatives', 'group:sedating-antihistamines']
  severity: major
  description: >-
    {first} with {second} can cause deep sleep and slow or stop breathing. Call the prescriber
    before giving them together, unless they planned both. Call 911 if your child breathes slowly or
    is hard to wake.

- id: opioids-with-milder-sedatives
  first: ['group:opioids']
  second:
    - group:sedating-antiseizure-drugs
    - cetirizine
    - levocetirizine
    - metoclopramide
    - dextromethorphan
    - melatonin
  severity: moderate
  description: >-
    {second} can add to the sleepiness caused by {first}. Check with the doctor or pharmacist that
    both are right for your child. Call 911 if your child breathes slowly or is hard to wake.

- id: benzodiazepines-with-phenobarbital
  first: ['group:benzodiazepines']
  second: [phenobarbital]
  severity: major
  description: >-
    Together, {first} and phenobarbital can slow breathing. Still give seizure rescue medicine as
    the plan says, and make sure the neurologist knows about both. Call 911 if your child breathes
    slowly or is hard to wake.

- id: benzodiazepines-with-sedatives
  first: ['group:benzodiazepines']
  second:
    - group:benzodiazepines
    - group:other-sedatives
    - group:sedating-antihistamines
    - group:sedating-antiseizure-drugs
    - cetirizine
    - levocetirizine
    - metoclopramide
    - melatonin
    - dextromethorphan
  severity: moderate
  description: >-
    {first} with {second} can make your child extra sleepy and unsteady. Make sure the prescriber
    knows about both, and never hold back a seizure rescue dose. Call 911 if your child breathes
    slowly or is hard to wake.

- id: promethazine-with-respiratory-depressants
  first: [promethazine]
  second: [phenobarbital, diphenoxylate]
  severity: major
  description: >-
    Promethazine with {second} can slow or stop a young child’s breathing. Call the prescriber
    before giving them together, unless they planned both. Call 911 if your child breathes slowly or
    is hard to wake.

- id: additive-sedation
  first: ['group:other-sedatives', 'group:sedating-antihistamines']
  second:
    - group:other-sedatives
    - group:sedating-antiseizure-drugs
    - cetirizine
    - levocetirizine
    - dextromethorphan
    - metoclopramide
    - melatonin
  severity: moderate
  description: >-
    {first} and {second} both cause drowsiness, and the effect adds up. Check with the doctor or
    pharmacist that both are right for your child. Call 911 if your child breathes slowly or is hard
    to wake.

- id: duplicate-sedating-antihistamines
  first: ['group:sedating-antihistamines']
  second: ['group:sedating-antihistamines']
  severity: moderate
  description: >-
    {first} and {second} are both sedating antihistamines. Together they can cause heavy sleepiness,
    agitation or a racing heart. Ask the doctor which one to use, and call Poison Control at
    1-800-222-1222 if your child has had both.

- id: diphenhydramine-with-dimenhydrinate
  first: [diphenhydramine]
  second: [dimenhydrinate]
  severity: major
  description: >-
    Dimenhydrinate turns into diphenhydramine, so giving both is a double dose that can cause
    seizures. Call Poison Control at 1-800-222-1222 if your child has had both.

- id: duplicate-antihistamines
  first: ['group:second-generation-antihistamines']
  second: ['group:second-generation-antihistamines', 'group:sedating-antihistamines']
  severity: minor
  description: >-
    {first} and {second} are both antihistamines. Two seldom work better than one, and can add
    drowsiness and a dry mouth. Ask the doctor whether both are needed.

- id: cetirizine-with-levocetirizine
  first: [cetirizine]
  second: [levocetirizine]
  severity: moderate
  description: >-
    These are two forms of the same antihistamine, so giving both is a double dose and can cause
    heavy drowsiness. Ask the pharmacist which one to use.

- id: opioids-with-naloxone
  first: [naloxone]
  second: ['group:opioids']
  severity: moderate
  description: >-
    Naloxone reverses {second}, so pain or withdrawal can come on suddenly. Always give it if your
    child is hard to wake or breathing slowly, then call 911.

- id: serotonin-syndrome
  first: ['group:ssris', linezolid, amitriptyline]
  second:
    - group:ssris
    - amitriptyline
    - dextromethorphan
    - tramadol
    - methadone
    - fentanyl
    - group:amphetamines
  severity: major
  description: >-
    {first} with {second} can cause serotonin syndrome, a dangerous overstimulation of the nerves.
    Call the prescriber before giving them together, unless they planned both. Go to the ER for
    fever with agitation, twitching or stiff muscles.

- id: linezolid-with-other-serotonergics
  first: [linezolid]
  second: ['group:opioids', carbamazepine, metoclopramide, diphenoxylate]
  severity: major
  description: >-
    Linezolid with {second} can cause serotonin syndrome or sharp changes in blood pressure. Call
    the prescriber before giving them together, unless they planned both. Go to the ER for fever
    with agitation, twitching or stiff muscles.

- id: serotonergics-with-ondansetron
  first: ['group:ssris', amitriptyline, tramadol, linezolid, fentanyl]
  second: [ondansetron]
  severity: major
  description: >-
    {first} with ondansetron has been linked to serotonin syndrome and abnormal heart rhythms. Call
    the prescriber before giving them together, unless they planned both. Go to the ER for fever
    with agitation, twitching or stiff muscles.

- id: ssris-with-other-opioids
  first: ['group:ssris']
  second: [oxycodone, hydrocodone, codeine, metoclopramide]
  severity: major
  description: >-
    {first} can change the level of {second}, and together they can cause serotonin syndrome. Call
    the prescriber before giving them together, unless they planned both. Go to the ER for fever
    with agitation, twitching or stiff muscles.

- id: tramadol-with-dextromethorphan
  first: [tramadol]
  second: [dextromethorphan]
  severity: major
  description: >-
    Together these can slow breathing and cause serotonin syndrome. Neither is for young children.
    Call Poison Control at 1-800-222-1222 if your child has had either.

- id: lesser-serotonin-risk
  first: ['group:ssris', linezolid, amitriptyline]
  second:
    - morphine
    - buprenorphine
    - group:sedating-antihistamines
    - group:adhd-stimulants
    - group:oral-decongestants
  severity: moderate
  description: >-
    {first} with {second} can cause extra drowsiness or agitation. Check with the doctor or
    pharmacist that both are right for your child. Go to the ER for fever with agitation, twitching
    or stiff muscles.

- id: ssris-with-sedatives
  first: ['group:ssris']
  second: ['group:benzodiazepines', 'group:other-sedatives', 'group:sedating-antiseizure-drugs']
  severity: moderate
  description: >-
    {first} with {second} can add to drowsiness and unsteadiness. Make sure the prescriber knows
    about both, and report any seizure.

- id: seizure-threshold
  first: [bupropion, tramadol]
  second: ['group:seizure-threshold-lowering', bupropion, 'group:ssris']
  severity: major
  description: >-
    {first} and {second} each make seizures more likely, and the risk adds up. Call the prescriber
    before giving them together, unless they planned both. Call 911 for a seizure.

- id: bupropion-with-other-seizure-risks
  first: [bupropion]
  second:
    - group:systemic-corticosteroids
    - group:opioids
    - group:oral-decongestants
    - caffeine
    - dextromethorphan
  severity: major
  description: >-
    Bupropion can cause seizures or severe agitation, and {second} adds to the risk. Call the
    prescriber before giving them together, unless they planned both. Call 911 for a seizure.

- id: bupropion-with-antihistamines
  first: [bupropion]
  second:
    - group:sedating-antihistamines
    - group:benzodiazepines
    - group:insulins
    - group:sulfonylureas
    - clopidogrel
    - ondansetron
  severity: moderate
  description: >-
    {second} can make side effects of bupropion, including seizures, more likely. Check with the
    doctor or pharmacist that both are right for your child.

- id: metoclopramide-with-promethazine
  first: [metoclopramide]
  second: [promethazine]
  severity: major
  description: >-
    Together these can cause severe muscle spasms and movements that may not go away. Call the
    prescriber before giving them together, unless they planned both. Go to the ER for a twisted
    neck, fixed eyes or stiffness with fever.

- id: additive-anticholinergic-effects
  first: ['group:anticholinergics']
  second: ['group:anticholinergics', 'group:sedating-antihistamines', amitriptyline, ipratropium]
  severity: moderate
  description: >-
    {first} and {second} both dry the body and slow the gut and bladder. Check with the doctor or
    pharmacist that both are right for your child. Call for hot flushed skin, a swollen belly or no
    urine in 8 hours.

- id: additive-constipation
  first: ['group:opioids', loperamide, diphenoxylate]
  second: ['group:anticholinergics', loperamide, vincristine]
  severity: moderate
  description: >-
    {first} and {second} both slow the bowel and can cause severe constipation. Ask the doctor about
    a bowel plan, and call for a swollen belly or vomiting.

- id: anticholinergics-with-metoclopramide
  first: ['group:anticholinergics']
  second: [metoclopramide]
  severity: moderate
  description: >-
    {first} slows the stomach and works against metoclopramide. Ask the prescriber whether both are
    needed.

- id: overheating
  first: [topiramate, zonisamide]
  second: ['group:anticholinergics', 'group:sedating-antihistamines', amitriptyline]
  severity: major
  description: >-
    {first} and {second} both reduce sweating, so a child can overheat dangerously as well as be
    drowsy. Call the prescriber before giving them together, unless they planned both. Keep your
    child cool, and call 911 for hot, dry skin with confusion or limpness.

- id: solid-potassium-with-anticholinergics
  first: ['group:potassium-supplements']
  second: ['group:anticholinergics', 'group:sedating-antihistamines', amitriptyline, diphenoxylate]
  severity: major
  description: >-
    {second} slows the gut, so tablets or capsules of {first} can linger and cause an ulcer. Liquid
    potassium does not have this risk. Ask the pharmacist which form you have, and call the doctor
    for belly pain or black stools.

- id: vitamin-a-with-doxycycline
  first: [vitamin A]
  second: [doxycycline]
  severity: moderate
  description: >-
    High-dose vitamin A with doxycycline can raise the pressure around the brain. The amount in baby
    multivitamins is unlikely to. Give the antibiotic and tell the prescriber. Go to the ER for a
    bulging soft spot or vomiting with drowsiness.

- id: dextromethorphan-with-ondansetron
  first: [dextromethorphan]
  second: [ondansetron]
  severity: moderate
  description: >-
    Together these carry a small risk of serotonin syndrome. Cough medicine is not for young
    children, so call the doctor if your child has had both. Go to the ER for fever with agitation,
    twitching or stiff muscles.

- id: amphetamines-with-serotonergic-opioids
  first: ['group:amphetamines']
  second: [tramadol, methadone, fentanyl, dextromethorphan]
  severity: major
  description: >-
    {first} with {second} can cause serotonin syndrome. Call Poison Control at 1-800-222-1222 if
    your child has had both. Go to the ER for fever with agitation, twitching or stiff muscles.
