id: 120
title:
  ar: الذكر عند المشعر الحرام
  en: At al-Mash’ar al-Haram in Muzdalifah
topics: [hajj]
keywords:
  ar: [مزدلفة, الوقوف بمزدلفة, المبيت بمزدلفة, فجر يوم النحر, الحج, المناسك]
  en: [the Sacred Monument, standing at Muzdalifah, after Arafat, pilgrimage, rites of Hajj]
  latin: [muzdalifah, muzdalifa ki dua, mashar al-haram, mashar ul haram, wuquf, hajj]
entries:
  - number: 238
    # جِدًّا takes tanwin fath alone; some editions type a redundant fatha beside it.
    sources: [Muslim 1218]
    items:
      - id: 2381
        kind: guidance
        text: >-
          رَكِبَ النَّبِيُّ صَلَّى اللَّهُ عَلَيْهِ وَسَلَّمَ الْقَصْوَاءَ حَتَّى أَتَى الْمَشْعَرَ الْحَرَامَ، فَاسْتَقْبَلَ الْقِبْلَةَ،
          فَدَعَاهُ، وَكَبَّرَهُ، وَهَلَّلَهُ، وَوَحَّدَهُ، فَلَمْ يَزَلْ وَاقِفًا حَتَّى أَسْفَرَ جِدًّا، فَدَفَعَ قَبْلَ أَنْ تَطْلُعَ
          الشَّمْسُ.
        meaning: >-
          The Prophet (peace and blessings be upon him) rode his camel al-Qaswa until he came to
          al-Mash’ar al-Haram. He faced the qiblah, called on Allah, declared His greatness,
          declared that there is no god but He, and declared His oneness. He stayed standing until
          the dawn was very bright, then set off before the sun rose.
