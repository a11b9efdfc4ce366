- id: early-peanut-research
  title: Early peanut helps prevent peanut allergy
  summary: >-
    Parents were once told to wait. A landmark trial showed that starting in infancy cuts the risk
    by about 80 percent.
  cover: peanut
  tags: [research, feeding]
  position: 25
  keywords:
    [LEAP study, introducing allergens, peanut butter, food allergy prevention, egg allergy, nuts]
  conditions: [food-allergy, eczema, anaphylaxis]
  body: |-
    For years, families with allergies were advised to keep peanut away until age 3. Peanut allergy
    kept rising anyway. A London trial called LEAP tested the opposite idea.

    ## What the study found

    It enrolled 640 babies, aged 4 to 11 months, who were at high risk because of severe eczema or
    egg allergy. By chance, half ate peanut foods every week until age 5, and half avoided them.

    Among babies whose skin test was clear at the start, about **14 in 100 who avoided peanut**
    became allergic. Only **2 in 100 who ate it** did. Among those with a slightly positive test,
    the figures were 35 and 11 in 100.

    ## What we still don’t know

    Babies with a strongly positive skin test were left out, because they were probably allergic
    already. Early feeding prevents many allergies but not all, and it doesn’t treat one that
    exists. The evidence is less certain for most other foods.

    ## When to start

    US guidelines changed in 2017 because of this trial.

    - **Severe eczema or egg allergy:** see the doctor first, by about 4 months. Your baby may need
      a test, and then start at 4 to 6 months.
    - **Mild or moderate eczema:** start at around 6 months.
    - **Neither:** start along with other solid foods.

    ## How to do it

    1. Let your baby get used to a few other solids first.
    2. Choose a morning at home when they are well.
    3. Thin some smooth peanut butter with warm water or a familiar puree until it is runny. **Whole
       nuts and thick lumps can choke.**
    4. Offer a taste on the tip of a spoon, and wait 10 minutes before giving more.
    5. Watch for 2 hours.

    If all goes well, keep peanut on the menu about three times a week. The children in the trial
    ate it regularly.

    If you see a few hives, stop and call the doctor right away.

    > **Call [911](tel:911)** for trouble breathing, repeated coughing, a swollen tongue or lips,
    > hives all over or with vomiting, or a baby who turns pale or floppy.
  sources:
    - title: Consuming, not avoiding, peanuts leads to fewer peanut allergies in kids (JAMA)
      url: https://jamanetwork.com/journals/jama/article-abstract/2279710
    - title: Addendum guidelines for the prevention of peanut allergy in the United States (NIAID expert panel)
      url: https://link.springer.com/10.1186/s40413-016-0137-9

- id: eczema-moisturizer-research
  title: Which moisturizer is best for eczema?
  summary: >-
    A trial compared lotions, creams, gels and ointments. They worked equally well, so pick one that
    you will use.
  cover: lotion
  tags: [research, daily_care]
  keywords:
    [dry skin, atopic dermatitis, emollient, itchy skin, eczema cream, petroleum jelly, skin care]
  conditions: [eczema, contact-dermatitis, eczema-herpeticum]
  body: |-
    Skin with eczema loses water easily and lets irritants in, so daily moisturizer is the base of
    every treatment plan. Parents are often told that greasier is better. Until 2022, no one had
    properly compared the main types.

    ## What the study found

    Researchers in England assigned 550 children with eczema, by chance, to a lotion, a cream, a gel
    or an ointment. Families were asked to use it twice a day for 16 weeks, along with their usual
    treatments, and to score the skin each week.

    **No type worked better than another.**

    Skin reactions, such as itching or redness, were reported for more than a third of the children
    in every group. The one clear difference was stinging. It affected about **9 in 100 with
    ointment,** and **17 to 20 in 100** with the other types.

    ## What we still don’t know

    The children ranged from 6 months to 12 years, so the trial tells us little about younger
    babies. Most were white and had mild or moderate eczema. Parents knew which type they had, and
    the products were plain ones prescribed in England. The results don’t extend to scented baby
    lotions.

    ## What it means for you

    Choose a fragrance-free product that you can afford to use generously, and that your child will
    put up with. If it stings, try an ointment such as plain petroleum jelly. Many families use a
    lighter one by day and a thicker one at night.

    - Keep baths short and lukewarm, with little or no soap.
    - Pat the skin, and moisturize while it is still damp.
    - Keep going when the skin looks clear.
    - Scoop from a tub with a clean spoon, not your fingers.

    Moisturizer alone won’t settle a red, itchy flare. That usually takes a medicated cream, so call
    the doctor if itching disturbs sleep or a week of care hasn’t helped. Call the same day for
    oozing or yellow crusts.

    > **Go to the ER** for clusters of painful blisters or small punched-out sores, especially with
    > a fever or near the eyes. This can be a herpes infection.
  sources:
    - title: Lotion, cream, gel and ointment emollients for childhood eczema, a randomized trial (University of Nottingham)
      url: https://nottingham-repository.worktribe.com/output/8763908/effectiveness-and-safety-of-lotion-cream-gel-and-ointment-emollients-for-childhood-eczema-a-pragmatic-randomised-phase-4-superiority-trial
    - title: Lotion, Cream, Gel, Ointment Similarly Effective for Childhood Eczema (Physician’s Weekly)
      url: https://www.physiciansweekly.com/lotion-cream-gel-ointment-similarly-effective-for-childhood-eczema/
