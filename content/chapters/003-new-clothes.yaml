id: 3
title:
  ar: دعاء لبس الثوب الجديد
  en: Putting on new clothes
topics: [home]
keywords:
  ar: [ملابس جديدة, لباس جديد, ثياب جديدة, هدوم جديدة, ملابس العيد, فستان جديد]
  en: [wearing new clothes, new outfit, new dress, new garment, new shirt, eid clothes]
  latin: [thawb jadid, libas jadeed, naya libas, naye kapre pehnne ki dua, naye kapde ki dua, naya kapra]
entries:
  - number: 6
    sources: [Abu Dawud 4020, Tirmidhi 1767]
    items:
      - id: 61
        text: >-
          اللَّهُمَّ لَكَ الْحَمْدُ أَنْتَ كَسَوْتَنِيهِ، أَسْأَلُكَ مِنْ خَيْرِهِ وَخَيْرِ مَا صُنِعَ لَهُ، وَأَعُوذُ بِكَ مِنْ شَرِّهِ وَشَرِّ مَا صُنِعَ لَهُ.
        meaning: >-
          O Allah, all praise is Yours. It is You who have clothed me in it. I ask You for its good and the good of what it was made for, and I seek refuge in You from its evil and the evil of what it was made for.
