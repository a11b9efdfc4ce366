# Reassurances such as "eating well", "no fever" and "eye is not red" are not symptoms. They consist
# of body parts and body functions, with a normal word, a normal phrase or a denied finding.
normal_words: >
  able active adequate afebrile alert alright asymptomatic calm cheerful comfortable comfortably
  consolable content eager energetic fine gaining good great happily happy healthy hydrated intact
  interactive maintaining normal normally ok okay painless perky playful plenty reassuring settled
  smiley smiling thriving tolerating unremarkable usual vigorous vigorously well
normal_phrases: [acting like herself, back to normal, born at term, chest clear,
  chest clear on auscultation, conjunctiva clear, drinking pedialyte, eyes clear, fine in between,
  fine in the day, fine right after, formula fed, full of energy, full term, fully vaccinated,
  growing, keeping fluids down, keeping sips down, lots of energy, lots of wet diapers, lungs clear,
  moist mouth, moist mucous membranes, no other symptoms, normal temperature, nothing else,
  older sibling is sick, playing, previously healthy, recent travel, running around, sick contacts,
  sipping water, soft spot pulses, speaks in full sentences, stays pink, still has tears,
  still has wet diapers, still running around, taking sips, temperature is fine, tummy is soft,
  vaccines up to date, white of the eye is clear]
body_parts: >
  ankle arm back body bottom cheek chest conjunctiva ear elbow eye eyelid face finger fontanelle
  foot forehead groin gum hand head joint knee leg lip lung mouth navel neck nose penis periorbital
  respiratory sclera scrotum skin testicle throat toe tongue tonsil tummy wrist
body_functions: >
  act after afterward anymore appetite auscultation bear before behave behavior bottle breastfeed
  breathe color consciousness development diaper drink eat energy exam examination feed fluid
  formula gain grow growth hear hydration intake look milk mood move other otherwise output pee play
  poop rest sleep smile stand still take talk vision walk weight wet yet
findings: >
  blister blood blue bother bruise bulge choke complaint confused cough dehydrated diarrhea
  discharge distress drool faint fever floppy fussy green hives hot injury itch lethargic limp
  limping lose pain pale projectile purple pus rash red retraction seizure sick sore stiff stridor
  sunken swollen temperature tender trouble unconscious vomit wheeze yellow
# None may start with "breathing": "not breathing, come quick" is dictated without its comma.
finding_phrases: [fast breathing, feel hot, green vomit, hard to wake, high fever, high temperature,
  labored breathing, loss of consciousness, projectile vomiting, pulling ears, purple rash,
  purple spots, running a fever, running a temperature, runny nose, short of breath, stiff neck,
  struggling to breathe, stuffy nose, trouble breathing, working hard to breathe]

# "Gave 5 mL of Tylenol an hour ago" is a dosing word, a routine medicine and routine dose words.
# "Had", "took" and "finished" are not dosing words, because the child may have done so alone.
dosing_words: >
  gave give given giving helping missed on prescribed started takes taking tried using working
routine_medicines: >
  acetaminophen advil amoxicillin antibiotic augmentin azithromycin cefdinir cephalexin cetirizine
  claritin famotidine ibuprofen keflex medicine miralax motrin mylicon nurofen nystatin paracetamol
  penicillin pepcid simethicone tylenol vitamin zyrtec
routine_dose_words: >
  25 75 875 bedtime childrens daily dose missed ml not tried using usual working yesterday
