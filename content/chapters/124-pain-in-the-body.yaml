id: 124
title:
  ar: ما يقول من أحس وجعا في جسده
  en: Feeling pain in your body
topics: [sickness]
keywords:
  ar: [الألم, الوجع, صداع, وجع الرأس, ألم الأسنان, ألم الظهر, مغص, وجع البطن, رقية النفس, الشفاء]
  en: [pain, ache, headache, migraine, toothache, back pain, stomach ache, cramps, injury, it hurts, healing]
  latin: [ruqyah, waja, dard ki dua, sar dard, pet dard, dant dard, shifa]
entries:
  - number: 243
    sources: [Muslim 2202]
    items:
      - id: 2431
        repeat: 3
        text: >-
          بِسْمِ اللَّهِ.
        meaning: >-
          In the name of Allah.
        note:
          ar: >-
            ضع يدك على الذي تألم من جسدك وقل:
          en: >-
            Put your hand on the part of your body that hurts, and say:
      - id: 2432
        repeat: 7
        text: >-
          أَعُوذُ بِاللَّهِ وَقُدْرَتِهِ مِنْ شَرِّ مَا أَجِدُ وَأُحَاذِرُ.
        meaning: >-
          I seek refuge in Allah and His power from the evil of what I feel and what I fear.
        note:
          ar: >-
            ضع يدك على الذي تألم من جسدك، وقل بعد «بسم الله»:
          en: >-
            With your hand on the part that hurts, after “In the name of Allah”, say:
