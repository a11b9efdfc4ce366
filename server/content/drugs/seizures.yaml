- rxcui: '114477'
  name: levetiracetam
  category: Seizures
  brand_names: [Keppra, Spritam, Roweepra]
  forms: [liquid, tablet]
  strengths: [100 mg/mL]
  purpose: Prevents many kinds of seizures.
  how_to_give: >-
    Space the doses evenly, with or without food. Refill early, because missed doses can bring on
    seizures.
  side_effects: Sleepiness at first, and irritability or tantrums.
  when_to_call: >-
    Call 911 for a seizure that lasts 5 minutes. Call the doctor for a rash with fever or a big
    change in behavior.
  sources:
    - title: 'PubMed: Behavioral side effects of levetiracetam in children'
      url: https://pubmed.ncbi.nlm.nih.gov/24981629/?dopt=Abstract

- rxcui: '8134'
  name: phenobarbital
  category: Seizures
  brand_names: [Luminal, Sezaby]
  synonyms: [phenobarbitone, phenobarb]
  forms: [liquid, tablet]
  strengths: [20 mg/5 mL, 16.2 mg tablet]
  strength_warning: >-
    Liquid made by a pharmacy can be stronger or weaker than the factory liquid. Confirm the mL at
    every refill.
  purpose: Prevents seizures, especially in newborns.
  how_to_give: >-
    Give at the same time daily and do not stop suddenly. It weakens many other medicines, so tell
    every prescriber.
  side_effects: Sleepiness and slow feeding in babies. Toddlers may become overactive.
  when_to_call: >-
    Call 911 for a seizure that lasts 5 minutes. Also call 911 for slow breathing. Call the doctor
    right away for any rash. Call Poison Control at 1-800-222-1222 at once after any amount that was
    not prescribed.
  sources:
    - title: 'University of Iowa Health Care: Phenobarbital'
      url: https://uihc.org/health-library/phenobarbital

- rxcui: '8183'
  name: phenytoin
  category: Seizures
  brand_names: [Dilantin, Dilantin Infatabs, Phenytek]
  synonyms: [phenytoin sodium]
  forms: [liquid, chewable]
  strengths: [125 mg/5 mL, 50 mg chewable]
  purpose: An older seizure medicine that needs blood level checks.
  how_to_give: >-
    Shake very well every time, or the doses will be uneven. Ask how to space it from tube feedings.
  side_effects: >-
    Swollen gums and extra hair. Wobbliness or jerky eyes mean that the level may be high.
  when_to_call: >-
    Call 911 for a seizure that lasts 5 minutes. Call the doctor right away for a rash, fever or
    unsteadiness.

- rxcui: '2002'
  name: carbamazepine
  category: Seizures
  brand_names: [Tegretol, Carbatrol, Epitol]
  synonyms: [CBZ]
  forms: [liquid, chewable]
  strengths: [100 mg/5 mL, 100 mg chewable]
  purpose: Prevents seizures that start in one part of the brain.
  how_to_give: >-
    Shake and give with food, apart from other liquid medicines. Avoid grapefruit. Children of Asian
    ancestry need a gene test first.
  side_effects: Drowsiness, clumsiness and low sodium. Rarely a severe rash or low blood counts.
  when_to_call: >-
    Call 911 for a seizure that lasts 5 minutes. Call the doctor right away for a rash, mouth sores,
    fever or bruising. Call Poison Control at 1-800-222-1222 at once after any amount that was not
    prescribed.

- rxcui: '32624'
  name: oxcarbazepine
  category: Seizures
  brand_names: [Trileptal, Oxtellar XR]
  synonyms: [OXC]
  forms: [liquid, tablet]
  strengths: [300 mg/5 mL]
  purpose: A newer relative of carbamazepine for focal seizures.
  how_to_give: Shake for 10 seconds, and use the bottle within 7 weeks of opening.
  side_effects: Sleepiness, unsteadiness and low sodium.
  when_to_call: >-
    Call 911 for a seizure that lasts 5 minutes. Call the doctor right away for a rash, or vomiting
    with unusual tiredness.
  sources:
    - title: 'DailyMed: Oxcarbazepine suspension label'
      url: https://dailymed.nlm.nih.gov/dailymed/lookup.cfm?setid=3f36f519-c30c-4929-afa0-9844dc531e3f

- rxcui: '40254'
  name: valproate
  category: Seizures
  brand_names: [Depakene, Depakote, Depakote Sprinkles, Epilim]
  synonyms: [valproic acid, divalproex, divalproex sodium, sodium valproate, VPA]
  forms: [liquid, capsule]
  strengths: [250 mg/5 mL, 125 mg sprinkle capsule]
  age_limits:
    - under_months: 24
      level: ask_doctor
      message: >-
        The risk of deadly liver damage is highest under 2 years. Give it only under a neurologist’s
        care, with blood tests.
  purpose: >-
    Prevents many kinds of seizures. It is unsafe in some mitochondrial and urea cycle disorders.
  how_to_give: >-
    Give with food. Put sprinkles on a spoonful of something soft, to be swallowed without chewing.
  side_effects: Nausea, weight gain and bruising. Rarely it injures the liver or pancreas.
  when_to_call: >-
    Go to the ER for repeated vomiting, belly pain, yellow skin or unusual sleepiness. Call 911 for
    a seizure that lasts 5 minutes.
  sources:
    - title: 'DailyMed: Valproic acid solution label'
      url: https://dailymed.nlm.nih.gov/dailymed/search.cfm?query=62559026616

- rxcui: '38404'
  name: topiramate
  category: Seizures
  brand_names: [Topamax, Eprontia]
  forms: [liquid, capsule]
  strengths: [25 mg/mL, 15 mg sprinkle capsule]
  strength_warning: >-
    Liquid made by a pharmacy can be stronger or weaker than the factory liquid. Confirm the mL at
    every refill.
  purpose: Prevents focal and generalized seizures.
  how_to_give: Offer plenty to drink and keep your child cool. Tell the team about a ketogenic diet.
  side_effects: Poor appetite, less sweating and kidney stones.
  when_to_call: >-
    Call 911 for a seizure that lasts 5 minutes. Call the doctor right away for overheating, fast
    breathing or a painful red eye.
  sources:
    - title: 'ISMP, on Pharmacist.com: Confusion among topiramate liquid strengths'
      url: https://www.pharmacist.com/Blogs/CEO-Blog/Article/potential-for-confusion-among-topiramate-oral-solution-concentrations-and-errors-related-to-nonspecific-prn-frequencies

- rxcui: '39998'
  name: zonisamide
  category: Seizures
  brand_names: [Zonegran, Zonisade]
  forms: [liquid, capsule]
  strengths: [100 mg/5 mL, 25 mg capsule]
  purpose: A long-acting seizure medicine related to sulfa drugs.
  how_to_give: Shake well, keep fluids up and mention any sulfa allergy.
  side_effects: Sleepiness, weight loss and less sweating.
  when_to_call: >-
    Call 911 for a seizure that lasts 5 minutes. Call the doctor right away for a rash, hot dry skin
    or blood in the urine.

- rxcui: '28439'
  name: lamotrigine
  category: Seizures
  brand_names: [Lamictal, Subvenite]
  forms: [chewable, tablet]
  strengths: [2 mg chewable, 5 mg chewable, 25 mg chewable]
  purpose: Prevents several kinds of seizures.
  how_to_give: >-
    Follow the slow build-up calendar exactly. After several missed doses, call before restarting.
  side_effects: Dizziness and vomiting. A dangerous rash is most likely in the first 8 weeks.
  when_to_call: >-
    Call the doctor before the next dose for any rash or fever. Go to the ER for blisters or mouth
    sores. Call Poison Control at 1-800-222-1222 at once after any amount that was not prescribed.

- rxcui: '623400'
  name: lacosamide
  category: Seizures
  brand_names: [Vimpat]
  forms: [liquid, tablet]
  strengths: [10 mg/mL]
  purpose: Prevents focal seizures from 1 month of age.
  how_to_give: Give with or without food. Tell the neurologist about any heart condition.
  side_effects: Sleepiness, wobbliness and vomiting.
  when_to_call: Call 911 for a seizure that lasts 5 minutes. Also call 911 for fainting.

- rxcui: '14851'
  name: vigabatrin
  category: Seizures
  brand_names: [Sabril, Vigadrone, Vigafyde, Vigpoder]
  forms: [powder, liquid]
  strengths: [500 mg packet, 100 mg/mL]
  strength_warning: >-
    Ready-made Vigafyde (100 mg/mL) is twice as strong as the liquid mixed from packets (50 mg/mL).
  purpose: Treats infantile spasms.
  how_to_give: >-
    Mix packets with water just before each dose, measure the prescribed part and discard the rest.
  side_effects: >-
    Sleepiness and floppiness. It can permanently narrow side vision, so eye exams are required.
  when_to_call: >-
    Call the neurologist the same day if spasms continue or return, or your child seems to see less.
  sources:
    - title: 'DailyMed: Vigafyde label'
      url: https://dailymed.nlm.nih.gov/dailymed/search.cfm?labeltype=all&query=VIGAFYDE

- rxcui: '21241'
  name: clobazam
  category: Seizures
  brand_names: [Onfi, Sympazan, Frisium]
  forms: [liquid, tablet]
  strengths: [2.5 mg/mL, 10 mg tablet]
  purpose: A daily add-on medicine for hard-to-control seizures.
  how_to_give: >-
    Shake well and use within 90 days of opening. Stopping suddenly causes withdrawal seizures.
  side_effects: Drowsiness, drooling and constipation.
  when_to_call: Call 911 for slow breathing. Call the doctor right away for a rash or blisters.

- rxcui: '2598'
  name: clonazepam
  category: Seizures
  brand_names: [Klonopin, Rivotril]
  forms: [tablet, liquid]
  strengths: [0.125 mg dissolving tablet, 0.5 mg tablet]
  purpose: Calms clusters of seizures, or prevents them when given daily.
  how_to_give: Handle a dissolving tablet with dry hands and place it inside the cheek.
  side_effects: Sleepiness, extra saliva and poor balance.
  when_to_call: >-
    Call 911 for shallow breathing or a child who is hard to wake. Call Poison Control at
    1-800-222-1222 after an extra dose.

- rxcui: '3322'
  name: diazepam
  category: Seizures
  brand_names: [Diastat, Diastat AcuDial, Valium, Valtoco]
  synonyms: [rectal diazepam, seizure rescue gel]
  forms: [gel, liquid, nasal]
  strengths: [2.5 mg rectal gel, 10 mg rectal gel, 5 mg/5 mL, 5 mg/mL concentrate]
  strength_warning: >-
    The oral concentrate is five times as strong as the regular liquid. On a rectal syringe, check
    that the dose window matches the prescription.
  age_limits:
    - under_months: 24
      level: ask_doctor
      message: >-
        The rectal gel is labeled from 2 years and is not advised under 6 months. If the neurologist
        prescribed it, follow the seizure plan.
  purpose: The rectal gel stops a long seizure. The liquid relaxes stiff muscles.
  how_to_give: >-
    Follow your child’s seizure plan. Lay them on their side, give the gel, note the time and watch
    their breathing.
  side_effects: Several hours of sleepiness and unsteadiness.
  when_to_call: >-
    Call 911 if the seizure goes on, breathing is slow, or this is the first time you have used it.
  sources:
    - title: 'Mayo Clinic: Diazepam rectal gel'
      url: https://www.mayoclinic.org/drugs-supplements/diazepam-rectal-route/proper-use/drg-20072190
    - title: 'Cancer Therapy Advisor: Diastat label summary'
      url: https://www.cancertherapyadvisor.com/drug/diastat/

- rxcui: '6960'
  name: midazolam
  category: Seizures
  brand_names: [Versed, Nayzilam, Buccolam]
  synonyms: [midazolam HCl]
  forms: [nasal, liquid]
  strengths: [5 mg/mL for the nose, 2 mg/mL syrup]
  purpose: Stops a long seizure, or calms a child before a procedure.
  how_to_give: >-
    Follow the seizure plan, with your child on their side. Never use an older person’s ready-filled
    spray.
  side_effects: A stinging nose, drowsiness and sometimes agitation.
  when_to_call: Call 911 if the seizure does not stop or breathing becomes shallow.

- rxcui: '6470'
  name: lorazepam
  category: Seizures
  brand_names: [Ativan, Lorazepam Intensol]
  forms: [liquid, tablet]
  strengths: [2 mg/mL, 0.5 mg tablet]
  purpose: Treats seizure clusters, or weans a child from sedation after intensive care.
  how_to_give: >-
    The liquid is concentrated, so use the smallest syringe. Keep it in the fridge, out of reach.
  side_effects: Sleepiness and wobbliness. Shaking and sweating can mean that a wean is too fast.
  when_to_call: Call 911 for slow breathing or a child who cannot be woken.

- rxcui: '2045371'
  name: cannabidiol
  category: Seizures
  brand_names: [Epidiolex]
  synonyms: [CBD, CBD oil]
  forms: [liquid]
  strengths: [100 mg/mL]
  age_limits:
    - level: ask_doctor
      message: >-
        Give only the prescription product, which is labeled from 1 year. Store CBD varies in
        strength and may contain THC.
  purpose: Treats seizures in Dravet syndrome, Lennox-Gastaut syndrome and tuberous sclerosis.
  how_to_give: Use a dry syringe, and keep the timing with meals the same each day.
  side_effects: Sleepiness, diarrhea, poor appetite and raised liver tests.
  when_to_call: >-
    Call 911 for a seizure that lasts 5 minutes. Call the doctor for yellow eyes or weight loss.

- rxcui: '376'
  name: corticotropin
  category: Seizures
  brand_names: [Acthar, Acthar Gel, Cortrophin]
  synonyms: [ACTH]
  forms: [injection]
  strengths: [80 units/mL]
  purpose: A hormone shot that treats infantile spasms.
  how_to_give: >-
    Warm the vial in your hands and inject into the thigh muscle as you were taught. Follow the
    taper to its end.
  side_effects: Strong irritability, hunger, a puffy face, high blood pressure and weak immunity.
  when_to_call: Call the team right away for any fever, black stools or fast breathing.
