id: 121
title:
  ar: التكبير عند رمي الجمار مع كل حصاة
  en: Throwing the pebbles at the Jamarat
topics: [hajj]
keywords:
  ar: [رمي الجمرات, الرجم, جمرة العقبة, الحصى, أيام التشريق, مشعر منى, الحج]
  en: [stoning the pillars, stoning the devil, throwing stones, pebbles, pilgrimage]
  latin: [jamarat, jamrah, rami, ramy al-jimar, jamrat al-aqabah, mina, kankari marna, hajj]
entries:
  - number: 239
    # The book says only يكبر; the text is the takbir that this verb names.
    sources: [Bukhari 1753]
    items:
      - id: 2391
        text: >-
          اللَّهُ أَكْبَرُ.
        meaning: >-
          Allah is the Greatest.
        note:
          ar: >-
            يكبر كلما رمى بحصاة عند الجمار الثلاث، ثم يتقدم ويقف يدعو مستقبل القبلة رافعا يديه بعد
            الجمرة الأولى والثانية. أما جمرة العقبة فيرميها ويكبر عند كل حصاة، وينصرف ولا يقف
            عندها.
          en: >-
            Say the takbir each time you throw a pebble at the three Jamarat. After the first and
            the second, move forward and stand in supplication, facing the qiblah with your hands
            raised. At Jamrat al-Aqabah, throw with a takbir for each pebble, then leave without
            standing there.
