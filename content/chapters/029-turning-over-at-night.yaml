id: 29
title:
  ar: الدعاء إذا تقلب ليلا
  en: Turning over at night
topics: [daily]
keywords:
  ar: [التقلب في الفراش, التقلب في النوم, الأرق, قلة النوم, ما أقدر أنام, السهر, نوم متقطع, منتصف الليل]
  en: [tossing and turning, restless night, cannot sleep, can't sleep, insomnia, sleepless, middle of the night, rolling over in bed]
  latin: [taqallub, araq, karwat badalne ki dua, neend na aane ki dua, raat ko aankh khulna]
entries:
  - number: 112
    sources: [Ibn al-Sunni 757]
    uncheckedSources: [Ibn al-Sunni 757]
    items:
      - id: 1121
        text: >-
          لَا إِلَهَ إِلَّا اللَّهُ الْوَاحِدُ الْقَهَّارُ، رَبُّ السَّمَاوَاتِ وَالْأَرْضِ وَمَا بَيْنَهُمَا الْعَزِيزُ الْغَفَّارُ.
        meaning: >-
          There is no god but Allah, the One, the Subduer of all, Lord of the heavens and the earth and all that is between them, the Almighty, the Ever-Forgiving.
        note:
          ar: يقول ذلك إذا تقلب من جنب إلى جنب في الليل.
          en: Said when you turn from one side to the other during the night.
