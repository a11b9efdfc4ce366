- id: pulled-elbow
  title: Pulled elbow (nursemaid’s elbow)
  synonyms: [radial head subluxation]
  icd_code: S53.033A
  age_bands: [3-12m, 1-3y]
  prevalence: common
  care_level: see_doctor
  urgency: now
  specialty: urgent_care
  characteristic_symptoms: [not-using-arm]
  general_symptoms: [limb-injury, fussiness, inconsolable-crying]
  summary: >-
    After a tug on the hand, a child cries and then refuses to use that arm, holding it still by the
    side with the palm turned in. There is no swelling or bruise. A doctor can fix it in seconds.
  causes: >-
    A ligament slips over the top of a forearm bone when a child is lifted, swung or yanked by the
    hand. It is most common from ages 1 to 4.
  treatments: |-
    - Let your child hold the arm as they like, and don’t try to straighten it.
    - The doctor turns the forearm to slip the ligament back. Most children use the arm again within
      15 minutes.
    - It can happen again, so always lift under the armpits.
  when_to_call: |-
    - **Go to the ER** if the arm is swollen or bent, or the hand is cold or pale.
    - **Call the doctor now** or go to urgent care whenever your child won’t use an arm.
  sources:
    - title: 'HealthyChildren.org: Arm Injury'
      url: https://healthychildren.org/English/tips-tools/symptom-checker/Pages/symptomviewer.aspx?symptom=Arm+Injury

- id: broken-bone
  title: Broken bone (fracture)
  synonyms: [fracture, buckle fracture, clavicle fracture]
  icd_code: T14.8XXA
  age_bands: [0-3m, 3-12m, 1-3y]
  prevalence: uncommon
  care_level: see_doctor
  urgency: now
  specialty: pediatric_orthopedics
  characteristic_symptoms: [deformed-limb, collarbone-lump, not-using-arm]
  general_symptoms:
    [limb-injury, fall, high-fall, bruise, swollen-joint, leg-pain, limping, refusing-to-walk,
     pain-with-diaper-change, fussiness, inconsolable-crying, local-swelling]
  summary: >-
    Young bones often bend or buckle rather than snap, so a break may show little swelling. The best
    clue is a child who won’t use the limb, or cries when one spot is touched. Most heal in 3 to 6
    weeks.
  causes: >-
    Falls onto an outstretched hand or a shoulder cause most breaks. A break in a baby who can’t yet
    walk is unusual and always needs a full evaluation.
  treatments: |-
    - Support the limb as it lies, with a folded towel or magazine. Don’t straighten it.
    - Hold a wrapped cold pack on it.
    - If it looks bent, give nothing to eat or drink.
    - After an X-ray, most children need only a splint, cast or sling.
  when_to_call: |-
    - **Call 911** if bone shows through the skin, or the thigh, neck or back may be broken.
    - **Go to the ER** if the limb looks bent, or the fingers or toes are cold or blue.
    - **Call the doctor now** if your child won’t use the limb.
  related_drugs: ['161', '5640']
  sources:
    - title: 'HealthyChildren.org: Arm Injury'
      url: https://healthychildren.org/English/tips-tools/symptom-checker/Pages/symptomviewer.aspx?symptom=Arm+Injury

- id: toddlers-fracture
  title: Toddler’s fracture
  synonyms: [spiral fracture of the shin, tibia fracture]
  icd_code: S82.246A
  age_bands: [3-12m, 1-3y]
  prevalence: uncommon
  care_level: see_doctor
  urgency: now
  specialty: pediatric_orthopedics
  characteristic_symptoms: [refusing-to-walk]
  general_symptoms:
    [limping, leg-pain, limb-injury, fall, fussiness, swollen-joint, local-swelling,
     pain-with-diaper-change]
  summary: >-
    A small twist can put a hairline crack in a new walker’s shin bone. The leg usually looks
    normal, but your child limps or goes back to crawling. It heals fully in about 4 weeks.
  causes: >-
    It happens when the foot catches and the body keeps turning, as in a stumble. Riding down a
    slide on an adult’s lap is a well-known cause.
  treatments: |-
    - Carry your child rather than urging them to walk.
    - The first X-ray may look normal, so the doctor may treat it anyway and recheck.
    - A walking boot or cast keeps it comfortable. Check the skin at the heel and edges daily.
  when_to_call: |-
    - **Go to the ER** if there is also a fever, or the toes are cold or blue.
    - **Call the doctor now** if your child won’t put weight on a leg.
  related_drugs: ['161', '5640']
  sources:
    - title: 'Nationwide Children’s Hospital: Toddler’s Fracture'
      url: https://www.nationwidechildrens.org/conditions/toddlers-fracture

- id: bruises-and-strains
  title: Bruise or minor limb injury
  synonyms: [contusion, mild sprain]
  icd_code: T14.8XXA
  age_bands: [3-12m, 1-3y]
  prevalence: very_common
  care_level: self_care
  specialty: pediatrician
  characteristic_symptoms: [bruise, limb-injury]
  general_symptoms: [fall, leg-pain, minor-cut, local-swelling]
  summary: >-
    Bruises on the shins, knees and forehead are part of learning to walk. If your child is using
    the limb normally within an hour or so, a break is unlikely. A bruise changes color and fades
    over about 2 weeks.
  causes: >-
    A knock breaks tiny blood vessels under the skin. True sprains are rare this young, so lasting
    pain near a joint is more likely a small fracture.
  treatments: |-
    - Hold a wrapped cold pack on the spot for 10 to 15 minutes.
    - Let your child decide how active to be.
  when_to_call: |-
    - **Go to the ER** for any bruise on a baby who can’t yet move around.
    - **Call the doctor now** if your child won’t use the limb, or has bruises on the ears, neck or
      trunk that you can’t explain.
    - **Call the doctor** if a limp or swelling is still there the next day.
  related_drugs: ['161']
  sources:
    - title: 'HealthyChildren.org: Arm Injury'
      url: https://healthychildren.org/English/tips-tools/symptom-checker/Pages/symptomviewer.aspx?symptom=Arm+Injury

- id: crushed-fingertip
  title: Pinched finger or toe
  synonyms: [crushed fingertip, subungual hematoma]
  icd_code: S67.10XA
  age_bands: [0-3m, 3-12m, 1-3y]
  prevalence: common
  care_level: self_care
  care_overrides:
    - age_band: 0-3m
      care_level: see_doctor
      urgency: now
  specialty: urgent_care
  characteristic_symptoms: [finger-injury]
  general_symptoms: [bruise, minor-cut, fussiness, limb-injury, local-swelling]
  summary: >-
    A pinched fingertip is very painful, but is usually only bruised. Blood may darken the nail,
    which can fall off and grow back over a few months.
  causes: >-
    Doors, above all on the hinge side, cause most of these injuries. Drawers and dropped objects
    cause the rest.
  treatments: |-
    - Hold it in cool water or against a wrapped cold pack for 10 to 20 minutes.
    - Wash any broken skin and cover it. Watch that a small bandage doesn’t end up in the mouth.
    - Leave a loose nail in place.
  when_to_call: |-
    - **Go to the ER** if part of the tip is cut off or the finger looks crooked.
    - **Call the doctor now** for a deep cut, a lifted nail, blood under more than half the nail, or
      a finger that won’t bend.
    - **Call the doctor** if pain or redness grows after 2 days.
  related_drugs: ['161', '5640']
  sources:
    - title: 'Nationwide Children’s Hospital: Crush Injuries of the Fingertip'
      url: https://www.nationwidechildrens.org/conditions/crush-injuries-of-the-fingertip

- id: hair-tourniquet
  title: Hair tourniquet
  synonyms: [hair-thread tourniquet syndrome]
  icd_code: S90.446A
  age_bands: [0-3m, 3-12m, 1-3y]
  prevalence: uncommon
  care_level: emergency
  specialty: urgent_care
  characteristic_symptoms: [hair-around-digit]
  general_symptoms:
    [inconsolable-crying, fussiness, finger-injury, red-penis-tip, swollen-hands-feet,
     local-swelling]
  emergency_signs: Go to the ER if a toe, finger or the penis is swollen beyond a tight groove.
  summary: >-
    A hair or thread winds around a toe, finger or the penis and tightens until it cuts off the
    blood supply. The part swells and turns red or purple beyond a sharp groove. Look for one
    whenever a baby cries for no clear reason.
  causes: >-
    Loose hairs collect in socks, mittens and footed pajamas, most of all in the months after birth
    when a parent is shedding hair.
  treatments: |-
    - In good light, unwind the hair, or snip it if you can lift it clear of the skin.
    - Don’t dig into the groove. Strands can be buried out of sight.
    - The ER can dissolve or cut the hair, and the part usually recovers fully.
  when_to_call: >-
    **Go to the ER** if you can’t remove all of it within a few minutes, the skin is cut, or the
    color doesn’t return to normal.
  sources:
    - title: 'Archives of Pediatric Surgery: Hair-Thread Tourniquet Syndrome'
      url: https://scholars.direct/Articles/pediatric-surgery/aps-6-024.php?jid=pediatric-surgery

- id: cuts-and-scrapes
  title: Small cuts and scrapes
  synonyms: [abrasion, minor wound]
  icd_code: T14.8XXA
  age_bands: [0-3m, 3-12m, 1-3y]
  prevalence: very_common
  care_level: self_care
  specialty: pediatrician
  characteristic_symptoms: [minor-cut]
  general_symptoms: [fall, bruise]
  summary: >-
    A scrape, or a shallow cut whose edges stay together, heals at home in about a week. Washing it
    well is the most useful thing you can do.
  causes: >-
    Falls and sharp edges cause most. Young babies often scratch their own faces with their nails.
  treatments: |-
    - Press with a clean cloth until the bleeding stops.
    - Rinse under running water and wash around it with soap. Skip peroxide and alcohol.
    - Keep it moist with petroleum jelly, and change the bandage daily.
  when_to_call: |-
    - **Call the doctor now** if the cut gapes, dirt won’t wash out or red streaks appear.
    - **Call the doctor** for pus or growing redness, or if your child is behind on tetanus (DTaP)
      shots.
  related_drugs: ['8091', '1291']
  sources:
    - title: 'Norton Children’s: Does my child need stitches?'
      url: https://nortonchildrens.com/health-library/article/?url=/en/parents/stitches.html

- id: deep-cut
  title: Deep cut (laceration)
  synonyms: [laceration, cut needing stitches, puncture wound]
  icd_code: T14.8XXA
  age_bands: [0-3m, 3-12m, 1-3y]
  prevalence: common
  care_level: see_doctor
  urgency: now
  specialty: urgent_care
  characteristic_symptoms: [deep-cut, heavy-bleeding]
  general_symptoms: [fall, minor-head-bump, mouth-injury, finger-injury]
  summary: >-
    A cut that gapes open, shows fat or is over half an inch long usually needs to be closed. On the
    face, even a shorter one may. It heals best when treated within a few hours.
  causes: >-
    Toddlers most often split the chin, forehead or scalp on a table edge, step or tub. Glass and
    cans cause deep cuts to the hands.
  treatments: |-
    - Press firmly with a clean cloth for 10 minutes without lifting it.
    - Rinse with water and cover it. Leave anything that is deeply stuck in place.
    - It may be closed with glue, strips, stitches or staples after numbing gel. Bring the vaccine
      record.
  when_to_call: |-
    - **Call 911** if blood spurts or won’t stop after 10 minutes of pressure.
    - **Call the doctor now** or go to urgent care for any gaping cut or puncture.
  related_drugs: ['161']
  sources:
    - title: 'Norton Children’s: Does my child need stitches?'
      url: https://nortonchildrens.com/health-library/article/?url=/en/parents/stitches.html

- id: splinter
  title: Splinter
  synonyms: [sliver, foreign body in the skin]
  icd_code: T14.8XXA
  age_bands: [3-12m, 1-3y]
  prevalence: common
  care_level: self_care
  specialty: pediatrician
  characteristic_symptoms: [splinter]
  general_symptoms: [minor-cut]
  summary: >-
    Most splinters sit just under the skin and can be taken out at home. Tiny, painless ones work
    their way out by themselves.
  causes: >-
    Decks, mulch and thorny plants are the usual sources. Wood and thorns are the most likely to get
    infected if left in.
  treatments: |-
    - Wash the skin, and clean tweezers with rubbing alcohol.
    - Grip the end and pull it out at the angle that it went in.
    - Lift fine prickles with sticky tape, then wash again.
  when_to_call: |-
    - **Call the doctor now** if it is deep, under a nail or near an eye, or there is fever or
      spreading redness.
    - **Call the doctor** if you can’t get it all out.
  sources:
    - title: 'HealthyChildren.org: Sliver or Splinter'
      url: https://healthychildren.org/English/tips-tools/symptom-checker/Pages/symptomviewer.aspx?symptom=Sliver+or+Splinter
