id: 89
title:
  ar: الدعاء لمن قال إني أحبك في الله
  en: Replying to “I love you for Allah’s sake”
topics: [people]
keywords:
  ar: [الحب في الله, الرد على أحبك في الله, المحبة, الأخوة, الصداقة]
  en: [love for the sake of Allah, friendship, friend, brotherhood, sisterhood, affection]
  latin: [uhibbuka fillah, uhibbuki fillah, ahabbakalladhi, allah ke liye mohabbat, hubb fillah]
entries:
  - number: 200
    sources: [Abu Dawud 5125]
    items:
      - id: 2001
        text: >-
          أَحَبَّكَ الَّذِي أَحْبَبْتَنِي لَهُ.
        meaning: >-
          May He for whose sake you love me love you.
