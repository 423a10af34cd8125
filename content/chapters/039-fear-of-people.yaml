id: 39
title:
  ar: ما يقول من خاف قوما
  en: When afraid of people
topics: [distress]
keywords:
  ar: [دعاء الخوف, الخوف من الناس, خايف, شر الناس, أذى الناس, التهديد, التنمر, الخطر, اللصوص]
  en: [fear, scared of someone, threatened, bullying, bully, harassment, danger, feeling unsafe, protection from people, robbers]
  latin: [khawf, khauf ki dua, dar ki dua, logon ka dar, logon ke shar se hifazat, allahummakfinihim]
entries:
  - number: 132
    sources: [Muslim 3005]
    items:
      - id: 1321
        text: >-
          اللَّهُمَّ اكْفِنِيهِمْ بِمَا شِئْتَ.
        meaning: >-
          O Allah, protect me from them by whatever means You will.
