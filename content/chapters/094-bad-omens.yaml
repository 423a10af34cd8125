id: 94
title:
  ar: دعاء كراهية الطيرة
  en: Rejecting bad omens
topics: [distress]
keywords:
  ar: [التشاؤم, التطير, الشؤم, النحس, سوء الحظ, الفأل, الخرافات]
  en: [superstition, bad luck, omen, unlucky, jinx, pessimism, foreboding]
  latin: [tiyarah, tatayyur, badshaguni, bad shuguni ki dua, bad fali, nahusat]
entries:
  - number: 205
    sources: [Ahmad 7045]
    uncheckedSources: [Ahmad 7045]
    items:
      - id: 2051
        text: >-
          اللَّهُمَّ لَا طَيْرَ إِلَّا طَيْرُكَ، وَلَا خَيْرَ إِلَّا خَيْرُكَ، وَلَا إِلَهَ غَيْرُكَ.
        meaning: >-
          O Allah, there is no omen except what is from You, no good except Your good, and no god
          other than You.
