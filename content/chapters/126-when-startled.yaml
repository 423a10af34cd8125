id: 126
title:
  ar: ما يقال عند الفزع
  en: When startled or alarmed
topics: [distress]
keywords:
  ar: [الخوف, الرعب, الهلع, الخضة, الفجعة, خوف مفاجئ, خايف, صدمة]
  en: [fright, scared, afraid, sudden fear, panic, shock, terrified]
  latin: [faza, khawf, khauf, dar lagna, ghabrahat ki dua, la ilaha illallah]
entries:
  - number: 245
    sources: [Bukhari 3346, Muslim 2880]
    items:
      - id: 2451
        text: >-
          لَا إِلَهَ إِلَّا اللَّهُ.
        meaning: >-
          There is no god but Allah.
