- id: seizure
  name: Seizure
  description: Stiffening or rhythmic jerking that you can’t stop by holding.
  body_area: head_movement
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [convulsion, having a fit, fitting, seizing, jerking and unresponsive, eyes rolled back,
     whole body shaking, went stiff and shook, rhythmic jerking, foaming at the mouth,
     seizure without fever, twitching on one side, epileptic fit, shaking uncontrollably,
     arms and legs jerking, seizure over 5 minutes, body went stiff,
     twitching that doesn’t stop when held, eyes stuck to one side, shaking and not responding,
     bicycling legs and staring, stiff and jerking, eyes rolled back and shaking,
     tonic clonic seizure, postictal, status epilepticus, focal seizure, stiffened and twitched,
     jerking on one side, eyes fixed, jerking, stiff and shaking, twitching and staring,
     body jerking, eyes rolling, jerking that won’t stop, rhythmic twitching, went rigid and shook,
     shook all over, grand mal]
  red_flags:
    - age_bands: [0-3m, 3-12m, 1-3y]
      first_action: call_911
      title: A seizure needs emergency help
      instruction: >-
        Call 911. Lay your child on their side on the floor and note the time. Don’t hold them down
        or put anything in their mouth.

- id: seizure-with-fever
  name: Seizure with a fever
  body_area: head_movement
  age_bands: [0-3m, 3-12m, 1-3y]
  is_fever: true
  synonyms:
    [febrile seizure, febrile convulsion, fever fit, convulsion with fever,
     jerking with high temperature, fever seizure, fit with a temperature,
     stiff and twitching with fever, seizure when fever spiked, eyes rolled back with fever,
     shaking and unresponsive with fever, febrile fit]
  red_flags:
    - age_bands: [0-3m, 3-12m, 1-3y]
      first_action: call_911
      title: A seizure needs emergency help
      instruction: >-
        Call 911. Lay your child on their side on the floor and note the time. Put nothing in their
        mouth, including fever medicine.

- id: spasm-clusters
  name: Clusters of sudden jerks or head drops
  description: Repeats every few seconds, often just after waking.
  body_area: head_movement
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [infantile spasms, head drops, jerks in clusters, repeated crunching forward,
     arms fling out repeatedly, jackknife movements, repeated startles after waking,
     head nodding spells, stiffening in clusters, spasms, salaam attacks,
     folds forward again and again, head bobbing in clusters, jerks over and over in a row,
     sudden crunches, repeated stiffening spells, jerking spells when waking up,
     head bobs forward in clusters, startles in a row, repeated crunching movements, sudden jerks,
     head drops forward, jerks in a row, arms fly up and head drops, stiffens over and over,
     repeated jerks after naps]
  red_flags:
    - age_bands: [0-3m, 3-12m, 1-3y]
      first_action: go_to_er
      title: These movements need a check today
      instruction: >-
        Go to the ER now, at a children’s hospital if one is near. Take a video if you can. Clusters
        like these can be seizures that need quick treatment.

- id: staring-spells
  name: Staring spells
  description: Blank for some seconds, even when you touch them.
  body_area: head_movement
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [blank stare, zoning out, spacing out, absence seizure, stares into space, vacant episodes,
     freezes and stares, eyelid fluttering spells, lip smacking spells, blanks out,
     daydreaming spells, glazes over, lip smacking]

- id: sleep-twitches
  name: Twitches only during sleep
  description: Stops as soon as your child wakes.
  body_area: head_movement
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [twitching in sleep, jerks while sleeping, sleep myoclonus, jerks when falling asleep,
     sleep starts, arms twitch during naps, twitches stop when woken, leg jerks in sleep,
     hypnic jerks, jumpy in sleep, jerking only when asleep, sleep jerks, stops when woken,
     stops when I wake her, legs jump while sleeping, startles in sleep,
     eyes roll when falling asleep]

- id: jitteriness
  name: Jittery or trembling
  description: Stops when you hold the arm or leg.
  body_area: head_movement
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [jittery, trembling, chin quiver, shaky, tremor, startles easily, Moro reflex, shaky hands,
     quivering lip, jumpy, shuddering, legs tremble when crying, startle reflex, jerks awake,
     flings arms out when startled]

- id: floppy
  name: Floppy, limp or very weak
  description: Newly limp, like a rag doll.
  body_area: head_movement
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [floppy, went limp, like a rag doll, limp body, very weak, can’t hold head up anymore,
     lost head control, limp and weak, no muscle tone, too weak to move, hypotonia, not moving much,
     pale and limp, muscle weakness, floppy arms and legs, limp baby, getting weaker, head flops,
     weak all over, floppy or very weak, too weak to stand, can’t sit up anymore, limp,
     limp and pale, like a wet noodle, weak, no strength, dead weight, too weak to lift head,
     went limp after a fall]
  red_flags:
    - age_bands: [0-3m, 3-12m, 1-3y]
      first_action: call_911
      title: Sudden limpness is an emergency
      instruction: Call 911 now. Watch your child’s breathing, and give nothing by mouth.

- id: fainting
  name: Fainted or collapsed
  body_area: head_movement
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [fainted, passed out, collapsed, blacked out, lost consciousness, syncope, keeled over,
     fainting spell, dropped to the floor, collapsed while playing, briefly unconscious]
  red_flags:
    - age_bands: [0-3m, 3-12m, 1-3y]
      first_action: call_911
      title: Passing out needs emergency help
      instruction: >-
        Call 911 now. Lay your child on their side if they are breathing. Start CPR if they don’t
        respond and are not breathing normally.

- id: one-sided-weakness
  name: Sudden weakness of face, arm or leg
  body_area: head_movement
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [one sided weakness, face drooping, crooked smile, can’t move one side, paralysis, stroke,
     facial droop, sudden weak arm, dragging one side, legs suddenly gave out, hemiparesis,
     half of face not moving, can’t move arm and leg, can’t move legs, legs are getting weak]
  red_flags:
    - age_bands: [0-3m, 3-12m, 1-3y]
      first_action: call_911
      title: Sudden weakness is an emergency
      instruction: Call 911 now and note when it began. Give nothing to eat or drink.

- id: unsteady-walking
  name: Newly wobbly or off balance
  body_area: head_movement
  age_bands: [3-12m, 1-3y]
  synonyms:
    [unsteady, wobbly walking, off balance, staggering, ataxia, keeps falling over, dizzy,
     walks like drunk, suddenly clumsy, loss of balance, can’t sit steady, stumbling, vertigo,
     wobbly, walking crooked, can’t walk straight]
  red_flags:
    - age_bands: [3-12m, 1-3y]
      first_action: go_to_er
      title: A sudden loss of balance needs care now
      instruction: >-
        Go to the ER now. Tell them about any fall, and any medicine, alcohol or cannabis that your
        child could have reached.

- id: stiff-neck
  name: Stiff neck
  description: Won’t bend or turn the neck, and cries when it is moved.
  body_area: head_movement
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [neck stiffness, can’t bend neck, won’t move neck, rigid neck, can’t touch chin to chest,
     cries when neck is moved, neck pain, nuchal rigidity, holds neck stiff, neck hurts,
     meningismus, can’t turn neck, won’t tip head back, can’t bend neck to look down,
     sore stiff neck, won’t bend neck, Kernig sign, Brudzinski sign]
  red_flags:
    - age_bands: [0-3m, 3-12m, 1-3y]
      first_action: go_to_er
      title: A stiff neck needs emergency care
      instruction: >-
        Go to the ER now. It can be a sign of meningitis or a deep throat infection. If it followed
        a fall, keep your child still and call 911.

- id: headache
  name: Headache
  body_area: head_movement
  age_bands: [1-3y]
  synonyms:
    [head hurts, sore head, holding head, head pain, says head hurts, migraine, clutching head,
     head ache, owie head, pounding head, points to head in pain, frequent headaches]

- id: bulging-soft-spot
  name: Bulging soft spot
  description: Stays raised and tight when your baby is calm and upright.
  body_area: head_movement
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [bulging fontanelle, swollen soft spot, soft spot sticking out, raised soft spot,
     tense fontanel, puffy soft spot, soft spot is hard, full fontanelle, bump on soft spot,
     soft spot pushed out, domed soft spot, top of head bulging, soft spot puffed up]
  red_flags:
    - age_bands: [0-3m, 3-12m, 1-3y]
      first_action: go_to_er
      title: A bulging soft spot needs care now
      instruction: >-
        Go to the ER now. It can mean infection or pressure around the brain. Call 911 if your baby
        is hard to wake.

- id: sunken-soft-spot
  name: Sunken soft spot
  body_area: head_movement
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [sunken fontanelle, soft spot dips in, dented soft spot, depressed fontanel, soft spot caved in,
     hollow soft spot, dip on top of head, soft spot sinking, concave soft spot,
     indented fontanelle, soft spot looks deep, soft spot lower than usual]

- id: flat-head
  name: Flat spot on the head
  body_area: head_movement
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [flat head, flat on one side of head, plagiocephaly, back of head is flat, lopsided head,
     uneven head shape, brachycephaly, misshapen head, head flattening, ears not level,
     asymmetric head, wonky head shape]

- id: skull-ridge
  name: Hard ridge or unusual skull shape
  body_area: head_movement
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [ridge on skull, ridge down forehead, long narrow head, triangle forehead,
     soft spot closed early, craniosynostosis, no soft spot, bony ridge on head, pointed forehead,
     head not growing, raised seam on head, boat shaped head]

- id: birth-scalp-swelling
  name: Scalp swelling since birth
  description: A lump or cone shape from delivery, away from the soft spot.
  body_area: head_movement
  age_bands: [0-3m]
  synonyms:
    [cephalohematoma, caput, cone head, lump on head since birth, squishy lump on newborn head,
     swelling after vacuum delivery, bump from forceps, head molding,
     soft swelling on one side of head, lump on head from delivery, puffy scalp after birth,
     birth bump]

- id: fast-head-growth
  name: Head growing very fast
  body_area: head_movement
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [big head, head getting bigger quickly, large head, macrocephaly, head size jumped,
     outgrowing hats, prominent scalp veins, eyes look downward, sunsetting eyes,
     head circumference increasing, hydrocephalus, head too big for body]

- id: head-tilt
  name: Head tilts or turns to one side
  body_area: head_movement
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [head tilt, torticollis, always looks one way, prefers one side, wry neck,
     head leans to one side, only turns head one way, tight neck muscle, crooked neck,
     favors one side of head, ear to shoulder, trouble turning head to one side,
     always looks to one side, always turns head left, always looks right, lump in neck muscle,
     only looks to the left, only looks one way, head cocked to one side]

- id: limping
  name: Limping
  body_area: head_movement
  age_bands: [3-12m, 1-3y]
  synonyms:
    [walks with a limp, has a limp, hobbling, favoring one leg, walking funny, uneven walk,
     limping in the morning, lame, waddling, antalgic gait, limping after a cold,
     sudden limp when walking, walking with a limp, started to limp on one leg, slight limp,
     limp when walking, walks funny on one leg, dragging a leg, new limp, mild limp, painful limp,
     limp on the left leg, limp on the right leg, limp is getting worse]

- id: refusing-to-walk
  name: Won’t stand or put weight on a leg
  body_area: head_movement
  age_bands: [3-12m, 1-3y]
  synonyms:
    [refusing to walk, won’t walk, won’t bear weight, won’t stand, stopped walking,
     crawling instead of walking, cries when standing, can’t walk, holds leg up,
     won’t put foot down, not moving one leg, non weight bearing, went back to crawling,
     wants to be carried instead of walking, won’t walk after a fall, refusal to bear weight,
     won’t stand on one leg, won’t step on foot, won’t use leg, won’t put weight on leg]

- id: not-using-arm
  name: Not using one arm
  body_area: head_movement
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [won’t move arm, arm hanging limp, holding arm still, won’t lift arm, pulled elbow,
     nursemaid’s elbow, arm hurts after being pulled, holds arm against body,
     cries when arm is moved, arm dangling, elbow pain, swung by the arms, one arm moves less,
     yanked by the hand, arm pain, pulled up by the arm, lifted by the wrist,
     won’t reach with one arm, won’t bend elbow, arm hanging by side, won’t use arm,
     cried after being pulled by the hand, heard a click in the elbow, favoring one arm]

- id: swollen-joint
  name: Swollen or hot joint
  body_area: head_movement
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [swollen joint, swollen knee, hot joint, red swollen joint, joint swelling, swollen elbow,
     puffy knee, one swollen ankle, warm knee, won’t bend joint, stiff joints, morning stiffness,
     swollen limb, arthritis, swollen wrist, joint effusion]

- id: leg-pain
  name: Leg or joint pain
  body_area: head_movement
  age_bands: [3-12m, 1-3y]
  synonyms:
    [leg pain, legs hurt, knee pain, hip pain, joint pain, growing pains, aching legs,
     leg pain at night, sore legs, bone pain, thigh pain, rubbing legs, calf pain, foot hurts,
     arthralgia, legs ache]

- id: pain-with-diaper-change
  name: Cries when a leg is moved
  description: Often noticed at diaper changes.
  body_area: head_movement
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [cries during diaper changes, screams when hip is moved, pain when lifting legs,
     holds leg bent and still, cries when leg is touched, won’t straighten leg,
     keeps hip turned out, screams at nappy change, won’t kick one leg, pain moving hip,
     guards one leg, pseudoparalysis, hip held flexed and rotated]

- id: hip-click
  name: Hip clunk or uneven legs
  body_area: head_movement
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [hip click, clicky hips, uneven thigh creases, one leg shorter, hip clunk, hip pops,
     one leg doesn’t open as wide, uneven buttock folds, hip dysplasia, tight hip,
     legs different lengths, asymmetric leg folds]

- id: bowed-legs
  name: Bowed legs or knock knees
  body_area: head_movement
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [bow legs, bowlegged, bandy legs, knock knees, curved legs, knees far apart, knees touch,
     genu varum, genu valgum, legs curve outward, cowboy legs, bent shins]

- id: in-toeing
  name: Feet turn in
  body_area: head_movement
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [pigeon toed, intoeing, toes point inward, curved foot, feet turned inward,
     inward pointing feet, trips over own feet, metatarsus adductus, clubfoot, foot twisted in,
     banana shaped foot, hen toed, walks with feet pointing in, toes turn in]

- id: toe-walking
  name: Walks on tiptoes
  body_area: head_movement
  age_bands: [3-12m, 1-3y]
  synonyms:
    [toe walking, tiptoeing, walks on toes, heels don’t touch floor, always on tippy toes,
     tight heel cords, walks on balls of feet, won’t walk flat footed, ballerina walk, tight calves,
     stands on toes, toe walker]

- id: stiff-muscles
  name: Muscles always feel stiff
  description: For weeks or months, not in sudden spells.
  body_area: head_movement
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [stiff legs, hypertonia, high muscle tone, legs cross like scissors, spasticity,
     always uses one hand, keeps one hand in a fist, tight muscles, early hand preference]
