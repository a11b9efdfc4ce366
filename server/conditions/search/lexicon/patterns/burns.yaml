classes:
  # Listed so that "rug burn on face" and "burns when he pees" do not match.
  unrelated: [rug burn, carpet burn, friction burn, wind burn, sun burn, sun, beach, pee, poop,
    rash, like a burn, looks burned, looks scalded, iced tea, iced coffee, cold tea, cold coffee,
    coffee table, tea tree, coffee grounds, coffee colored, fire ant, burning eyes,
    eyes are burning, diaper burn]
  hot_liquid: [tea, coffee, soup, broth, ramen, noodles, kettle, cuppa, latte, cocoa, gravy, grease,
    boiling, boiled water, hot water, hot drink, hot chocolate, hot milk, hot oil, hot fat,
    hot liquid, hot wax, hot oatmeal, hot porridge, cooking oil, frying oil, pasta water, saucepan,
    slow cooker, crockpot, fryer]
  spilled: [spill, spilt, pour, splash, splatter, spatter, tipped, dumped, knocked, pulled, yanked,
    dropped, fell, landed, sloshed, went all over, went on, went over, got on, all over]
  hot_object: [stove, stovetop, oven, burner, hob, radiator, heater, grill, bbq, barbecue, hot iron,
    the iron, flat iron, curling iron, straightener, hot pan, skillet, exhaust pipe, sparkler,
    iron fell]
  fire: [fire, campfire, bonfire, firepit, fireplace, flames, coals, embers]
  touched: [touch, grab, pressed, leaned, stepped, walked, caught]
  burned: [burn, scald, scorched, singed]
  blistered: [blister, peel, bubble, skin came off, skin coming off, skin is coming off, raw]
  critical_site: [face, cheek, chin, forehead, eye, eyelid, nose, ear, head, scalp, neck, throat,
    genitals, privates, penis, vagina, scrotum, groin, crotch, lap, bottom, chest, tummy, torso,
    his back, her back, body, shoulder, both legs, both arms, both hands, both feet, whole arm,
    whole leg, whole hand, whole foot]
  limb: [hand, palm, foot, sole, knee, elbow, wrist, ankle, arm, leg, thigh]
  child: [on himself, on herself, over himself, over herself, onto himself, onto herself,
    on the baby, on baby, on my baby, over the baby]
  large: [big, deep, severe, bad, badly, serious, charred, leathery, waxy, white, third degree,
    3rd degree, size of my hand, size of my palm]
  small: [small, little, minor, mild]

patterns:
  serious-burn:
    - hot_liquid spilled critical_site|child
    - spilled hot_liquid critical_site|child|spilled
    - spilled hot_liquid hot_liquid critical_site|child|spilled
    - hot_liquid spilled ... blistered
    - spilled hot_liquid ... blistered
    - hot_liquid|hot_object|fire critical_site ... blistered|burned
    - hot_object limb ... large blistered
    - burned critical_site|large
    - critical_site|large burned
    - burned limb ... large|blistered
    - touched|spilled hot_object ... large blistered
    - touched|spilled hot_object ... limb|critical_site blistered
    - touched|spilled hot_object ... blistered limb|critical_site
    - limb|critical_site hot_object|fire ... blistered
    - touched|spilled fire
