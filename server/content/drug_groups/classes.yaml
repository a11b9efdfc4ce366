- id: nsaids
  drugs: [ibuprofen, naproxen]

- id: salicylates
  drugs: [aspirin, bismuth subsalicylate]

- id: opioids
  drugs: [morphine, oxycodone, hydrocodone, codeine, tramadol, methadone, buprenorphine, fentanyl]

- id: benzodiazepines
  drugs: [clobazam, clonazepam, diazepam, midazolam, lorazepam, alprazolam]

- id: sedating-antihistamines
  drugs:
    - diphenhydramine
    - hydroxyzine
    - cyproheptadine
    - brompheniramine
    - chlorpheniramine
    - doxylamine
    - dimenhydrinate
    - promethazine

- id: second-generation-antihistamines
  drugs: [cetirizine, levocetirizine, loratadine, desloratadine, fexofenadine]

- id: ssris
  drugs: [sertraline, fluoxetine, escitalopram]

- id: oral-decongestants
  drugs: [pseudoephedrine, phenylephrine]

- id: beta-agonists
  drugs: [albuterol, levalbuterol, formoterol]

- id: nonselective-beta-blockers
  drugs: [propranolol, nadolol, carvedilol, sotalol, timolol, labetalol]

- id: selective-beta-blockers
  drugs: [atenolol, metoprolol]

- id: rate-limiting-calcium-blockers
  drugs: [verapamil, diltiazem]

- id: dihydropyridines
  drugs: [amlodipine, nifedipine, isradipine]

- id: renin-angiotensin-inhibitors
  drugs: [enalapril, captopril, lisinopril, losartan]

- id: loop-diuretics
  drugs: [furosemide, bumetanide]

- id: thiazides
  drugs: [chlorothiazide, hydrochlorothiazide]

- id: pde5-inhibitors
  drugs: [sildenafil, tadalafil]

- id: anticoagulants
  drugs: [warfarin, enoxaparin, rivaroxaban]

- id: systemic-corticosteroids
  drugs:
    - prednisolone
    - prednisone
    - dexamethasone
    - methylprednisolone
    - hydrocortisone
    - fludrocortisone
    - corticotropin

- id: calcineurin-inhibitors
  drugs: [tacrolimus, cyclosporine]

- id: mtor-inhibitors
  drugs: [sirolimus, everolimus]

- id: thiopurines
  drugs: [azathioprine, mercaptopurine]

- id: penicillins
  drugs: [amoxicillin, ampicillin, penicillin V, penicillin G]

- id: cephalosporins
  drugs:
    - cephalexin
    - cefadroxil
    - cefdinir
    - cefixime
    - cefpodoxime
    - cefprozil
    - cefuroxime
    - ceftriaxone

- id: macrolides
  drugs: [azithromycin, clarithromycin, erythromycin]

- id: fluoroquinolones
  drugs: [ciprofloxacin, levofloxacin]

- id: topical-fluoroquinolones
  drugs: [moxifloxacin, ofloxacin]

- id: aminoglycosides
  drugs: [gentamicin, tobramycin]

- id: azoles
  drugs: [fluconazole, voriconazole, itraconazole, posaconazole, ketoconazole]

- id: integrase-inhibitors
  drugs: [dolutegravir, raltegravir]

- id: cftr-modulators
  drugs: [ivacaftor, elexacaftor, tezacaftor]

- id: proton-pump-inhibitors
  drugs: [omeprazole, esomeprazole, lansoprazole, pantoprazole]

- id: h2-blockers
  drugs: [famotidine, cimetidine]

- id: antacids
  drugs: [calcium carbonate, aluminum hydroxide, magnesium hydroxide]

- id: iron-supplements
  drugs: [ferrous sulfate, polysaccharide iron complex]

- id: potassium-supplements
  drugs: [potassium chloride, potassium citrate]

- id: citrates
  drugs: [potassium citrate, citric acid / sodium citrate]

- id: vitamin-d
  drugs: [cholecalciferol, ergocalciferol, calcitriol]

- id: insulins
  drugs: [insulin lispro, insulin glargine, 'insulin aspart, human']

- id: carbonic-anhydrase-inhibitors
  drugs: [topiramate, zonisamide, acetazolamide]

- id: laxatives
  drugs: [polyethylene glycol 3350, lactulose, 'sennosides, USP', bisacodyl, magnesium hydroxide]

- id: sulfonylureas
  drugs: [glipizide, glyburide, glimepiride]

- id: amphetamines
  drugs: [amphetamine, lisdexamfetamine]

- id: adhd-stimulants
  drugs: [methylphenidate, amphetamine, lisdexamfetamine]
