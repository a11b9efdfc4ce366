- id: drooling
  name: Drooling
  body_area: mouth_throat
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [drool, dribbling, drooling a lot, slobbering, soaking bibs, lots of saliva, drooly, wet chin,
     blowing spit bubbles, excess saliva, drooling more than usual, salivating, dribbling a lot,
     soaks through shirts with drool, sialorrhea]

- id: unable-to-swallow
  name: Drooling and can’t swallow
  description: Suddenly can’t swallow even their own saliva.
  body_area: mouth_throat
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [can’t swallow, unable to swallow, can’t swallow saliva, drooling and won’t swallow,
     spitting out saliva, sudden drooling and gagging, trouble swallowing, difficulty swallowing,
     can’t open mouth, muffled voice, hot potato voice, food stuck and drooling,
     drooling and leaning forward, gags when trying to swallow, dysphagia, won’t swallow,
     can’t swallow spit, something stuck in the food pipe, pooling of saliva, pooling secretions,
     trismus]
  red_flags:
    - age_bands: [0-3m, 3-12m, 1-3y]
      first_action: call_911
      title: Not being able to swallow is an emergency
      instruction: >-
        Call 911 now. Let your child sit up in the position they choose. Don’t lay them down, look
        in the throat or offer a drink.

- id: swollen-gums
  name: Sore, swollen gums (teething)
  body_area: mouth_throat
  age_bands: [0-3m, 3-12m, 1-3y]
  common_in: [3-12m]
  synonyms:
    [teething, swollen gums, sore gums, red gums, tooth coming in, cutting a tooth, puffy gums,
     tender gums, bulging gum, tooth poking through, molars coming, rubbing gums,
     bump on gum where tooth is, new tooth, tooth erupting]

- id: chewing-on-things
  name: Chewing on everything
  body_area: mouth_throat
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [chewing on hands, gnawing, biting toys, chewing fingers, fist in mouth, mouthing everything,
     gumming things, chomping, wants to bite, hands always in mouth, chewing on crib rail,
     biting everything, biting on things, chews on toys, puts everything in mouth, sucking on fists,
     biting things, chewing]

- id: bleeding-gums
  name: Bleeding or very red gums
  body_area: mouth_throat
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [bleeding gums, gums bleed easily, bright red gums, inflamed gums, gingivitis,
     blood on toothbrush, swollen bleeding gums, angry gums, raw gums, oozing gums, fiery gums,
     bloody saliva]

- id: white-mouth-patches
  name: White patches in the mouth
  description: On the cheeks, lips or tongue, and they don’t wipe off.
  body_area: mouth_throat
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [thrush, white patches inside cheeks, white spots in mouth, white patches won’t wipe off,
     cottage cheese in mouth, white patches on tongue, white inside lips, oral yeast,
     white coating that doesn’t come off, curd like patches, oral candida, white film in mouth,
     doesn’t wipe off, white plaques in mouth, white patches inside lips and cheeks, Koplik spots,
     white patches on gums, white gunk inside cheeks]

- id: white-tongue
  name: White coating on the tongue only
  description: Wipes off, and the cheeks are clear.
  body_area: mouth_throat
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [white tongue, milk tongue, coated tongue, milk residue, white coating wipes off, milky tongue,
     tongue white after feeds, furry tongue, film on tongue, milk coating, tongue looks chalky,
     milk stain on tongue]

- id: gum-cysts
  name: Tiny white bumps on the gums
  body_area: mouth_throat
  age_bands: [0-3m, 3-12m]
  synonyms:
    [white bumps on gums, Epstein pearls, white dots on roof of mouth, gum cysts, Bohn nodules,
     pearls on gums, looks like a tooth in newborn, white spot on gum, bumps on palate,
     yellowish bumps on gums, white beads in mouth, gingival cysts]

- id: mouth-sores
  name: Mouth sores or ulcers
  body_area: mouth_throat
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [mouth sores, mouth ulcers, blisters in mouth, canker sore, sores on tongue, blisters in throat,
     ulcers at back of throat, painful mouth, red spots in mouth, tongue blisters, sore mouth,
     stomatitis, sores on gums, mouth hurts, spots at the back of the throat, sores in the mouth,
     oral ulcers, spots in mouth, blisters on gums, oral lesions, sores on gums and lips, ulcers,
     sores in throat]

- id: cold-sore
  name: Cold sore on the lip
  body_area: mouth_throat
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [cold sore, fever blister, blisters on lips, sores around the mouth, herpes on lip,
     crusted lip sore, sore on lip, blisters at corner of mouth, scab on lip, herpes labialis,
     blisters around mouth, weeping lip sore]
  red_flags:
    - age_bands: [0-3m]
      first_action: go_to_er
      title: A cold sore at this age needs care now
      instruction: >-
        Go to the ER now, even if your baby seems well. The cold sore virus can spread quickly
        through a young baby’s body.

- id: sore-throat
  name: Sore throat
  body_area: mouth_throat
  age_bands: [3-12m, 1-3y]
  common_in: [1-3y]
  synonyms:
    [throat hurts, red throat, painful swallowing, hurts to swallow, scratchy throat,
     cries when swallowing, pharyngitis, throat pain, strep, raw throat, winces when eating,
     throat infection, odynophagia, red spotty throat]

- id: swollen-tonsils
  name: Large or spotty tonsils
  body_area: mouth_throat
  age_bands: [3-12m, 1-3y]
  synonyms:
    [swollen tonsils, big tonsils, white spots on tonsils, pus on tonsils, tonsillitis, red tonsils,
     enlarged tonsils, tonsils touching, white patches in throat, kissing tonsils, tonsil exudate,
     inflamed tonsils, petechiae on the palate]

- id: hoarse-voice
  name: Hoarse voice or cry
  body_area: mouth_throat
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [hoarse, hoarse cry, raspy voice, lost voice, croaky, husky voice, laryngitis, scratchy voice,
     raspy cry, gravelly voice, losing her voice, froggy voice]

- id: bad-breath
  name: Bad breath
  body_area: mouth_throat
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [smelly breath, stinky breath, halitosis, foul breath, breath smells bad, mouth odor,
     sour breath, rotten breath, mouth smells, breath stinks, morning breath, awful breath]

- id: strawberry-tongue
  name: Bright red, bumpy tongue
  body_area: mouth_throat
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [strawberry tongue, red tongue, bumpy tongue, tongue looks like a strawberry, raspberry tongue,
     beefy red tongue, red dots on tongue, raised taste buds, scarlet tongue, very red tongue,
     red spotty tongue, cherry red tongue]

- id: red-cracked-lips
  name: Bright red, cracked lips
  body_area: mouth_throat
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [red cracked lips, cracked lips, red lips, cherry red lips, bleeding cracked lips, peeling lips,
     fissured lips, lips look like lipstick, raw lips, red dry lips, lips splitting, inflamed lips]

- id: dry-mouth
  name: Dry mouth
  description: The tongue and inside of the cheeks feel dry or sticky.
  body_area: mouth_throat
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [dry lips, sticky mouth, dry tongue, parched, no saliva, tacky mouth, dehydrated, dehydration,
     stopped drooling, mouth looks dry, cotton mouth, dry cracked lips, dry mucous membranes,
     lips are dry, mouth is sticky, tacky mucous membranes]

- id: swollen-lips
  name: Swollen lips or face
  description: Sudden swelling that is not from a bump.
  body_area: mouth_throat
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [swollen lips, lip swelling, swollen face, facial swelling, puffy lips, angioedema,
     face swelling up, lips blew up, swollen lips and eyes, swelling around mouth, face ballooned,
     lips swelled after eating, face puffing up, face is swollen, eyes and lips swelling]

- id: swollen-tongue
  name: Swollen tongue or throat
  body_area: mouth_throat
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [swollen tongue, tongue swelling, throat swelling, throat closing, swollen throat, tight throat,
     tongue looks too big suddenly, swollen lips and tongue, anaphylaxis, severe allergic reaction,
     airway swelling, puffy tongue, used the EpiPen, throat feels tight, needed epinephrine,
     fat tongue]
  red_flags:
    - age_bands: [0-3m, 3-12m, 1-3y]
      first_action: call_911
      title: A swollen tongue or throat is an emergency
      instruction: >-
        Use your child’s epinephrine now if they have it, and call 911. Don’t wait to see whether an
        antihistamine works.

- id: tongue-tie
  name: Tongue can’t lift or stick out
  body_area: mouth_throat
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [tongue tie, tongue tied, heart shaped tongue, short frenulum, tight band under tongue,
     ankyloglossia, can’t stick tongue out, notched tongue, lip tie, tethered tongue,
     tongue doesn’t lift, string under tongue, tongue can’t reach past gums,
     tongue looks stuck down]

- id: lip-blister
  name: Sucking blister on the lip
  description: A single painless pad in the middle of the upper lip.
  body_area: mouth_throat
  age_bands: [0-3m, 3-12m]
  synonyms:
    [sucking blister, nursing blister, lip callus, milk blister on lip, sucking pad,
     blister on upper lip from feeding, breastfeeding blister, friction blister on lip,
     cobblestone lips, peeling pad on top lip, suck callus, latch blister, lip blister]

- id: tooth-spots
  name: Spots or holes on the teeth
  body_area: mouth_throat
  age_bands: [3-12m, 1-3y]
  synonyms:
    [white spots on teeth, brown spots on teeth, cavities, tooth decay, rotten teeth, hole in tooth,
     bottle rot, stained teeth, chalky teeth, black spot on tooth, caries, crumbling teeth,
     discolored tooth]

- id: toothache
  name: Toothache
  body_area: mouth_throat
  age_bands: [3-12m, 1-3y]
  synonyms:
    [tooth pain, tooth hurts, sore tooth, pain when chewing, cries when brushing, sensitive teeth,
     pimple on gum, gum boil, dental pain, tooth abscess, chews on one side, pus near tooth,
     hurts to chew]

- id: swollen-cheek
  name: Swollen cheek or jaw
  body_area: mouth_throat
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [swollen cheek, swollen jaw, one side of face swollen, chipmunk cheeks,
     swelling in front of ear, puffy cheek, parotid swelling, mumps, jaw pain, lump in cheek,
     hamster cheeks, swelling under the ear]

- id: teeth-grinding
  name: Grinding teeth
  body_area: mouth_throat
  age_bands: [3-12m, 1-3y]
  synonyms: [grinds teeth at night, bruxism, clenches jaw, gnashing teeth]
