id: 11
title:
  ar: الذكر عند دخول المنزل
  en: Entering the home
topics: [home]
keywords:
  ar: [دخول البيت, الرجوع إلى البيت, العودة للمنزل, دخول الدار, دخول الشقة, السلام على الأهل, گھر میں داخل ہونے کی دعا]
  en: [entering the house, coming home, arriving home, back home, going indoors, greeting the family]
  latin: [dukhul manzil, dukhul bayt, bismillahi walajna, ghar mein dakhil hone ki dua, ghar aane ki dua]
entries:
  - number: 18
    sources: [Abu Dawud 5096]
    items:
      - id: 181
        text: >-
          بِسْمِ اللَّهِ وَلَجْنَا، وَبِسْمِ اللَّهِ خَرَجْنَا، وَعَلَى اللَّهِ رَبِّنَا تَوَكَّلْنَا.
        meaning: >-
          In the name of Allah we come in, in the name of Allah we go out, and in Allah, our Lord, we put our trust.
        note:
          ar: يقول ذلك، ثم ليسلم على أهله.
          en: Say this, then greet your family with salam.
        virtue:
          ar: 'إذا ذكر الرجل الله عند دخول بيته وعند طعامه، قال الشيطان: لا مبيت لكم ولا عشاء.'
          en: When a person remembers Allah on entering their home and at their meal, Satan says, “You have nowhere to spend the night, and no supper.”
