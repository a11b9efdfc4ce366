- id: postpartum-depression
  title: Baby blues, or something more?
  summary: >-
    Depression and anxiety after a baby are common and treatable, in any parent. Here is how to
    tell, and who to call.
  cover: mug
  tags: [caregiver]
  position: 55
  keywords:
    [postpartum depression, PPD, anxiety, mental health, overwhelmed, sad, burnout, scary thoughts,
     suicide]
  conditions: [colic]
  body: |-
    > **If you might hurt yourself or your baby,** lay your baby in the crib and call or text
    > [988](tel:988) now. **Call [911](tel:911)** for a new parent who is confused, paranoid, or
    > seeing or hearing things, and stay with them.

    ## The baby blues

    Most new mothers feel tearful, irritable or overwhelmed, starting 2 or 3 days after the birth.
    The feelings come and go, with good moments in between, and they fade within 2 weeks.

    ## Signs that it is more

    About one mother in eight has symptoms of depression, which can begin at any time in the first
    year. Fathers, partners and adoptive parents get it too. Call your doctor if any of these lasts
    over 2 weeks, or sooner if it is hard to get through the day:

    - You feel sad, numb, angry or hopeless most of the time.
    - You can’t sleep even when the baby does.
    - Worry or panic won’t switch off.
    - You feel distant from your baby, or sure that you are a bad parent.
    - You have stopped enjoying things, or are avoiding people.

    Sudden, unwanted thoughts of harm coming to the baby are also common. Being upset by them
    doesn’t mean that you will act on them, and they can be treated.

    ## Getting help

    You could say: “I haven’t felt like myself since the baby came, and I need help.” Your own
    doctor, your midwife or your baby’s doctor can all get things started. Talk therapy and medicine
    both work, and several medicines are compatible with breastfeeding.

    The National Maternal Mental Health Hotline is free, confidential and open all night. Call or
    text [1-833-852-6262](tel:18338526262).

    ## In the meantime

    Ask someone to cover one feed, so that you get a longer stretch of sleep. Eat something, step
    outside once a day, and tell one person how you really are. These things support treatment, but
    they don’t replace it.

    If you are worried about a partner, offer to make the call and go along. This is an illness, not
    a weakness, and people recover.
  sources:
    - title: Postpartum depression (Mayo Clinic)
      url: https://www.mayoclinic.org/diseases-conditions/postpartum-depression/symptoms-causes/syc-20376617

- id: warning-signs-after-birth
  title: Your own warning signs after birth
  summary: >-
    Serious problems can appear up to a year after delivery. Know which symptoms can’t wait.
  cover: heart
  tags: [caregiver]
  keywords:
    [postpartum recovery, postpartum bleeding, preeclampsia, blood clot, C-section, mastitis,
     mother’s health]
  body: |-
    With all eyes on the baby, it is easy to explain away your own symptoms. Most people recover
    well. But heavy bleeding, infection, blood clots, high blood pressure and heart problems can all
    begin after you get home, and quick treatment saves lives.

    > **Call [911](tel:911)** for chest pain, trouble breathing, fainting, a seizure, a sudden
    > terrible headache, or bleeding that won’t slow. For thoughts of harming yourself or your baby,
    > call or text [988](tel:988).

    ## Get care right away

    Call your doctor or midwife now for any of these. If you can’t reach them, go to the ER.

    - Bleeding that soaks a pad in an hour, or clots as big as an egg.
    - A headache that won’t go away, or changes in your vision.
    - A fever of 100.4 °F (38 °C) or higher, or discharge that smells bad.
    - One leg or arm that is swollen, red or painful.
    - A very swollen face or hands.
    - Severe belly pain, or vomiting that doesn’t stop.
    - A racing heart, dizziness, or exhaustion so deep that you can’t care for your baby.
    - An incision or tear that opens, oozes or grows redder.

    Call the same day for a hot, painful area on a breast, or for burning when you pee.

    ## Say this first

    Start with: **“I gave birth on this date.”** Tell every nurse, doctor and dispatcher, for a full
    year. It changes what they look for.

    If you feel brushed off, say: “This isn’t normal for me. What else could it be?” Bring someone
    who can speak up for you and hold the baby. Don’t drive yourself if you feel faint.

    ## Ordinary recovery

    Expect cramps, night sweats and soreness at first, and bleeding that tapers over about 6 weeks.
    The trend should be toward feeling better.

    See your own doctor within the first 3 weeks, or within days if your blood pressure was high.
    Bring up leaking urine, pain, mood and birth control. All of them can be helped.

    Share this page with someone at home. They may notice a change before you do.
  sources:
    - title: Recognizing urgent pregnancy-related warning signs (CDC)
      url: https://www.cdc.gov/hearher/resources/news-media/recognizing-urgent-warning-signs.html
    - title: Urgent Maternal Warning Signs (Texas Department of State Health Services)
      url: https://www.dshs.texas.gov/maternal-child-health/programs-activities-maternal-child-health/hear-her-texas/urgent-maternal-warning-signs
