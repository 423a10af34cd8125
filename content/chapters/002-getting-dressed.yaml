id: 2
title:
  ar: دعاء لبس الثوب
  en: Getting dressed
topics: [home]
keywords:
  ar: [الملابس, ارتداء الملابس, اللباس, لبس الثياب, الهدوم, القميص, کپڑے پہننے کی دعا]
  en: [putting on clothes, wearing clothes, dressing, clothing, garment, shirt]
  latin: [libas, lubs thawb, thobe, kapre pehnne ki dua, kapde pehenne ki dua, libas pehanne ki dua]
entries:
  - number: 5
    sources: [Abu Dawud 4023, Tirmidhi 3458]
    items:
      - id: 51
        text: >-
          الْحَمْدُ لِلَّهِ الَّذِي كَسَانِي هَذَا الثَّوْبَ وَرَزَقَنِيهِ مِنْ غَيْرِ حَوْلٍ مِنِّي وَلَا قُوَّةٍ.
        meaning: >-
          All praise is for Allah, who has clothed me in this garment and provided it for me through no power or strength of my own.
