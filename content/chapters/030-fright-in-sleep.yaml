id: 30
title:
  ar: دعاء الفزع في النوم ومن بلي بالوحشة
  en: When frightened in sleep or lonely
topics: [daily, distress]
keywords:
  ar: [الخوف في الليل, الخوف عند النوم, القلق في النوم, الكوابيس, الجاثوم, الأرق, الوحدة, الخوف من الظلام, فزع الأطفال]
  en: [scared at night, night terrors, nightmare, waking up afraid, fear of the dark, sleep paralysis, loneliness, feeling alone, insomnia, frightened child]
  latin: [faza, wahsha, jathoom, neend mein dar, raat ko dar lagna, ghabrahat, tanhai]
entries:
  - number: 113
    sources: [Abu Dawud 3893, Tirmidhi 3528]
    items:
      - id: 1131
        text: >-
          أَعُوذُ بِكَلِمَاتِ اللَّهِ التَّامَّاتِ مِنْ غَضَبِهِ وَعِقَابِهِ، وَشَرِّ عِبَادِهِ، وَمِنْ هَمَزَاتِ الشَّيَاطِينِ وَأَنْ يَحْضُرُونِ.
        meaning: >-
          I seek refuge in the perfect words of Allah from His anger and His punishment, from the evil of His servants, from the promptings of the devils and from their coming near me.
