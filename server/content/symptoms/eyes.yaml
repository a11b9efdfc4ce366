- id: red-eyes
  name: Red eye or pink eye
  body_area: eyes
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [red eye, pink eye, pinkeye, bloodshot eyes, conjunctivitis, whites of eyes are red,
     irritated eye, sore eyes, red eyes without discharge, both eyes red, inflamed eye, eye redness,
     eye infection, conjunctival injection, eye is pink, injected conjunctiva,
     nonpurulent conjunctivitis, red eyeball, eyes look red]

- id: red-spot-in-eye
  name: Red spot on the white of the eye
  body_area: eyes
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [blood spot in eye, burst blood vessel in eye, broken vessel in eye, subconjunctival hemorrhage,
     red patch on eyeball, red dot in eye, blood in white of eye, red mark in eye after birth,
     popped vessel in eye, red crescent in eye, red line around iris, bleed on the eyeball]

- id: eye-discharge
  name: Sticky or goopy eye discharge
  body_area: eyes
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [eye discharge, goopy eye, sticky eye, crusty eyes, gunky eye, eyes stuck shut,
     yellow eye discharge, green eye discharge, eye boogers, matted lashes, pus in eye, gooey eye,
     eye gunk, mucus in corner of eye, eyelids glued together, crusty lashes,
     crust on eyes after sleep, crust in the eye in the morning, eye glued shut, mattery eyes,
     sleep in eyes, gummy eye, eye snot, eyes gummed up, crusty eyelashes]

- id: heavy-eye-pus
  name: Heavy eye pus with swollen lids
  description: Thick pus that returns minutes after you wipe it.
  body_area: eyes
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [pus pouring from eye, lots of thick pus from eyes, eye swollen with pus,
     pus keeps coming back after wiping, copious eye discharge, eye oozing pus constantly,
     swollen lids with discharge, profuse eye pus, bloody eye discharge, eye full of pus,
     ophthalmia neonatorum, severe eye infection, lots of pus from the eye,
     thick pus from both eyes]
  red_flags:
    - age_bands: [0-3m]
      first_action: go_to_er
      title: This eye infection needs care now
      instruction: >-
        Go to the ER now. In a young baby, heavy pus with swollen lids can harm sight within a day.
        Don’t put any drops in the eye first.

- id: watery-eyes
  name: Watery eyes
  body_area: eyes
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [watery eye, tearing, teary eye, weepy eye, runny eyes, one eye always watering,
     constant tearing, eyes streaming, epiphora, tears pooling, leaky eye, blocked tear duct,
     tears run down cheek, eye always wet, eye keeps running]

- id: itchy-eyes
  name: Itchy eyes
  body_area: eyes
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [rubbing eyes, eyes itch, keeps rubbing her eyes, allergy eyes, scratching at eyes,
     itchy watery eyes, gritty eyes, blinking a lot, burning eyes, dark circles under eyes,
     allergic shiners, hay fever eyes]

- id: puffy-eyelids
  name: Puffy eyelids
  description: Puffy, but not red, hot or painful.
  body_area: eyes
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [puffy eyes, swollen eyes, swollen eyelid, puffy eyes in the morning, bags under eyes,
     swelling around both eyes, eyes look swollen, periorbital edema, both lids puffy,
     mild eyelid swelling, wakes with swollen eyes, puffiness around eyes]

- id: red-swollen-eyelid
  name: Red, swollen skin around one eye
  body_area: eyes
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [red swollen eyelid, eye swollen shut, redness around the eye, hot swollen eyelid,
     one eye red and swollen, eyelid red and tender, can’t open eye from swelling,
     purple swollen eyelid, swelling spreading around eye, periorbital cellulitis, red puffy eyelid,
     infected eyelid, skin around the eye is red and warm, eyelid erythema and edema,
     eyelid is red and hot]
  red_flags:
    - age_bands: [0-3m]
      first_action: go_to_er
      title: A swollen, red eye at this age needs emergency care
      instruction: >-
        Go to the ER now. A red, swollen eyelid at this age can be an infection that threatens
        sight.

- id: eyelid-bump
  name: Bump on the eyelid
  body_area: eyes
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [stye, sty, lump on eyelid, pimple on eyelid, chalazion, red bump on lash line, hordeolum,
     eyelid cyst, spot on eyelid, whitehead on eyelid, tender eyelid lump, knot in eyelid]

- id: bulging-eye
  name: Eye bulges or won’t move normally
  body_area: eyes
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [bulging eye, eye pushed forward, eye sticking out, proptosis, can’t move eye,
     pain moving the eye, protruding eye, eyeball looks pushed out, hurts to look around,
     eye popping out, sudden loss of vision, suddenly can’t see]
  red_flags:
    - age_bands: [0-3m, 3-12m, 1-3y]
      first_action: go_to_er
      title: A bulging eye needs emergency care
      instruction: Go to the ER now. Swelling or infection behind the eye can harm sight quickly.

- id: crossed-eyes
  name: Crossed or wandering eye
  body_area: eyes
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [crossed eyes, cross eyed, lazy eye, eye turns in, eye drifts out, wandering eye, squint,
     strabismus, eyes not aligned, eyes point different ways, wonky eye, esotropia,
     eyes don’t line up, eye points inward, eye turns out, eye wanders, eyes cross]

- id: white-pupil
  name: White pupil
  description: A white or yellow glow in the pupil, often seen in flash photos.
  body_area: eyes
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [white glow in eye, white reflection in photos, white spot in pupil, leukocoria,
     cat’s eye reflex, no red eye in one eye, pupil looks white, eye glows white with flash,
     white reflex, yellow glow in pupil, cloudy pupil, gray pupil, pupil glows,
     white dot in the eye]

- id: cloudy-eye
  name: Cloudy or enlarged eye
  body_area: eyes
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [cloudy eye, hazy eye, one eye bigger, cloudy cornea, milky eye, unusually large eyes,
     foggy eye, film over the eye, bluish haze on eye, enlarged eyeball, dull cornea, buphthalmos]

- id: light-sensitivity
  name: Bothered by light
  body_area: eyes
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [light sensitivity, sensitive to light, photophobia, light hurts eyes, cries in bright light,
     turns away from light, shuts eyes in light, hates bright lights, squinting in light,
     covers eyes, hides from light, wants the room dark]

- id: drooping-eyelid
  name: Drooping eyelids
  body_area: eyes
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [droopy eyelid, ptosis, eyelids half closed, heavy eyelids, can’t open eyes fully,
     one lid lower, sagging eyelid, droopy eyes, hooded eye, eyelid hangs down, expressionless face,
     flat facial expression]

- id: poor-visual-tracking
  name: Doesn’t follow things with the eyes
  body_area: eyes
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [not tracking, doesn’t follow faces, eyes jiggle, nystagmus, shaky eyes, can’t see well,
     poor vision, holds things close, doesn’t focus, bumps into things, dancing eyes,
     eyes flick side to side]

- id: sunken-eyes
  name: Sunken eyes
  body_area: eyes
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [eyes look sunken, hollow eyes, eyes sunk in, deep set eyes, dark sunken eyes, eyes sinking,
     gaunt face, drawn face, hollows under eyes, eyes look recessed, caved in eyes, pinched face]
  red_flags:
    - age_bands: [0-3m]
      first_action: go_to_er
      title: Losing fluid at this age needs emergency care
      instruction: >-
        Go to the ER now. A young baby who is losing fluid can become seriously dehydrated within
        hours.

- id: no-tears
  name: No tears when crying
  description: Babies make few tears in their first weeks.
  body_area: eyes
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [no tears, crying without tears, few tears, dry eyes, tearless crying, dry cry, fewer tears,
     not making tears, tears dried up, hardly any tears, absent tears, eyes stay dry when crying]
