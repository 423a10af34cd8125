id: 69
title:
  ar: الدعاء قبل الطعام
  en: Before eating
topics: [food]
keywords:
  ar: [الأكل, قبل الأكل, التسمية, نسيت البسملة, الغداء, وجبة, الشرب, شرب الحليب, اللبن, کھانے کی دعا]
  en: [food, meal, eat, before a meal, lunch, dinner, breakfast, drinking milk, forgot to say bismillah, grace]
  latin: [khana khane ki dua, khane se pehle ki dua, doodh peene ki dua, taam, akl, bismillah, sebelum makan]
entries:
  - number: 178
    # omitted: فليقل is narration and stands in the notes.
    sources: [Abu Dawud 3767, Tirmidhi 1858]
    items:
      - id: 1781
        text: >-
          بِسْمِ اللَّهِ.
        meaning: >-
          In the name of Allah.
        note:
          ar: إذا أكل أحدكم طعاما فليقل هذا.
          en: When any of you eats food, he should say this.
      - id: 1782
        role: conditional
        text: >-
          بِسْمِ اللَّهِ فِي أَوَّلِهِ وَآخِرِهِ.
        meaning: >-
          In the name of Allah, at its beginning and its end.
        note:
          ar: >-
            إذا أكل أحدكم طعاما فليقل: «بسم الله»، فإن نسي في أوله فليقل:
          en: Said if you forgot to say Allah’s name at the start of the meal.
  - number: 179
    # omitted: فليقل is narration and stands in the notes.
    sources: [Tirmidhi 3455]
    items:
      - id: 1791
        text: >-
          اللَّهُمَّ بَارِكْ لَنَا فِيهِ، وَأَطْعِمْنَا خَيْرًا مِنْهُ.
        meaning: >-
          O Allah, bless it for us, and feed us with what is better than it.
        note:
          ar: من أطعمه الله الطعام فليقل هذا.
          en: Anyone whom Allah gives food to eat should say this.
      - id: 1792
        role: conditional
        text: >-
          اللَّهُمَّ بَارِكْ لَنَا فِيهِ، وَزِدْنَا مِنْهُ.
        meaning: >-
          O Allah, bless it for us, and give us more of it.
        note:
          ar: >-
            من سقاه الله لبنا فليقل هذا.
          en: Anyone whom Allah gives milk to drink should say this.
