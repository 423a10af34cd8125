id: 64
title:
  ar: الدعاء إذا نزل المطر
  en: When it rains
topics: [nature]
keywords:
  ar: [دعاء المطر, نزول المطر, رؤية المطر, الأمطار, الغيث, تمطر, الشتاء, بارش کی دعا]
  en: [rain, raining, rainfall, rainy day, seeing rain, showers]
  latin: [matar, barish ki dua, baarish, barsat, hujan, sayyiban nafian]
entries:
  - number: 172
    sources: [Bukhari 1032]
    items:
      - id: 1721
        aliases: [allahumma sayyiban nafia]
        text: >-
          اللَّهُمَّ صَيِّبًا نَافِعًا.
        meaning: >-
          O Allah, make it a beneficial downpour.
