- rxcui: '3407'
  name: digoxin
  category: Heart rhythm
  brand_names: [Lanoxin, Digitek, Digox]
  synonyms: [digitalis]
  forms: [liquid, tablet]
  strengths: [0.05 mg/mL (50 mcg/mL), 0.125 mg tablet]
  strength_warning: >-
    A small measuring error is dangerous. Labels may use mg or mcg, so ask the pharmacist to mark
    the syringe.
  purpose: Helps the heart beat more strongly and steadily.
  how_to_give: >-
    Give at the same times each day. **Never repeat a dose that was vomited or double a missed
    one.** Lock it away.
  side_effects: Poor appetite and vomiting can be the first signs of too much.
  when_to_call: >-
    Call the heart team before the next dose for vomiting, poor feeding or a slow pulse. Call Poison
    Control at 1-800-222-1222 after any extra amount.
  sources:
    - title: 'Children’s Minnesota: Digoxin'
      url: https://www.childrensmn.org/educationmaterials/childrensmn/article/15436/digoxin-lanoxin/

- rxcui: '703'
  name: amiodarone
  category: Heart rhythm
  brand_names: [Pacerone, Cordarone]
  synonyms: [amiodarone HCl]
  forms: [liquid, tablet]
  strengths: [200 mg tablet, Liquid made by the pharmacy]
  strength_warning: >-
    Pharmacies mix this liquid in different strengths. Confirm the mL at every refill.
  purpose: Controls serious fast heart rhythms.
  how_to_give: >-
    Shake well, avoid grapefruit and keep your child out of the sun. It stays in the body and
    affects other medicines for months after the last dose.
  side_effects: Nausea and sunburn. It can affect the thyroid, liver, lungs and eyes.
  when_to_call: >-
    Call 911 for fainting. Call the heart team for a new cough, yellow skin or a very slow pulse.
    Call Poison Control at 1-800-222-1222 at once after any amount that was not prescribed.
  sources:
    - title: 'Children’s Minnesota: Amiodarone'
      url: https://www.childrensmn.org/educationmaterials/childrensmn/article/15642/amiodarone-cordarone/

- rxcui: '4441'
  name: flecainide
  category: Heart rhythm
  brand_names: [Tambocor]
  synonyms: [flecainide acetate]
  forms: [liquid, tablet]
  strengths: [50 mg tablet, Liquid made by the pharmacy]
  strength_warning: >-
    Pharmacies mix different strengths, and a small error is dangerous. Confirm the mL at every
    refill.
  purpose: Prevents episodes of a very fast heartbeat, such as SVT.
  how_to_give: >-
    Milk reduces how much is absorbed, so keep the timing with feedings the same. Call if your baby
    takes much less milk or is weaning.
  side_effects: Dizziness and blurred sight. Too much causes dangerous rhythms.
  when_to_call: >-
    Call 911 for limpness, gray skin or fainting. Call Poison Control at 1-800-222-1222 after any
    extra amount.
  sources:
    - title: 'Cincinnati Children’s: Flecainide'
      url: https://cincinnatichildrens.org/health/f/flecainide
    - title: 'BMJ Case Reports: Flecainide toxicity in milk-fed infants'
      url: https://casereports.bmj.com/content/16/2/e252823
    - title: 'ISMP: Errors with flecainide liquid in children'
      url: https://ismp.org/resources/life-threatening-errors-flecainide-suspension-children

- rxcui: '9947'
  name: sotalol
  category: Heart rhythm
  brand_names: [Sotylize, Betapace, Sorine]
  synonyms: [sotalol HCl]
  forms: [liquid, tablet]
  strengths: [5 mg/mL, 80 mg tablet]
  purpose: Keeps the heart in a normal rhythm when simpler medicines have not.
  how_to_give: >-
    Space the doses evenly and keep every ECG visit. Have each new medicine checked, antibiotics
    included.
  side_effects: Tiredness, a slow pulse and low blood sugar.
  when_to_call: >-
    Call 911 for fainting. Call the heart team the same day for vomiting, diarrhea or wheezing. Call
    Poison Control at 1-800-222-1222 at once after any amount that was not prescribed.
  sources:
    - title: 'DailyMed: Sotylize label'
      url: https://dailymed.nlm.nih.gov/dailymed/search.cfm?searchdb=rxcui&query=1593731

- rxcui: '11289'
  name: warfarin
  category: Blood thinner
  brand_names: [Coumadin, Jantoven]
  synonyms: [warfarin sodium]
  forms: [tablet]
  strengths: [1 mg tablet, 2 mg tablet, 2.5 mg tablet, 5 mg tablet]
  strength_warning: Each strength has its own color. Ask the pharmacist if a refill looks different.
  purpose: Prevents clots after some heart operations or Kawasaki disease.
  how_to_give: >-
    Follow the latest instructions from the INR blood test. Tell the clinic about any illness, new
    medicine or change of formula.
  side_effects: Bruising, nosebleeds and bleeding gums.
  when_to_call: >-
    Go to the ER after any blow to the head, or for black stools, red urine or bleeding that lasts
    10 minutes. Call Poison Control at 1-800-222-1222 at once after any amount that was not
    prescribed.
  sources:
    - title: 'Cincinnati Children’s: Warfarin'
      url: https://cincinnatichildrens.org/health/w/warfarin

- rxcui: '67108'
  name: enoxaparin
  category: Blood thinner
  brand_names: [Lovenox, Clexane]
  synonyms: [enoxaparin sodium, low molecular weight heparin, LMWH]
  forms: [injection]
  strengths: [100 mg/mL, 30 mg/0.3 mL]
  strength_warning: >-
    A prefilled syringe usually holds far more than a baby’s dose. Confirm the exact mark on your
    syringe with the care team.
  purpose: A shot that treats and prevents blood clots.
  how_to_give: >-
    Inject into the fat of the thigh, in a new spot each time. Press afterward without rubbing.
  side_effects: Small bruises and lumps where it goes in.
  when_to_call: >-
    Go to the ER for a head injury, blood in the stool or weak legs. Tell the team before any
    procedure.
  sources:
    - title: 'AboutKidsHealth: Injecting enoxaparin at home'
      url: https://www.aboutkidshealth.ca/Article?contentid=993&language=English

- rxcui: '1114195'
  name: rivaroxaban
  category: Blood thinner
  brand_names: [Xarelto]
  forms: [liquid, tablet]
  strengths: [1 mg/mL, 10 mg tablet]
  purpose: Treats clots, and prevents them after the Fontan operation.
  how_to_give: Shake gently and give with a feeding. Missed doses raise the risk of a clot quickly.
  side_effects: Bruising, nosebleeds and vomiting.
  when_to_call: Go to the ER for a head injury, black stools or bleeding that will not stop.

- rxcui: '32968'
  name: clopidogrel
  category: Blood thinner
  brand_names: [Plavix]
  synonyms: [clopidogrel bisulfate]
  forms: [liquid, tablet]
  strengths: [75 mg tablet, Liquid made by the pharmacy]
  strength_warning: >-
    Pharmacies mix this liquid in different strengths. Confirm the mL at every refill.
  purpose: Keeps platelets from clogging a heart shunt or stent.
  how_to_give: Give at the same time daily, and tell any surgeon or dentist about it.
  side_effects: Easy bruising, and cuts that ooze longer.
  when_to_call: >-
    Call 911 if a child with a shunt turns bluer. Go to the ER for a head injury or bloody vomit.

- rxcui: '7226'
  name: nadolol
  category: Heart rhythm
  brand_names: [Corgard]
  forms: [liquid, tablet]
  strengths: [20 mg tablet, Liquid made by the pharmacy]
  strength_warning: >-
    Pharmacies mix this liquid in different strengths. Confirm the mL at every refill.
  purpose: A long-acting beta blocker for long QT syndrome and some hemangiomas.
  how_to_give: >-
    Give with a feeding and do not miss doses. It leaves the body in the stool, so tell the doctor
    about constipation.
  side_effects: Tiredness, cold hands and low blood sugar.
  when_to_call: >-
    Call 911 for fainting or a child who is hard to wake. Call the doctor for wheezing or poor
    feeding.
