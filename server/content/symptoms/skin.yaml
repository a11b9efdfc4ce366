- id: rash
  name: Rash
  body_area: skin
  age_bands: [0-3m, 3-12m, 1-3y]
  common_in: [0-3m, 3-12m, 1-3y]
  synonyms:
    [red spots, spots, red bumps, skin rash, red rash, pink rash, rash all over, blotchy rash,
     breaking out, rash on body, rash on chest, rash on tummy, bumps on skin, red dots,
     rash on face, viral rash, exanthem, widespread rash, rash on trunk,
     rash that fades when pressed, rash on legs, rash with no fever, rash that isn’t itchy,
     flat pink spots, small pink spots, rash on back, rash on arms, spots fade when pressed,
     rash for 2 days, erythema, maculopapular rash, papules, red skin, skin eruption,
     faint pink spots, spotty, red marks on skin, rosy spots on belly, pink spots all over,
     fine rash, mild rash, bumpy rash, blotchy, blotchy skin, small red spots, little red bumps,
     blanching rash, passed the glass test]

- id: diaper-rash
  name: Diaper rash
  body_area: skin
  age_bands: [0-3m, 3-12m, 1-3y]
  common_in: [0-3m, 3-12m]
  synonyms:
    [nappy rash, red bottom, sore bottom, red bum, rash on butt, redness in diaper area, raw bottom,
     chafed bottom, diaper dermatitis, irritated diaper area, rash on buttocks, red butt cheeks,
     red skin under the diaper, redness on buttocks, raw where the diaper sits, diaper burn,
     pink bottom, red diaper area, sore diaper area, cries when wiped, bottom hurts when cleaned,
     diaper burn]

- id: bright-red-diaper-rash
  name: Bright red diaper rash with dots
  description: Reaches into the creases, with small spots around the edge.
  body_area: skin
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [yeast diaper rash, beefy red diaper rash, satellite spots, diaper rash won’t go away,
     diaper rash in the folds, diaper cream not working, thrush nappy rash, shiny red diaper rash,
     diaper rash with red bumps, candida rash, fungal diaper rash, bright red diaper rash,
     diaper rash for a week, diaper rash not getting better, diaper rash after antibiotics,
     red dots in the diaper area, diaper rash with small spots, cream isn’t helping,
     rash in the groin creases, not getting better with cream, satellite lesions,
     angry red diaper rash, red dots around the diaper rash,
     small red spots spreading from the diaper rash, spots at the edge of the rash,
     red bumps in the diaper folds]

- id: red-ring-around-anus
  name: Bright red ring around the anus
  body_area: skin
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [red ring around anus, red anus, perianal redness, perianal strep, raw around anus, sore anus,
     red circle around bum hole, rash around anus, sharp edged redness on anus, inflamed anus,
     red butthole, perianal rash]

- id: skin-fold-rash
  name: Red, moist skin folds
  body_area: skin
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [rash in neck folds, red armpits, raw skin creases, intertrigo, smelly neck folds,
     rash in thigh rolls, neck rash, weepy creases, red under chin folds, cheesy smell in folds,
     chafing in folds, moist rash behind ears, raw under the chin]

- id: dry-skin
  name: Dry skin
  body_area: skin
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [flaky skin, rough skin, chapped skin, ashy skin, cracked skin, scaly skin, xerosis,
     chapped cheeks, chapped lips, winter skin, skin feels dry]

- id: itchy-skin
  name: Itchy skin
  body_area: skin
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [itching, itchy, scratching, itchy rash, keeps scratching, pruritus, scratches until it bleeds,
     rubbing face on sheets, itchy all over, scratch marks, clawing at skin, itchy bumps,
     scratchy skin, very itchy]

- id: eczema-patches
  name: Dry, red, itchy patches (eczema)
  description: Often on the cheeks, elbows or knees. May look purple or gray on darker skin.
  body_area: skin
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [eczema, dry patches, rough red patches, scaly patches, dry patches on cheeks,
     rash behind knees, rash in elbow creases, atopic dermatitis, eczema flare, itchy dry patches,
     thickened skin, red flaky patches, weepy red cheeks, itchy patches on wrists and ankles,
     dry rough cheeks, red scaly cheeks, rough skin on backs of knees]

- id: hives
  name: Hives
  description: Raised, itchy welts that move around.
  body_area: skin
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [welts, urticaria, raised itchy welts, wheals, nettle rash, raised red patches, allergic rash,
     welts that come and go, hives all over, rash that moves around, broke out in hives,
     raised blotches, raised itchy patches, raised rash that comes and goes]

- id: non-blanching-rash
  name: Spots that don’t fade when pressed
  description: Red or purple dots or blotches that still show through a pressed glass.
  body_area: skin
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [non blanching rash, petechiae, purple spots, purple rash, purpura, rash doesn’t fade,
     failed glass test, pinpoint red dots, blood spots under skin, bruise like rash,
     rash doesn’t blanch, tiny purple dots, pinprick rash, dark red spots, tumbler test,
     purple blotches on legs, tiny red dots, spots stay when pressed,
     rash doesn’t go away under a glass, spots don’t disappear when I press, pinprick spots,
     red dots under the skin, raised purple spots on legs and bottom, purple rash spreading fast,
     petechial rash, purpuric rash, rash like bruises, doesn’t fade when pressed,
     dark spots that stay, purple dots, rash won’t fade, blood blisters all over, bruise like spots,
     pinprick purple rash, blood spots on the chest or legs, red freckles]
  red_flags:
    - age_bands: [0-3m, 3-12m, 1-3y]
      first_action: go_to_er
      title: Spots that don’t fade need emergency care
      instruction: >-
        Go to the ER now. Call 911 if your child also has a fever, seems very ill, or the spots are
        spreading.

- id: unexplained-bruises
  name: Bruises with no clear cause
  body_area: skin
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [unexplained bruising, bruises easily, lots of bruises, bruises on back, bruises all over,
     easy bruising, random bruises, bruises in odd places, bruise on ear, big lumpy bruises,
     covered in bruises, bruising without injury, bruises on chest or tummy,
     bruise on a baby who can’t crawl, no idea how the bruise happened, mystery bruises,
     bruises I can’t explain]
  red_flags:
    - age_bands: [0-3m]
      first_action: go_to_er
      title: Any bruise at this age needs care now
      instruction: >-
        Go to the ER now. Babies who can’t move around should not bruise, so a bruise can mean a
        bleeding problem or an injury.

- id: rash-after-fever
  name: Rash that came as the fever ended
  body_area: skin
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [rash after fever, rash after fever broke, fever gone now rash, roseola,
     pink rash after high fever, spots once temperature dropped, rash appeared when fever stopped,
     rash following three days of fever, post fever rash, fever then rash,
     rash on trunk after fever, rash after fever went away, fever broke, fever has stopped,
     fever went away, spots after fever ended, fever is gone, fever ended, fever broke then rash,
     rash once fever dropped, fever is over, rash after defervescence]

- id: rash-spreading-from-face
  name: Rash spreading down from the face
  body_area: skin
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [rash started on face and spread, rash started at hairline, measles rash,
     rash began behind ears, rash moving down the body, head to toe rash, measles,
     rash from head down, blotches merging from face, exposed to measles, rubella,
     rash spread from face to body]

- id: rash-on-medicine
  name: Rash while taking a medicine
  body_area: skin
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [amoxicillin rash, rash on antibiotics, drug rash, rash after medicine, penicillin rash,
     rash after starting antibiotic, medication reaction, spots after new medicine, drug allergy,
     allergic to antibiotic, rash from Augmentin, drug eruption]

- id: slapped-cheeks
  name: Bright red cheeks
  body_area: skin
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [slapped cheek, red cheeks, rosy cheeks, flushed cheeks, cheeks look slapped, fifth disease,
     hot red cheeks, rash on both cheeks, fiery cheeks, flushed face, slap cheek rash,
     scarlet cheeks, red face]

- id: lacy-rash
  name: Lacy rash on arms or body
  body_area: skin
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [lacy rash, lace like rash, net like rash, reticular rash, lacy pink pattern, web like rash,
     lacy rash on legs, doily pattern rash, rash returns when warm, fishnet rash, lattice rash,
     lacey rash on trunk]

- id: sandpaper-rash
  name: Fine rash that feels like sandpaper
  body_area: skin
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [sandpaper rash, rough red rash, scarlet fever rash, fine bumpy rash, sunburn like rash,
     rash feels rough, goosebump rash, scarlatina, gritty rash, red lines in creases,
     tiny rough bumps all over, skin feels like sandpaper]

- id: hand-foot-rash
  name: Spots or blisters on hands and feet
  body_area: skin
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [rash on hands and feet, blisters on hands and feet, spots on palms, spots on soles,
     hand foot and mouth, blisters on palms, bumps on feet and hands, blisters on feet,
     red spots on hands, rash on palms and soles, blisters on fingers and toes, HFMD,
     spots on hands and feet, sores on hands and feet]

- id: blisters
  name: Blisters
  body_area: skin
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [blister, fluid filled bumps, water blisters, vesicles, bubble on skin, friction blister,
     blister on heel, big blister, bullae, blistering rash, pus filled blisters, popped blister]
  red_flags:
    - age_bands: [0-3m]
      first_action: go_to_er
      title: Blisters at this age need care now
      instruction: >-
        Go to the ER now, and don’t pop them. In a young baby, blisters can be a herpes or staph
        infection that spreads quickly.

- id: itchy-blisters
  name: Itchy spots that blister and scab
  description: New crops appear over several days, all over the body.
  body_area: skin
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [chickenpox, chicken pox, itchy blisters, blisters all over body, spots turning into blisters,
     blisters that scab over, crops of blisters, varicella, spots in different stages, pox,
     itchy fluid filled spots, blisters and scabs, some spots have scabbed, crops of vesicles]
  red_flags:
    - age_bands: [0-3m]
      first_action: go_to_er
      title: A skin infection at this age needs emergency care
      instruction: >-
        Go to the ER now. In a young baby, a skin infection can reach the blood quickly, even
        without a fever.

- id: clustered-blisters
  name: Tight cluster of small blisters
  body_area: skin
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [cluster of blisters, grouped blisters, herpes blisters, blisters on a red base,
     bunch of tiny blisters, blisters on scalp, blisters near eye, band of blisters, shingles,
     grouped vesicles, patch of blisters, whitlow, small blisters in a group]
  red_flags:
    - age_bands: [0-3m]
      first_action: go_to_er
      title: Grouped blisters at this age need care now
      instruction: >-
        Go to the ER now, even without a fever. Tell them if anyone near your baby has had a cold
        sore or herpes.

- id: punched-out-sores
  name: Eczema with painful, punched-out sores
  description: Many small, round, look-alike sores or blisters that spread quickly.
  body_area: skin
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [punched out sores, eczema with blisters, eczema herpeticum, eczema suddenly painful,
     small holes in eczema, cold sores on eczema, round sores spreading over eczema,
     eczema rapidly worse with sores, clusters of blisters on eczema, punched out erosions,
     bloody crusted holes in skin, herpes on eczema, painful little sores,
     sores that all look the same, eczema spreading fast]
  red_flags:
    - age_bands: [0-3m, 3-12m, 1-3y]
      first_action: go_to_er
      title: These sores need treatment right away
      instruction: >-
        Go to the ER now. The cold sore virus can spread quickly through eczema and reach the eyes.
        Don’t put steroid cream on the sores.

- id: honey-crusts
  name: Sores with honey-colored crust
  body_area: skin
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [honey colored crust, yellow crusty sores, impetigo, golden scabs, crusty sores around nose,
     oozing sores, weeping sores, school sores, scabs that spread, crusted sores near mouth,
     infected eczema, yellow scabs, weepy crusty patches, sores on the face,
     sores that are spreading, crusty sores, yellow crust around mouth]

- id: peeling-skin
  name: Peeling skin
  description: Thin, dry flakes with healthy skin beneath.
  body_area: skin
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [peeling, skin flaking off, peeling hands and feet, peeling fingers, peeling toes,
     newborn peeling, shedding skin, desquamation, peeling fingertips, peeling ankles and wrists,
     dry peeling skin, nails peeling off]

- id: skin-peeling-in-sheets
  name: Raw skin peeling off in sheets
  description: Red, painful skin that looks scalded.
  body_area: skin
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [skin peeling in sheets, skin looks scalded, skin sloughing off, skin slides off,
     skin looks burned, raw peeling skin, skin comes off when touched,
     widespread blistering and peeling, red tender skin all over, scalded skin syndrome,
     Stevens Johnson, large areas of peeling, painful red skin, skin peeling like a burn]
  red_flags:
    - age_bands: [0-3m, 3-12m, 1-3y]
      first_action: go_to_er
      title: Skin peeling in sheets is an emergency
      instruction: >-
        Go to the ER now. Handle your child gently, and put no creams or tape on the skin. Bring any
        medicine they are taking.

- id: spreading-redness
  name: Spreading red, warm, tender skin
  body_area: skin
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [spreading redness, red hot swollen skin, red streaks, cellulitis, infected cut, infected bite,
     red area getting bigger, warm red patch, skin infection, red line from wound, wound with pus,
     tender swollen red area, skin warm and swollen, redness is spreading,
     skin is red and hot to touch, skin around a cut is red and swollen, bite is now hot and red,
     red patch spreading, skin is hot and sore, red hot patch, red area around a scrape,
     red area has doubled in size, redness spreading around a bug bite, warm and tender]
  red_flags:
    - age_bands: [0-3m]
      first_action: go_to_er
      title: A skin infection at this age needs emergency care
      instruction: >-
        Go to the ER now. In a young baby, a skin infection can reach the blood quickly, even
        without a fever.

- id: local-swelling
  name: Swelling or a lump in one spot
  body_area: skin
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [swelling, swollen, a lump, swollen area, swelling at the spot, red lump, a bit swollen,
     small bump, puffy spot, tender spot]

- id: boil
  name: Painful, pus-filled lump
  body_area: skin
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [boil, abscess, pus filled bump, big painful pimple, furuncle, lump with white head,
     draining lump, MRSA, red painful lump, boil on bottom, infected hair follicle, staph bump]
  red_flags:
    - age_bands: [0-3m]
      first_action: go_to_er
      title: A skin infection at this age needs emergency care
      instruction: >-
        Go to the ER now. In a young baby, a skin infection can reach the blood quickly, even
        without a fever.

- id: ring-rash
  name: Ring-shaped scaly patch
  body_area: skin
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [ringworm, ring shaped rash, circular rash, round scaly patch, red ring with clear center,
     tinea, coin shaped patch, circle on skin, round patch with raised edge, fungal patch,
     annular rash, red circle]

- id: bullseye-rash
  name: Expanding bull’s-eye rash
  body_area: skin
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [bullseye rash, bull’s eye rash, target rash, erythema migrans, rash around tick bite,
     expanding red ring, Lyme rash, growing circle after tick, target shaped spot, ring around bite,
     large oval red patch, rash after tick bite]

- id: heat-bumps
  name: Tiny bumps where skin gets hot
  body_area: skin
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [heat rash, prickly heat, sweat rash, miliaria, tiny red bumps on neck and chest,
     rash in hot weather, bumps under clothing, rash after sweating, tiny clear bumps,
     rash after being bundled, heat bumps, small bumps on back after car seat, prickly rash,
     red pinpoints where clothes are tight, tiny red bumps in sweaty spots]

- id: drool-rash
  name: Rash around the mouth and chin
  body_area: skin
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [drool rash, dribble rash, chin rash, teething rash, red around mouth, chapped chin,
     pacifier rash, lip licking rash, rash under dummy, red chin, spit rash, rash around mouth,
     red around mouth after acidic food, red chin after tomatoes or strawberries,
     raw chin from drool]

- id: contact-rash
  name: Rash where something touched
  body_area: skin
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [contact dermatitis, rash from new soap, rash from detergent, poison ivy, rash from wipes,
     rash from lotion, rash under snaps, rash from sunscreen, rash from grass, rash under bandage,
     nickel rash, rash in one spot, streaky itchy rash]

- id: pearly-bumps
  name: Small pearly bumps with a dimple
  body_area: skin
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [molluscum, pearly bumps, bumps with a dent in the middle, flesh colored bumps,
     dome shaped bumps, water warts, shiny round bumps, umbilicated papules, skin colored bumps,
     waxy bumps, dimpled bumps, smooth firm bumps]

- id: wart
  name: Rough, raised growth (wart)
  body_area: skin
  age_bands: [3-12m, 1-3y]
  synonyms:
    [wart, verruca, plantar wart, rough bump on finger, cauliflower bump, bump with black dots,
     hard bump on sole, warts on hands, grainy growth, rough lump on knee, seed wart,
     callus like bump]

- id: night-itching
  name: Very itchy bumps, worse at night
  description: Others at home may be itching too.
  body_area: skin
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [itching worse at night, scabies, whole family itching, burrows, bumps between fingers,
     itchy bumps on wrists, thin wavy lines on skin, mites, scratching all night,
     intense itching at night, tracks on skin, itchy bumps on palms and soles, itchy bumps on hands,
     family is itching too, everyone at home is itching]

- id: baby-acne
  name: Pimples on the face
  body_area: skin
  age_bands: [0-3m, 3-12m]
  synonyms:
    [baby acne, newborn acne, pimples on cheeks, zits, red bumps on face, neonatal acne,
     spotty face, pimples on forehead, milk rash, breakout on face, pimples,
     little red bumps on cheeks, red bumps and whiteheads on face, spotty cheeks,
     tiny red bumps on face, face is breaking out]

- id: tiny-white-bumps
  name: Tiny white bumps on the face
  body_area: skin
  age_bands: [0-3m, 3-12m]
  synonyms:
    [milia, white bumps on nose, milk spots, whiteheads, white dots on face,
     tiny white spots on cheeks, pinhead white bumps, white seeds under skin, white bumps on chin,
     white specks on nose, little white pimples, yellow dots on nose]

- id: blotchy-newborn-rash
  name: Blotches with a tiny pale center
  description: Come and go in the first two weeks, in a well baby.
  body_area: skin
  age_bands: [0-3m]
  synonyms:
    [erythema toxicum, newborn rash, red blotches with white center, flea bite looking rash,
     blotches with yellow bump, blotchy newborn skin, splotchy rash that moves,
     red splotches on newborn, e tox, rash in first days of life, blotches that come and go,
     red spots with yellow dots, red spots with a tiny white bump,
     red blotches with a pimple in the middle]

- id: scalp-scales
  name: Flaky, scaly scalp (cradle cap)
  body_area: skin
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [cradle cap, flaky scalp, yellow scales on head, crusty scalp, dandruff, greasy scales,
     scaly scalp, flaky eyebrows, seborrheic dermatitis, dry scalp, yellow crust on scalp,
     scaly patches on head, yellow crusts in hair, flaking behind ears, flakes in hair]

- id: itchy-scalp
  name: Itchy scalp or nits
  body_area: skin
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [itchy scalp, itchy head, scratching head, lice, nits, head lice, bugs in hair, eggs in hair,
     white specks stuck to hair, crawling in hair, scratching behind ears and neck, pediculosis]

- id: hair-loss
  name: Hair loss or a bald patch
  body_area: skin
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [hair loss, bald spot, hair falling out, bald patch, alopecia, thinning hair, broken hairs,
     scaly bald patch, losing hair, bald at back of head, black dots on scalp, pulls out hair]

- id: jaundice
  name: Yellow skin or eyes (jaundice)
  body_area: skin
  age_bands: [0-3m, 3-12m, 1-3y]
  common_in: [0-3m]
  synonyms:
    [jaundice, yellow skin, yellow eyes, looks yellow, jaundiced, whites of eyes yellow,
     yellow face, yellowish tint, icterus, high bilirubin, yellow tinge, yellow chest,
     yellow skin or eyes, scleral icterus]

- id: lingering-jaundice
  name: Still yellow after 2 weeks of age
  body_area: skin
  age_bands: [0-3m, 3-12m]
  synonyms:
    [prolonged jaundice, jaundice not going away, jaundice after two weeks, still jaundiced,
     jaundice at one month, persistent jaundice, jaundice came back, yellow for weeks,
     still yellow at 3 weeks, jaundice at 6 weeks, lingering jaundice, still yellow]

- id: deep-jaundice
  name: Deep yellow skin, or yellow on day 1
  description: Yellow down to the legs, palms or soles, or in the first 24 hours.
  body_area: skin
  age_bands: [0-3m]
  synonyms:
    [severe jaundice, deep yellow skin, orange skin, yellow legs and feet, yellow palms and soles,
     jaundice in first 24 hours, jaundice spreading to legs, jaundice getting worse, very yellow,
     yellow all over, bright yellow skin, yellow on first day, yellow down to the legs,
     looks orange, yellow tummy and legs]
  red_flags:
    - age_bands: [0-3m]
      first_action: go_to_er
      title: This jaundice needs a test right away
      instruction: >-
        Go to the ER now for a bilirubin test. Very high levels can harm the brain, and light
        treatment works quickly. Keep offering feeds.

- id: blue-hands-feet
  name: Bluish hands and feet only
  description: The lips and tongue stay pink.
  body_area: skin
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [blue hands, blue feet, purple feet, purple hands, acrocyanosis, blue hands and feet,
     bluish fingers when cold, blue feet after bath, dusky hands, purplish toes and fingers,
     blue hands but pink lips, lacy skin when cold, mottled only when undressed]

- id: raised-red-birthmark
  name: Raised red birthmark
  body_area: skin
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [strawberry mark, hemangioma, haemangioma, strawberry birthmark, growing red birthmark,
     bright red raised spot, red lump since birth, raspberry like bump, spongy red mark,
     red bump getting bigger, vascular birthmark, bluish raised birthmark]

- id: flat-pink-birthmark
  name: Flat pink or red birthmark
  body_area: skin
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [stork bite, angel kiss, salmon patch, port wine stain, pink patch on back of neck,
     red mark on eyelids, red mark on forehead, nevus simplex, flat red mark,
     mark darkens when crying, pink birthmark, stork mark, red patch between eyebrows,
     pink patch on eyelids]

- id: blue-gray-birthmark
  name: Flat blue-gray birthmark
  body_area: skin
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [Mongolian spot, blue spot on lower back, slate gray patch, dermal melanocytosis,
     blue patch on buttocks, bruise like birthmark, blue birthmark, grey patch since birth,
     bluish mark on back, slate grey nevus, blue green patch, blue gray spots]

- id: brown-birthmark
  name: Brown birthmark or mole
  body_area: skin
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [mole, cafe au lait spot, brown patch, coffee colored spot, brown birthmark, congenital nevus,
     dark spot on skin, tan patch, hairy mole, birthmark, freckles in armpit, light brown spots]

- id: swollen-breasts
  name: Swollen breasts
  body_area: skin
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [breast buds, lump under nipple, swollen nipples, milk from nipple, witch’s milk,
     breast swelling, puffy nipples, enlarged breasts, baby boobs, breast lump, nipple discharge,
     breast tissue]

- id: cord-stump-spotting
  name: Spot of blood from the cord stump
  description: A few drops of blood or a sticky base as the stump loosens or falls off.
  body_area: skin
  age_bands: [0-3m]
  synonyms:
    [cord fell off, umbilical cord bleeding a little, dried blood on belly button,
     cord stump hanging on, cord still attached, cord hasn’t fallen off, belly button bleeding,
     scab on navel, black shriveled stump, cord came off early, blood on onesie from cord,
     gooey base of stump, cord hanging by a thread, dab of blood from cord, cord smells a little]

- id: moist-belly-button
  name: Moist or oozing belly button
  body_area: skin
  age_bands: [0-3m, 3-12m]
  synonyms:
    [oozing belly button, umbilical granuloma, wet cord stump, pink lump in belly button,
     belly button discharge, navel keeps oozing, sticky navel, weeping belly button,
     red bump inside navel, yellow fluid from navel, belly button not healing,
     moist tissue after cord fell off, wet belly button, belly button still wet after cord fell off,
     little red ball in navel, fleshy lump in navel]

- id: red-belly-button
  name: Redness spreading from the navel
  body_area: skin
  age_bands: [0-3m, 3-12m]
  synonyms:
    [red around belly button, infected cord, redness around umbilical cord, omphalitis,
     pus from cord stump, foul smelling cord, swollen red navel, infected belly button,
     smelly umbilical stump, red skin around cord, pus from belly button, tender red umbilicus,
     red ring around belly button, belly button is red and swollen, belly button is red and hot]
  red_flags:
    - age_bands: [0-3m]
      first_action: go_to_er
      title: An infected cord needs care now
      instruction: >-
        Go to the ER now, even without a fever. Infection around the cord can reach the blood within
        hours.

- id: red-nail-fold
  name: Red, sore skin beside a nail
  body_area: skin
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [ingrown toenail, infected nail, paronychia, pus beside nail, red around fingernail,
     swollen cuticle, infected hangnail, sore toe by nail, red big toe corner, ingrown nail,
     puffy skin around nail, nail infection]

- id: severe-allergic-reaction
  name: Hives or swelling with other signs
  description: Along with wheezing, a sudden cough, vomiting or limpness.
  body_area: skin
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms: [hives and vomiting, hives and wheezing, whole body allergic reaction]
  red_flags:
    - age_bands: [0-3m, 3-12m, 1-3y]
      first_action: call_911
      title: This can be a severe allergic reaction
      instruction: >-
        Use your child’s epinephrine now if they have it, and call 911. Don’t wait to see whether an
        antihistamine works.

- id: hives-after-food
  name: Hives soon after a food
  description: Raised, itchy welts within 2 hours of eating.
  body_area: skin
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [hives after eating, hives after peanut butter, hives after egg, hives after milk,
     welts after a new food, hives around the mouth after eating, broke out in hives after formula,
     urticaria after a meal]

- id: skin-tenting
  name: Pinched skin stays up
  description: Gently pinched belly skin is slow to flatten again.
  body_area: skin
  age_bands: [0-3m, 3-12m, 1-3y]
  synonyms:
    [skin stays up when pinched, skin tenting, poor skin turgor, skin doesn’t spring back,
     skin slow to flatten, doughy skin, wrinkled loose skin]
  red_flags:
    - age_bands: [0-3m, 3-12m, 1-3y]
      first_action: go_to_er
      title: This can be severe dehydration
      instruction: >-
        Go to the ER now. Offer small sips or feeds on the way if your child is alert. Call 911 if
        your child is limp or hard to wake.

- id: rough-arm-bumps
  name: Tiny rough bumps on arms or thighs
  body_area: skin
  age_bands: [3-12m, 1-3y]
  synonyms:
    [keratosis pilaris, chicken skin, rough bumps on upper arms, bumpy backs of arms,
     permanent goosebumps]

- id: wrist-ankle-rash
  name: Rash that began on wrists and ankles
  description: Flat spots that don’t itch and spread toward the body.
  body_area: skin
  age_bands: [3-12m, 1-3y]
  synonyms:
    [spots on wrists and ankles, rash spreading inward from the wrists, spotted fever rash,
     centripetal rash]
