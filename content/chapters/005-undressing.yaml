id: 5
title:
  ar: ما يقول إذا وضع ثوبه
  en: Undressing
topics: [home]
keywords:
  ar: [خلع الملابس, خلع الثوب, نزع الثياب, تغيير الملابس, تبديل الملابس, قلع الهدوم]
  en: [taking off clothes, removing clothes, changing clothes, getting undressed, before a shower]
  latin: [khal thawb, kapre utarne ki dua, kapde utarne ki dua, libas utarne ki dua, kapre badalne ki dua]
entries:
  - number: 9
    sources: [Tirmidhi 606]
    items:
      - id: 91
        text: >-
          بِسْمِ اللَّهِ.
        meaning: >-
          In the name of Allah.
